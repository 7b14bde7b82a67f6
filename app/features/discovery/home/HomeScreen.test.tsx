import { screen } from '@testing-library/react-native';

import { createFakePermissions } from '../../../../test/fakes/fakeServices';
import { buildArticle } from '../../../../test/fixtures/content';
import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { getLastQueryParams } from '../../../../test/mapScreen';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { renderScreen } from '../../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

function mockStores(stores) {
  mockApi
    .onGet('/stores')
    .reply(({ params }) => [200, createPage(stores.filter(store => store.isPromoted || !params.promoted))]);
}

async function renderHome(services) {
  const result = await renderScreen(HomeScreen, { services });
  await advanceTime();
  return result;
}

describe('HomeScreen', () => {
  it('lists the nearby stores', async () => {
    mockStores([buildNearbyStore()]);

    await renderHome();

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it.each([
    [2, ['Store 0', 'Store 1', 'Book fair']],
    [7, ['Store 0', 'Store 1', 'Store 2', 'Store 3', 'Store 4', 'Store 5', 'Book fair', 'Store 6']],
  ])('shows the nearest of %i stores above the news', async (storeCount, expectedTitles) => {
    mockStores(
      Array.from({ length: storeCount }, (_, index) =>
        buildNearbyStore({ id: `store-${index}`, name: `Store ${index}` }),
      ),
    );
    mockApi.onGet('/news').reply(200, createPage([buildArticle({ title: 'Book fair' })]));

    await renderHome();

    expect(screen.getAllByText(/^(Store \d|Book fair)$/).map(({ props }) => props.children)).toEqual(expectedTitles);
  });

  it('names the origin', async () => {
    await renderHome();

    expect(screen.getByRole('button', { name: 'Berlin' })).toBeOnTheScreen();
  });

  it('rounds the device position to four decimals in requests', async () => {
    await renderHome({ geolocation: { getCurrentPosition: async () => ({ lat: 52.483912, lng: 13.435287 }) } });

    expect(mockApi.history.get.find(({ url }) => url === '/stores').params).toMatchObject({
      lat: 52.4839,
      lng: 13.4353,
    });
  });

  it('has a row for promoted stores', async () => {
    mockStores([buildNearbyStore({ isPromoted: true })]);

    await renderHome();

    expect(screen.getByText('Promoted stores')).toBeOnTheScreen();
  });

  it('hides the promoted row when no store is promoted', async () => {
    mockStores([buildNearbyStore()]);

    await renderHome();

    expect(screen.queryByText('Promoted stores')).toBeNull();
  });

  it('opens Search with the category of a tile', async () => {
    const { onNavigate } = await renderHome();

    await pressControl('Groceries');

    expect(onNavigate).toHaveBeenCalledWith('Search', { category: 'grocery', startsWith: 'results' });
  });

  it('shows a skeleton while the stores load', async () => {
    mockApi.onGet('/stores').reply(createPendingReply);

    await renderHome();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it("drops the previous city's stores while those of a picked city load", async () => {
    mockStores([buildNearbyStore()]);
    await renderApp();
    await screen.findByText('Jasmine House');
    mockApi.onGet('/stores').reply(createPendingReply);

    await pressControl('Berlin');
    await pressControl('Paris');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers a wider radius when no store is nearby', async () => {
    mockStores([]);

    await renderHome();

    expect(screen.getByRole('button', { name: 'Widen to 10 km' })).toBeOnTheScreen();
  });

  it('widens the radius of the nearby offers with that of the stores', async () => {
    mockStores([]);
    await renderHome();

    await pressControl('Widen to 10 km');

    expect(getLastQueryParams('/offers')).toMatchObject({ radius: 10 });
  });

  it('loads the stores on a retry after a failure', async () => {
    mockApi.onGet('/stores').networkError();
    await renderHome();
    mockStores([buildNearbyStore()]);

    await pressControl('Try again');

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('opens the city picker once when there is no origin', async () => {
    const { onNavigate } = await renderHome({ permissions: createFakePermissions({ status: 'blocked' }) });

    expect(onNavigate.mock.calls).toEqual([['CityPicker', { purpose: 'browse' }]]);
  });

  it('does not open the city picker while the device is locating', async () => {
    const { onNavigate } = await renderHome({ geolocation: { getCurrentPosition: () => new Promise(() => {}) } });

    expect(onNavigate).not.toHaveBeenCalled();
  });
});
