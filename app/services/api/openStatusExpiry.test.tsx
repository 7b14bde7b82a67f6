import { buildStore } from '../../../test/fixtures/stores';
import { advanceTime } from '../../../test/launch';
import { countGetRequests, createPage, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/renderScreen';
import { useApiQuery, usePagedApiQuery } from './queries';

// The tests start at 12:00 UTC.
const IN_ONE_MINUTE = '2027-02-12T12:01:00Z';
const CLOSING_STATUS = { nextChange: { at: IN_ONE_MINUTE, weekday: 'fri', time: '13:01' } };

function buildStoreWithStatus(statusFields) {
  return buildStore({ openStatus: { ...buildStore().openStatus, ...statusFields } });
}

function renderQuery(useQueryUnderTest) {
  return renderScreen(function QueryScreen() {
    useQueryUnderTest();
    return null;
  });
}

describe('a query with an open status', () => {
  it.each([
    ['closing time', CLOSING_STATUS],
    ["the store's midnight", { dayEndsAt: IN_ONE_MINUTE }],
  ])('is refetched at %s and not before', async (_description, statusFields) => {
    mockApi.onGet('/stores/store-1').reply(200, buildStoreWithStatus(statusFields));
    await renderQuery(function useStore() {
      useApiQuery('/stores/{id}', { path: { id: 'store-1' } });
    });

    await advanceTime(58_000);
    expect(countGetRequests('/stores/store-1')).toBe(1);

    await advanceTime(5000);
    expect(countGetRequests('/stores/store-1')).toBe(2);
  });

  it('is refetched when a store of a list closes', async () => {
    mockApi.onGet('/me/stores').reply(200, createPage([buildStore(), buildStoreWithStatus(CLOSING_STATUS)]));
    await renderQuery(function useStores() {
      usePagedApiQuery('/me/stores', {});
    });

    await advanceTime(63_000);

    expect(countGetRequests('/me/stores')).toBe(2);
  });
});

describe('a query without an open status', () => {
  it.each([
    [true, 2],
    [false, 1],
  ])('with openNow=%s is sent %i times in five minutes', async (openNow, expectedCount) => {
    mockApi.onGet('/map/markers').reply(200, { data: [] });
    await renderQuery(function useMarkers() {
      useApiQuery('/map/markers', { query: { lat: 52, lng: 13, openNow } });
    });

    await advanceTime(303_000);

    expect(countGetRequests('/map/markers')).toBe(expectedCount);
  });
});
