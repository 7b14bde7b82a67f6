import { describe, expect, it } from 'vitest';

import { createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { fetchPageText } from '../../../../test/publicPages.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

const MONDAY_NOON_IN_BERLIN = '2027-01-11T11:00:00Z';
const hours = { mon: '09:00-18:00', tue: '10:00-14:00,16:00-20:00', fri: '18:00-02:00' };

async function fetchStoreText(timestamp, storeFields, lang = 'en') {
  const store = await createUnclaimedStore({ hours, ...storeFields });
  setCurrentTime(timestamp);
  return fetchPageText(`/share/stores/${store.id}`, lang);
}

describe("the hours on a store's page", () => {
  it.each([
    [MONDAY_NOON_IN_BERLIN, 'Open · until 18:00'],
    ['2027-01-11T06:00:00Z', 'Closed · opens 09:00'],
    ['2027-01-11T19:00:00Z', 'Closed · opens Tuesday 10:00'],
    ['2027-01-13T11:00:00Z', 'Closed today'],
    ['2027-01-16T00:00:00Z', 'Today until 02:00'],
  ])('at %s say "%s"', async (timestamp, expectedText) => {
    expect(await fetchStoreText(timestamp)).toContain(expectedText);
  });

  it("take today from the store's time zone", async () => {
    expect(await fetchStoreText('2027-01-11T23:30:00Z')).toContain('Today 10:00–14:00, 16:00–20:00');
  });

  it('list the week from today on', async () => {
    expect(await fetchStoreText('2027-01-15T11:00:00Z')).toContain('Friday 18:00–02:00 Saturday Closed');
  });

  it('are worded in Arabic', async () => {
    expect(await fetchStoreText(MONDAY_NOON_IN_BERLIN, {}, 'ar')).toContain('اليوم من 09:00 إلى 18:00');
  });

  it('name no closing time for a store that is always open', async () => {
    const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
    const allDayHours = Object.fromEntries(weekdays.map(weekday => [weekday, '00:00-24:00']));

    expect(await fetchStoreText(MONDAY_NOON_IN_BERLIN, { hours: allDayHours })).toContain('Open · 24 hours');
  });

  it("replace today's weekly hours with special hours", async () => {
    const specialHours = [{ startDate: '2027-01-11', endDate: '2027-01-12', hours: '13:00-21:00' }];

    expect(await fetchStoreText(MONDAY_NOON_IN_BERLIN, { specialHours })).toContain('Today 13:00–21:00');
  });

  it('announce upcoming special hours', async () => {
    const specialHours = [{ startDate: '2027-01-20', endDate: '2027-01-22', label: 'Holiday', hours: null }];

    const text = await fetchStoreText(MONDAY_NOON_IN_BERLIN, { specialHours });

    expect(text).toContain('Holiday 20 January–22 January Closed');
  });

  it('give the reopening date during a closure', async () => {
    const specialHours = [{ startDate: '2027-01-11', endDate: '2027-01-24', hours: null }];

    expect(await fetchStoreText(MONDAY_NOON_IN_BERLIN, { specialHours })).toContain('Closed · opens 25 January');
  });

  it('do not call a store closed whose hours are unknown', async () => {
    expect(await fetchStoreText(MONDAY_NOON_IN_BERLIN, { hours: {} })).not.toContain('Closed');
  });
});
