import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { buildCounts } from '../../../../test/fixtures/analytics';
import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderMyStores } from '../../../../test/myStoresScreen';
import { renderScreen } from '../../../../test/renderScreen';
import { MyStoresScreen } from './MyStoresScreen';

const PROMOTION = { isPromoted: true, promotedUntil: '2027-02-15T12:00:00.000Z' };

describe('MyStoresScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet('/me/stores').reply(createPendingReply);

    await renderScreen(MyStoresScreen, { user: buildUser() });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('suggests the next step of a published store, not another store', async () => {
    await renderMyStores([buildStore({ hours: {}, allowedActions: OWNER_ACTIONS })]);

    expect(await screen.findByText('Say when you are open')).toBeOnTheScreen();
    expect(screen.queryByText('Add a store for free')).toBeNull();
  });

  it('shows the radius of a service-area store', async () => {
    await renderMyStores([buildStore({ address: '', serviceRadiusKm: 10 })]);

    expect(await screen.findByText('Serves up to 10 km')).toBeOnTheScreen();
  });

  it('loads on a retry after an error', async () => {
    mockApi.onGet('/me/stores').networkErrorOnce();
    await renderMyStores([buildStore()]);

    await pressControl('Try again');

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('does not suggest a first store to a member who waits to take one over', async () => {
    const request = { id: 'request-1', kind: 'ownership', storeId: 'store-1', storeName: 'Jasmine House' };
    mockApi.onGet('/me/store-requests').reply(200, { data: [request] });

    await renderMyStores([]);

    expect(await screen.findByText(/Jasmine House/)).toBeOnTheScreen();
    expect(screen.queryByText('Create your first store')).toBeNull();
  });

  it('does not suggest a first store while the memberships load', async () => {
    mockApi.onGet('/me/staff-memberships').replyOnce(createPendingReply);

    await renderMyStores([]);

    expect(screen.queryByText('Create your first store')).toBeNull();
  });

  it('shows the empty state to a member without stores', async () => {
    await renderMyStores([]);

    expect(screen.getByText('Create your first store')).toBeOnTheScreen();
  });

  it("loads today's counts of all stores in one request", async () => {
    const data = [buildCounts({ storeId: 'store-1', views: 64 }), buildCounts({ storeId: 'store-2', views: 17 })];
    mockApi.onGet('/me/analytics/today').replyOnce(200, { data });

    await renderMyStores([buildStore(), buildStore({ id: 'store-2' })]);

    expect(await screen.findByText('64')).toBeOnTheScreen();
    expect(screen.getByText('17')).toBeOnTheScreen();
  });

  it('links an unverified member to the verify screen', async () => {
    const { onNavigate } = await renderMyStores([], buildUser({ emailVerified: false }));

    await pressControl('Verify');

    expect(onNavigate).toHaveBeenCalledWith('VerifyEmail', undefined);
  });

  it("shows the moderator's reason for a hidden store", async () => {
    await renderMyStores([buildStore({ status: 'hidden', hiddenReason: 'Misleading photos' })]);

    expect(screen.getByText(/Misleading photos/)).toBeOnTheScreen();
  });
});

describe('a published store', () => {
  it.each([
    ['Edit', 'StoreForm'],
    ['Items', 'ManageItems'],
    ['Offers', 'ManageOffers'],
    ['Redeem', 'Redeem'],
    ['Analytics', 'Analytics'],
    ['Promote', 'Promote'],
  ])('has the button %s, which opens %s', async (label, routeName) => {
    const { onNavigate } = await renderMyStores([buildStore()]);

    await pressControl(label);

    expect(onNavigate).toHaveBeenCalledWith(routeName, { storeId: 'store-1' });
  });

  it('shows the end date of its promotion', async () => {
    await renderMyStores([buildStore(PROMOTION)]);

    expect(screen.getByText('Promoted until 15 February')).toBeOnTheScreen();
  });

  it("opens its poster in the app's language", async () => {
    Linking.openURL.mockResolvedValue();
    const { services } = await renderMyStores([buildStore()]);

    await pressControl('Print a QR poster');

    expect(Linking.openURL).toHaveBeenCalledWith(`${services.apiUrl}/poster/store-1?lang=en`);
  });

  it('shares its link', async () => {
    const store = buildStore();
    const { services } = await renderMyStores([store]);

    await pressControl('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      title: store.name,
      url: `${services.apiUrl}/share/stores/store-1`,
    });
  });

  it("reloads today's counts on a pull to refresh", async () => {
    await renderMyStores([buildStore()]);
    mockApi.resetHistory();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(mockApi.history.get.map(request => request.url)).toContain('/me/analytics/today');
  });
});
