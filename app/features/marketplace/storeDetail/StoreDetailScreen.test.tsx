import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildOffer } from '../../../../test/fixtures/offers';
import { buildRating } from '../../../../test/fixtures/ratings';
import { pressControl } from '../../../../test/interactions';
import { createPendingReply, createProblemReply, mockApi } from '../../../../test/mockApi';
import { mockStore, renderStore } from '../../../../test/storeDetailScreen';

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
