import { describe, expect, it } from 'vitest';

import { formatLocalDateTime, getStartOfDay } from './localTime.ts';

describe('formatLocalDateTime', () => {
  it.each([
    ['Africa/Casablanca', '2027-01-15T12:00'],
    ['America/Vancouver', '2027-01-15T05:00'],
    ['America/Edmonton', '2027-01-15T06:00'],
    ['Asia/Kathmandu', '2027-01-15T17:45'],
  ])('shows noon UTC in %s as %s', (timeZone, expectedTime) => {
    expect(formatLocalDateTime(new Date('2027-01-15T12:00Z'), timeZone)).toBe(expectedTime);
  });
});

describe('getStartOfDay', () => {
  it('follows the current rules of Vancouver', () => {
    expect(getStartOfDay('2027-01-15', 'America/Vancouver')).toEqual(new Date('2027-01-15T00:00-07:00'));
  });

  it('is 01:00 when a clock change skips midnight', () => {
    expect(getStartOfDay('2027-03-28', 'Asia/Beirut')).toEqual(new Date('2027-03-28T01:00+03:00'));
  });

  it('follows the repeated last hour of the previous day', () => {
    expect(getStartOfDay('2027-10-31', 'Asia/Beirut')).toEqual(new Date('2027-10-31T00:00+02:00'));
  });

  it('is the first of two midnights', () => {
    expect(getStartOfDay('2027-11-07', 'America/Havana')).toEqual(new Date('2027-11-07T00:00-04:00'));
  });
});
