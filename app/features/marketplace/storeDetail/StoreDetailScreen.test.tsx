import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildOffer } from '../../../../test/fixtures/offers';
import { buildRating, mockRatings } from '../../../../test/fixtures/ratings';
import { buildStore, MANAGER_ACTIONS, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import {
  createPage,
  createPendingReply,
  createProblemReply,
  listRequestBodies,
  mockApi,
} from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { StoreDetailScreen } from './StoreDetailScreen';

const OWNER = buildUser({ id: 'owner-1' });

function mockStore({ items = [], offers = [], ratings = [], ...storeFields } = {}) {
  mockApi.onGet('/stores/store-1').reply(200, buildStore(storeFields));
  mockApi.onGet('/stores/store-1/items').reply(200, createPage(items));
  mockApi.onGet('/stores/store-1/offers').reply(200, createPage(offers));
  mockRatings(ratings);
}

function renderStore({ tab, ...options } = {}) {
  return renderScreen(StoreDetailScreen, { params: { storeId: 'store-1', tab }, ...options });
}

describe('StoreDetailScreen states', () => {
  it('shows a skeleton and a back button while loading', async () => {
    mockApi.onGet('/stores/store-1').reply(createPendingReply);

    await renderStore();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  it('shows the store after a retry', async () => {
    mockApi.onGet('/stores/store-1').networkError();
    await renderStore();
    mockStore();

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'Jasmine House' })).toBeOnTheScreen();
  });

  it('says that a removed store is no longer available', async () => {
    mockApi.onGet('/stores/store-1').reply(...createProblemReply(404, 'not_found'));

    await renderStore();

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});

describe('StoreDetailScreen tabs', () => {
  it.each([
    ['Items', { items: [buildItem({ description: 'With tahini' })] }, 'With tahini'],
    ['Offers', { offers: [buildOffer({ title: 'Free tea' })] }, 'Free tea'],
    ['Reviews', { ratings: [buildRating({ text: 'Lovely' })] }, 'Lovely'],
  ])('lists the entries of the %s tab', async (tabName, content, expectedText) => {
    mockStore(content);
    await renderStore();

    await pressControl(tabName, 'tab');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['items', 'offers', 'reviews'])('has an empty state for %s', async tab => {
    mockStore();

    await renderStore({ tab });

    expect(screen.getByText(`No ${tab} yet`)).toBeOnTheScreen();
  });

  it.each(['items', 'offers'])('offers a retry when the %s fail to load', async tab => {
    mockStore();
    mockApi.onGet(`/stores/store-1/${tab}`).networkError();

    await renderStore({ tab });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('opens the Items tab from See all', async () => {
    mockStore({ items: [buildItem()] });
    await renderStore();

    await pressControl('See all');

    expect(screen.getByRole('tab', { name: 'Items' })).toBeSelected();
  });
});

describe('StoreDetailScreen actions', () => {
  it.each([
    ['Call', 'tel:+493023125084'],
    ['Directions', 'https://maps.apple.com/?daddr=52.4865,13.4394'],
  ])('opens the system app for %s', async (buttonName, expectedUrl) => {
    Linking.openURL.mockResolvedValue();
    mockStore();
    await renderStore();

    await pressControl(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('opens the report form for the store', async () => {
    mockStore();
    const { onNavigate } = await renderStore();

    await pressControl('Report this store');

    expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'store', targetId: 'store-1' });
  });

  it('gives the number on a device that cannot call', async () => {
    Linking.openURL.mockRejectedValue(new Error('No handler for the tel scheme'));
    mockStore();
    await renderStore();

    await pressControl('Call');

    expect(screen.getByText(/cannot make calls.*\+49 30 23125084/)).toBeOnTheScreen();
  });

  it("shares the store's public page", async () => {
    mockStore();
    const { services } = await renderStore();

    await pressControl('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Jasmine House',
      url: `${services.apiUrl}/share/stores/store-1`,
    });
  });

  it('asks a visitor who presses Rate to sign in', async () => {
    mockStore();
    await renderStore();

    await pressControl('Rate');

    expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
  });
});

describe('StoreDetailScreen for the owner', () => {
  it('has Edit instead of Rate', async () => {
    mockStore({ allowedActions: OWNER_ACTIONS });
    const { onNavigate } = await renderStore({ user: OWNER });

    await pressControl('Edit');

    expect(onNavigate).toHaveBeenCalledWith('StoreForm', { storeId: 'store-1' });
    expect(screen.queryByRole('button', { name: 'Rate' })).not.toBeOnTheScreen();
  });

  it('omits the actions that a draft without coordinates or phone cannot serve', async () => {
    mockStore({
      allowedActions: OWNER_ACTIONS,
      status: 'draft',
      photos: [],
      lat: null,
      lng: null,
      phone: null,
      formattedPhone: null,
    });

    await renderStore({ user: OWNER });

    expect(screen.getByText(/This is a draft/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Directions|Call|Share|favourites/ })).toEqual([]);
  });

  it('gives the reason for which the store is hidden', async () => {
    mockStore({ allowedActions: OWNER_ACTIONS, status: 'hidden', hiddenReason: 'Wrong address' });

    await renderStore({ user: OWNER });

    expect(screen.getByText(/Wrong address/)).toBeOnTheScreen();
  });
});

describe('StoreDetailScreen for staff', () => {
  it('gives a cashier Redeem in place of Rate', async () => {
    mockStore({ allowedActions: ['redeem'] });
    const { onNavigate } = await renderStore({ user: buildUser() });

    await pressControl('Redeem a voucher');

    expect(onNavigate).toHaveBeenCalledWith('Redeem', { storeId: 'store-1' });
  });

  it('gives a manager the reason for hiding, and no appeal', async () => {
    mockStore({ allowedActions: MANAGER_ACTIONS, status: 'hidden', hiddenReason: 'Wrong address' });

    await renderStore({ user: buildUser() });

    expect(screen.getByText(/Wrong address/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Appeal/)).toBeNull();
  });
});

describe('StoreDetailScreen visits', () => {
  function listVisitKinds() {
    return listRequestBodies('post', '/stores/store-1/visit').map(visit => visit.kind);
  }

  it('records one view however many tabs are opened', async () => {
    mockStore();
    await renderStore();

    await pressControl('Reviews', 'tab');

    expect(listVisitKinds()).toEqual(['view']);
  });

  it.each([
    ['Call', 'call'],
    ['Directions', 'directions'],
  ])('records a press on %s', async (buttonName, expectedKind) => {
    Linking.openURL.mockResolvedValue();
    mockStore();
    await renderStore();

    await pressControl(buttonName);

    expect(listVisitKinds()).toEqual(['view', expectedKind]);
  });
});

describe('StoreDetailScreen moderation', () => {
  it('blocks the store after a confirmation', async () => {
    mockStore();
    mockApi.onPut('/stores/store-1/block').reply(204);
    await renderStore({ user: buildUser() });

    await pressControl('Block this store');
    await pressControl('Block');

    expect(mockApi.history.put).toMatchObject([{ url: '/stores/store-1/block' }]);
  });
});

describe('an unclaimed store', () => {
  it('has no tabs for items and offers', async () => {
    mockStore({ ownerId: null });

    await renderStore();

    expect(screen.getAllByRole('tab')).toEqual(['About', 'Reviews'].map(name => screen.getByRole('tab', { name })));
  });

  it('opens on About from a link to its former offers', async () => {
    mockStore({ ownerId: null });

    await renderStore({ tab: 'offers' });

    expect(screen.getByRole('tab', { name: 'About' })).toBeSelected();
  });

  it('is not called new for lacking ratings', async () => {
    mockStore({ ownerId: null, ratingCount: 0 });

    await renderStore();

    expect(screen.queryByText('New')).toBeNull();
  });
});
