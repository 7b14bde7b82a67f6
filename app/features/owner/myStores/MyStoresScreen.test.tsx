import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { buildCounts } from '../../../../test/fixtures/analytics';
import { buildItem } from '../../../../test/fixtures/items';
import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createPendingReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { MyStoresScreen } from './MyStoresScreen';

const PROMOTION = { isPromoted: true, promotedUntil: '2027-02-15T12:00:00.000Z' };

function mockOwnStores(stores) {
  mockApi.onGet('/me/stores').reply(200, createPage(stores));
}

function renderMyStores(stores, user = buildUser()) {
  mockOwnStores(stores);
  return renderScreen(MyStoresScreen, { user });
}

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

  it('loads on a retry after an error', async () => {
    mockApi.onGet('/me/stores').networkErrorOnce();
    await renderMyStores([buildStore()]);

    await pressControl('Try again');

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('says that a once-unclaimed store stays listed when it is deleted', async () => {
    await renderMyStores([buildStore({ wasUnclaimed: true })]);

    await pressControl('More actions');
    await pressControl('Delete store');

    expect(screen.getByText(/Its earlier listing returns without an owner/)).toBeOnTheScreen();
  });

  it('counts a once-unclaimed store that has already lost its owner as deleted', async () => {
    mockApi.onDelete('/stores/store-1').reply(403, { code: 'forbidden' });
    await renderMyStores([buildStore({ wasUnclaimed: true })]);

    await pressControl('More actions');
    await pressControl('Delete store');
    await pressControl('Delete store');

    expect(screen.getByText('The store is listed without an owner again')).toBeOnTheScreen();
  });

  it('requests a review of a draft that is refused as a duplicate', async () => {
    mockApi.onPost('/stores/store-1/publish').reply(409, { code: 'store_duplicate', duplicateStoreId: 'store-2' });
    mockApi.onPost('/stores/store-1/duplicate-reviews').reply(201, {});
    await renderMyStores([buildStore({ status: 'draft' })]);

    await pressControl('Publish');
    await pressControl('It is a different one');

    expect(listRequestBodies('post', '/stores/store-1/duplicate-reviews')).toEqual([{}]);
  });

  it('does not offer to publish a draft that is in review', async () => {
    const request = { id: 'request-1', kind: 'duplicate_review', storeId: 'store-1', storeName: 'Jasmine House' };
    mockApi.onGet('/me/store-requests').reply(200, { data: [request] });

    await renderMyStores([buildStore({ status: 'draft' })]);

    expect(screen.getByText(/differs from the store beside it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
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

  it('becomes a draft after a confirmed unpublish', async () => {
    mockApi.onPost('/stores/store-1/unpublish').reply(200);
    await renderMyStores([buildStore()]);
    await pressControl('More actions');
    await pressControl('Unpublish');
    mockOwnStores([buildStore({ status: 'draft' })]);

    await pressControl('Unpublish');

    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  it('warns about open claims before unpublishing', async () => {
    mockApi.onGet('/stores/store-1/claims/open-count').reply(200, { openClaimCount: 3 });
    await renderMyStores([buildStore()]);

    await pressControl('More actions');
    await pressControl('Unpublish');

    expect(screen.getByText(/3 vouchers, which will show the store as unavailable/)).toBeOnTheScreen();
  });

  it.each(['Unpublish', 'Delete store'])('warns on %s when the open claims cannot be counted', async actionLabel => {
    mockApi.onGet('/stores/store-1/claims/open-count').reply(500);
    await renderMyStores([buildStore()]);

    await pressControl('More actions');
    await pressControl(actionLabel);

    expect(screen.getByText(/Any vouchers that customers still hold/)).toBeOnTheScreen();
  });

  it('warns about its remaining promotion before a deletion', async () => {
    await renderMyStores([buildStore(PROMOTION)]);

    await pressControl('More actions');
    await pressControl('Delete store');

    expect(screen.getByText(/cannot be undone.*3 days/)).toBeOnTheScreen();
  });

  it("warns about an item's remaining promotion before a deletion", async () => {
    mockApi.onGet('/stores/store-1/items').reply(200, createPage([buildItem(PROMOTION)]));
    await renderMyStores([buildStore()]);

    await pressControl('More actions');
    await pressControl('Delete store');

    expect(screen.getByText(/cannot be undone.*3 days/)).toBeOnTheScreen();
  });

  it("reloads today's counts on a pull to refresh", async () => {
    await renderMyStores([buildStore()]);
    mockApi.resetHistory();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(mockApi.history.get.map(request => request.url)).toContain('/me/analytics/today');
  });

  it('leaves the list after a confirmed deletion', async () => {
    mockApi.onDelete('/stores/store-1').reply(204);
    await renderMyStores([buildStore()]);
    await pressControl('More actions');
    await pressControl('Delete store');
    mockOwnStores([]);

    await pressControl('Delete store');

    expect(screen.getByText('Create your first store')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  it.each([
    [['photos'], '3 of 4 steps done', 'Add at least one photo to publish'],
    [['lat', 'lng'], '3 of 4 steps done', 'Set the location on the map to publish'],
    [['category', 'lat', 'lng'], '2 of 4 steps done', 'Choose a category to publish'],
  ])('shows its progress and next step when it lacks %j', async (missingFields, expectedProgress, expectedStep) => {
    await renderMyStores([buildStore({ status: 'draft', missingFields })]);

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('opens its form while it is incomplete', async () => {
    const { onNavigate } = await renderMyStores([buildStore({ status: 'draft', missingFields: ['photos'] })]);

    await pressControl('Continue');

    expect(onNavigate).toHaveBeenCalledWith('StoreForm', { storeId: 'store-1' });
  });

  it('opens its form when its summary is pressed', async () => {
    const { onNavigate } = await renderMyStores([buildStore({ status: 'draft' })]);

    await pressControl(/Jasmine House/);

    expect(onNavigate).toHaveBeenCalledWith('StoreForm', { storeId: 'store-1' });
  });

  it('is published from its card once it is complete', async () => {
    mockApi.onPost('/stores/store-1/publish').reply(200, buildStore());
    await renderMyStores([buildStore({ status: 'draft' })]);

    await pressControl('Publish');

    expect(listRequestBodies('post', '/stores/store-1/publish')).toHaveLength(1);
  });
});
