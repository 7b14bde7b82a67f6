import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createFakePermissions } from '../../../../test/fakes/fakeServices';
import { buildArticle, buildBanner } from '../../../../test/fixtures/content';
import { buildHomePage } from '../../../../test/fixtures/home';
import { buildItem } from '../../../../test/fixtures/items';
import { buildOffer } from '../../../../test/fixtures/offers';
import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createPendingReply, getLastQueryParams, mockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { renderScreen } from '../../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

function mockHome(stores, sections) {
  mockApi.onGet('/home').reply(200, buildHomePage(stores, sections));
}

async function renderHome(services) {
  const result = await renderScreen(HomeScreen, { services });
  await advanceTime();
  return result;
}

describe('HomeScreen', () => {
  it('lists the nearby stores', async () => {
    mockHome([buildNearbyStore()]);

    await renderHome();

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it.each([
    [2, ['Store 0', 'Store 1', 'Book fair']],
    [7, ['Store 0', 'Store 1', 'Store 2', 'Store 3', 'Store 4', 'Store 5', 'Book fair', 'Store 6']],
  ])('shows the nearest of %i stores above the news', async (storeCount, expectedTitles) => {
    mockHome(
      Array.from({ length: storeCount }, (_, index) =>
        buildNearbyStore({ id: `store-${index}`, name: `Store ${index}` }),
      ),
      { news: [buildArticle({ title: 'Book fair' })] },
    );

    await renderHome();

    expect(screen.getAllByText(/^(Store \d|Book fair)$/).map(({ props }) => props.children)).toEqual(expectedTitles);
  });

  it("sends one request for a member's whole screen", async () => {
    const stores = ['store-1', 'store-2'].map(id => buildNearbyStore({ id, isPromoted: true }));
    mockApi.onGet('/home').reply(200, buildHomePage(stores, {}, 'cursor-2'));

    await renderScreen(HomeScreen, { user: buildUser() });
    await advanceTime();

    expect(mockApi.history.get.map(({ url }) => url)).toEqual(['/home']);
  });

  it.each([
    ['Send parcels', { banners: [buildBanner()] }],
    [/Breakfast for two/, { offers: [buildOffer({ distanceKm: 0.4 })] }],
    ['Falafel plate', { promotedItems: [buildItem({ storeName: 'Jasmine House', distanceKm: 0.4 })] }],
  ])('shows %s in its section', async (expectedText, sections) => {
    mockHome([], sections);

    await renderHome();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the unread count on the bell', async () => {
    mockHome([], { unreadCount: 3 });

    await renderScreen(HomeScreen, { user: buildUser() });
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    mockApi.onGet('/home').replyOnce(200, buildHomePage([buildNearbyStore()], {}, 'cursor-2'));
    mockApi.onGet('/home').replyOnce(200, createPage([buildNearbyStore({ id: 'store-2', name: 'Qamar Sweets' })]));
    await renderHome();

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTime();

    expect(screen.getByText('Qamar Sweets')).toBeOnTheScreen();
  });

  it('shows the news without an origin', async () => {
    mockApi.onGet('/news').reply(200, createPage([buildArticle({ title: 'Book fair' })]));

    await renderHome({ permissions: createFakePermissions({ status: 'blocked' }) });

    expect(screen.getByText('Book fair')).toBeOnTheScreen();
  });

  it('names the origin', async () => {
    await renderHome();

    expect(screen.getByRole('button', { name: 'Berlin' })).toBeOnTheScreen();
  });

  it('rounds the device position to four decimals in requests', async () => {
    await renderHome({ geolocation: { getCurrentPosition: async () => ({ lat: 52.483912, lng: 13.435287 }) } });

    expect(mockApi.history.get.find(({ url }) => url === '/home').params).toMatchObject({
      lat: 52.4839,
      lng: 13.4353,
    });
  });

  it('has a row for promoted stores', async () => {
    mockHome([buildNearbyStore({ isPromoted: true })]);

    await renderHome();

    expect(screen.getByText('Promoted stores')).toBeOnTheScreen();
  });

  it('hides the promoted row when no store is promoted', async () => {
    mockHome([buildNearbyStore()]);

    await renderHome();

    expect(screen.queryByText('Promoted stores')).toBeNull();
  });

  it('opens Search with the category of a tile', async () => {
    const { onNavigate } = await renderHome();

    await pressControl('Groceries');

    expect(onNavigate).toHaveBeenCalledWith('Search', { category: 'grocery', startsWith: 'results' });
  });

  it('shows a skeleton while the stores load', async () => {
    mockApi.onGet('/home').reply(createPendingReply);

    await renderHome();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it("drops the previous city's stores while those of a picked city load", async () => {
    mockHome([buildNearbyStore()]);
    await renderApp();
    await screen.findByText('Jasmine House');
    mockApi.onGet('/home').reply(createPendingReply);

    await pressControl('Berlin');
    await pressControl('Paris');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers a wider radius when no store is nearby', async () => {
    mockHome([]);

    await renderHome();

    expect(screen.getByRole('button', { name: 'Widen to 10 km' })).toBeOnTheScreen();
  });

  it('requests the wider radius', async () => {
    mockHome([]);
    await renderHome();

    await pressControl('Widen to 10 km');

    expect(getLastQueryParams('/home')).toMatchObject({ radius: 10 });
  });

  it('loads the stores on a retry after a failure', async () => {
    mockApi.onGet('/home').networkError();
    await renderHome();
    mockHome([buildNearbyStore()]);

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
