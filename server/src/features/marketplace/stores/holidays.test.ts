import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';
import { getNextHoliday } from './holidays.ts';

describe('GET /holidays', () => {
  it('lists the next Ramadan and both Eids', async () => {
    setCurrentTime('2027-01-15T12:00Z');

    const { body } = await visitorApi.get('/holidays').expect(200);

    expect(body.data).toEqual([
      { name: 'ramadan', startDate: '2027-02-08', endDate: '2027-03-08' },
      { name: 'eid_al_fitr', startDate: '2027-03-09', endDate: '2027-03-11' },
      { name: 'eid_al_adha', startDate: '2027-05-16', endDate: '2027-05-19' },
    ]);
  });
});

describe('getNextHoliday', () => {
  it('returns the current Ramadan on its last day', () => {
    expect(getNextHoliday('ramadan', '2027-03-08').startDate).toBe('2027-02-08');
  });

  it("returns the next year's Ramadan on the day after", () => {
    expect(getNextHoliday('ramadan', '2027-03-09').startDate).toBe('2028-01-28');
  });
});
