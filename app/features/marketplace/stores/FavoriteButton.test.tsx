import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { useApiQuery } from '../../../services/api/queries';
import { FavoriteButton } from './FavoriteButton';

const FAVORITE_URL = '/stores/store-1/favorite';
const ADD_LABEL = 'Add to favourites';
const REMOVE_LABEL = 'Remove from favourites';

/** Returns the saved ids, which the mocked routes change. */
function mockFavorites(storeIds, { addDelayMs = 0 } = {}) {
  const savedIds = new Set(storeIds);
  mockApi.onGet('/stores/store-1').reply(() => [200, buildStore({ isFavorite: savedIds.has('store-1') })]);
  mockApi.onPut(FAVORITE_URL).reply(async () => {
    await new Promise(resolve => setTimeout(resolve, addDelayMs));
    savedIds.add('store-1');
    return [204];
  });
  mockApi.onDelete(FAVORITE_URL).reply(() => {
    savedIds.delete('store-1');
    return [204];
  });
  return savedIds;
}

function LoadedButton() {
  const { data: store } = useApiQuery('/stores/{id}', { path: { id: 'store-1' } });
  return store && <FavoriteButton store={store} />;
}

function renderButton(user = buildUser()) {
  return renderScreen(LoadedButton, { user });
}

describe('FavoriteButton', () => {
  it('fills the heart before the server answers', async () => {
    mockFavorites([]);
    mockApi.onPut(FAVORITE_URL).reply(createPendingReply);
    await renderButton();

    await pressControl(ADD_LABEL);

    expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
  });

  it('empties the heart again and says why when the request fails', async () => {
    mockFavorites([]);
    mockApi.onPut(FAVORITE_URL).networkError();
    await renderButton();

    await pressControl(ADD_LABEL);

    expect(screen.getByRole('button', { name: ADD_LABEL })).toBeOnTheScreen();
    expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
  });

  it('removes a saved store', async () => {
    const savedIds = mockFavorites(['store-1']);
    await renderButton();

    await pressControl(REMOVE_LABEL);

    expect(savedIds.size).toBe(0);
    expect(screen.getByRole('button', { name: ADD_LABEL })).toBeOnTheScreen();
  });

  it('saves the last tap when the request of an earlier one is slow', async () => {
    const savedIds = mockFavorites([], { addDelayMs: 1000 });
    await renderButton();

    await pressControl(ADD_LABEL);
    await pressControl(REMOVE_LABEL);
    await advanceTime(2000);

    expect(savedIds.size).toBe(0);
    expect(screen.getByRole('button', { name: ADD_LABEL })).toBeOnTheScreen();
  });

  it('asks a visitor to sign in and sends nothing', async () => {
    mockFavorites([]);
    await renderButton(null);

    await pressControl(ADD_LABEL);

    expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
    expect(mockApi.history.put).toEqual([]);
  });
});
