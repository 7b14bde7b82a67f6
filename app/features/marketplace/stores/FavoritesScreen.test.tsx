import { screen } from '@testing-library/react-native';

import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { FavoritesScreen } from './FavoritesScreen';

function mockFavorites(stores) {
  mockApi.onGet('/me/favorites').reply(200, createPage(stores.map(store => ({ ...store, isFavorite: true }))));
}

function renderFavorites() {
  return renderScreen(FavoritesScreen, { user: buildUser() });
}

describe('FavoritesScreen', () => {
  it('lists each store with its distance from the search origin', async () => {
    mockFavorites([buildNearbyStore({ distanceKm: undefined })]);

    await renderFavorites();

    expect(screen.getByText('0.4 km')).toBeOnTheScreen();
  });

  it('keeps the row of a removed store, so that the removal can be undone', async () => {
    mockFavorites([buildNearbyStore()]);
    await renderFavorites();
    mockApi.onDelete('/stores/store-1/favorite').reply(204);
    mockFavorites([]);

    await pressControl('Remove from favourites');

    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  it('leads from the empty state to nearby stores', async () => {
    mockFavorites([]);
    const { onNavigate } = await renderFavorites();

    await pressControl('Find stores nearby');

    expect(onNavigate).toHaveBeenCalledWith('Search', { startsWith: 'results' });
  });

  it('shows a skeleton while loading', async () => {
    mockApi.onGet('/me/favorites').reply(createPendingReply);

    await renderFavorites();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('offers a retry when loading fails', async () => {
    mockApi.onGet('/me/favorites').networkError();

    await renderFavorites();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
