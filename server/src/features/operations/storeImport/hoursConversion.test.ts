import { describe, expect, it } from 'vitest';

import { convertHours } from './hoursConversion.ts';

describe('convertHours', () => {
  it.each([
    ['Mo-Tu 09:00-12:00,14:00-18:00; PH off', { mon: '09:00-12:00,14:00-18:00', tue: '09:00-12:00,14:00-18:00' }],
    ['Mo-We 11:00-00:00; Tu off', { mon: '11:00-24:00', wed: '11:00-24:00' }],
    ['Mo 11:30-23:00; Mo 15:00-18:30 closed', { mon: '11:30-15:00,18:30-23:00' }],
    ['Su 18:00-26:00', { sun: '18:00-02:00' }],
    ['Friday: 9:00 AM – 5:00 PM', { fri: '09:00-17:00' }],
    ['السبت - الأحد ١٠:٠٠-٢٢:٠٠', { sat: '10:00-22:00', sun: '10:00-22:00' }],
  ])('converts %s', (value, expectedHours) => {
    expect(convertHours(value)).toEqual(expectedHours);
  });

  it.each(['Mo-Fr 09:00-18:00', 'Sa-Mo 11:30-02:00; Su 00:00-24:00', 'Mo-Su 10:00-00:00; We 12:00-15:00'])(
    'converts the standard value %s as it does after normalization',
    value => {
      expect(convertHours(value)).toEqual({ ...convertHours(value.toLowerCase()) });
    },
  );

  it('opens every whole day for 24/7', () => {
    expect(Object.values(convertHours('24/7'))).toEqual(Array(7).fill('00:00-24:00'));
  });

  it("keeps a night that the next day's rule follows", () => {
    expect(convertHours('Sa 11:00-03:00; Su 12:00-22:00')).toEqual({ sat: '11:00-03:00', sun: '12:00-22:00' });
  });

  it.each([
    'Mo-Su 17:00+',
    'Apr-Oct 10:00-18:00',
    'sunrise-sunset',
    'Mo 10:00-12:00 "if sunny"',
    '9-5',
    'Mo-Fr',
    'off',
    'Mittags',
  ])('does not guess at %s', value => {
    expect(convertHours(value)).toBeNull();
  });
});
