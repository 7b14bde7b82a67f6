import { describe, expect, it } from 'vitest';

import { WEEKDAYS } from './openingHours.ts';
import { computeOpenStatus } from './openStatus.ts';

// 2027-02-12 is a Friday.
function computeBerlinStatus(hours, timestamp, specialHours = []) {
  return computeOpenStatus({ hours, specialHours, timeZone: 'Europe/Berlin' }, new Date(timestamp));
}

describe('computeOpenStatus', () => {
  it('is open on Saturday at 01:30 with Friday hours of 18:00-02:00', () => {
    expect(computeBerlinStatus({ fri: '18:00-02:00' }, '2027-02-13T01:30+01:00')).toEqual({
      isOpen: true,
      today: 'sat',
      date: '2027-02-13',
      dayEndsAt: new Date('2027-02-14T00:00+01:00'),
      reopeningDate: null,
      nextChange: { at: new Date('2027-02-13T02:00+01:00'), weekday: 'sat', time: '02:00' },
    });
  });

  it('is closed at 17:30 London time with Berlin hours of 09:00-18:00', () => {
    expect(computeBerlinStatus({ fri: '09:00-18:00' }, '2027-02-12T17:30+00:00').isOpen).toBe(false);
  });

  it('is closed between the periods of split hours', () => {
    const status = computeBerlinStatus({ fri: '09:00-12:00,14:00-18:00' }, '2027-02-12T12:00+01:00');

    expect(status).toMatchObject({ isOpen: false, nextChange: { weekday: 'fri', time: '14:00' } });
  });

  it('carries Sunday night into Monday', () => {
    const status = computeBerlinStatus({ sun: '20:00-03:00' }, '2027-02-14T23:00+01:00');

    expect(status).toMatchObject({ isOpen: true, nextChange: { weekday: 'mon', time: '03:00' } });
  });

  it('finds the next opening in the following week', () => {
    const status = computeBerlinStatus({ fri: '09:00-12:00' }, '2027-02-12T13:00+01:00');

    expect(status.nextChange.at).toEqual(new Date('2027-02-19T09:00+01:00'));
  });

  it('opens at the wall-clock time after a daylight saving transition', () => {
    const status = computeBerlinStatus({ sun: '09:00-18:00' }, '2027-03-27T20:00+01:00');

    expect(status.nextChange.at).toEqual(new Date('2027-03-28T09:00+02:00'));
  });

  it('has no next change when the store never closes', () => {
    const hours = Object.fromEntries(WEEKDAYS.map(weekday => [weekday, '00:00-24:00']));

    expect(computeBerlinStatus(hours, '2027-02-14T23:59+01:00')).toMatchObject({ isOpen: true, nextChange: null });
  });

  it('is null when the hours are unknown', () => {
    expect(computeBerlinStatus({}, '2027-02-12T12:00+01:00')).toBeNull();
  });
});

describe('computeOpenStatus with special hours', () => {
  const WEEKLY_HOURS = { mon: '09:00-18:00', fri: '09:00-18:00' };
  const CLOSURE = { startDate: '2027-02-13', endDate: '2027-03-05', hours: null };

  it('reopens on the first open weekday after a closure', () => {
    expect(computeBerlinStatus(WEEKLY_HOURS, '2027-02-15T12:00+01:00', [CLOSURE])).toMatchObject({
      isOpen: false,
      reopeningDate: '2027-03-08',
      nextChange: { at: new Date('2027-03-08T09:00+01:00') },
    });
  });

  it('has the reopening date from the last closing time before a closure', () => {
    expect(computeBerlinStatus(WEEKLY_HOURS, '2027-02-12T18:00+01:00', [CLOSURE]).reopeningDate).toBe('2027-03-08');
  });

  it('has no reopening date while the store still opens before the closure', () => {
    expect(computeBerlinStatus(WEEKLY_HOURS, '2027-02-12T08:00+01:00', [CLOSURE]).reopeningDate).toBeNull();
  });

  it('reopens on the day after a closure, at an unknown time, without weekly hours', () => {
    const eid = { startDate: '2027-03-09', endDate: '2027-03-11', hours: '12:00-18:00' };

    expect(computeBerlinStatus({}, '2027-02-15T12:00+01:00', [CLOSURE, eid])).toMatchObject({
      reopeningDate: '2027-03-06',
      nextChange: null,
    });
  });

  it('is null outside the range without weekly hours', () => {
    expect(computeBerlinStatus({}, '2027-02-12T12:00+01:00', [CLOSURE])).toBeNull();
  });
});
