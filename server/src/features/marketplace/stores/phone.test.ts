import { describe, expect, it } from 'vitest';

import { normalizePhone } from './phone.ts';

describe('normalizePhone', () => {
  it.each([
    ['49 171 3920012', 'DE', '+491713920012'],
    ['491713920012', 'DE', '+491713920012'],
    ['49(0)345200001', 'DE', '+49345200001'],
    ['٤٩١٧١٣٩٢٠٠١٢+', 'DE', '+491713920012'],
    ['٤٩ ١٧١ ٣٩٢٠٠١٢ +', null, '+491713920012'],
    ['04921 123456', 'DE', '+494921123456'],
    ['151 23456789', 'DE', '+4915123456789'],
    ['030/23125101', 'DE', '+493023125101'],
    ['033056/12345', 'DE', '+493305612345'],
    ['030 231251-01', 'DE', '+493023125101'],
    ['43 664 1234567', 'AT', '+436641234567'],
    ['393 1234567', 'IT', '+393931234567'],
    ['01/99/00/12/34', 'FR', '+33199001234'],
    ['1 313 555 0123', 'US', '+13135550123'],
  ])('reads %j in %s as %s', (typedPhone, countryCode, expectedPhone) => {
    expect(normalizePhone(typedPhone, countryCode)).toBe(expectedPhone);
  });

  it.each([
    ['030 23125101/02', 'phone_multiple'],
    ['030/23125101/02', 'phone_multiple'],
    ['+49 30 23125101, 02', 'phone_multiple'],
    ['030 23125101، 0171 3920012', 'phone_multiple'],
    ['963 11 2345678', 'phone_ambiguous'],
    ['4921 123456', 'phone_ambiguous'],
    ['030 23125101 oder 0171 3920012', 'phone_invalid'],
  ])('refuses %j in DE with %s', (typedPhone, code) => {
    expect(() => normalizePhone(typedPhone, 'DE')).toThrow(
      expect.objectContaining({ fieldErrors: [{ path: 'phone', code }] }),
    );
  });
});
