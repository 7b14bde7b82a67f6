import { screen } from '@testing-library/react-native';

import { createFakePush } from '../../../../test/fakes/fakePush';
import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { FavoriteButton } from './FavoriteButton';
import { FirstFavoritePrompt } from './FirstFavoritePrompt';

const SETTINGS_PATH = '/me/notification-settings';
const TITLE = 'Hear about new offers?';

function FavoriteScreen() {
  return (
    <>
      <FavoriteButton store={buildNearbyStore()} />
      <FirstFavoritePrompt />
    </>
  );
}

async function addFavorite({ storeIds = [], offers = false, pushOptions } = {}) {
  mockApi.onGet('/me/favorites').reply(() => [200, createPage(storeIds.map(id => buildNearbyStore({ id })))]);
  mockApi.onPut('/stores/store-1/favorite').reply(() => {
    storeIds.push('store-1');
    return [204];
  });
  mockApi.onGet(SETTINGS_PATH).reply(200, { offers, news: false, activity: true });
  mockApi.onPatch(SETTINGS_PATH).reply(200, { offers: true, news: false, activity: true });
  await renderScreen(FavoriteScreen, { user: buildUser(), services: { push: createFakePush(pushOptions) } });
  await pressControl('Add to favourites');
  await advanceTime();
}

// Writes of the cache are throttled, and a pending one would overwrite the storage of the next test.
afterEach(() => advanceTime(2_000));

describe('FirstFavoritePrompt', () => {
  it('switches offer notifications on', async () => {
    await addFavorite();

    await pressControl('Notify me');

    expect(listRequestBodies('patch', SETTINGS_PATH)).toEqual([{ offers: true }]);
  });

  it('saves nothing when the system prompt is refused', async () => {
    await addFavorite({ pushOptions: { grantsPermission: false } });

    await pressControl('Notify me');

    expect(listRequestBodies('patch', SETTINGS_PATH)).toEqual([]);
  });

  it('stays open with the error when saving fails', async () => {
    await addFavorite();
    mockApi.onPatch(SETTINGS_PATH).networkError();

    await pressControl('Notify me');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
  });

  it('closes when declined', async () => {
    await addFavorite();

    await pressControl('Not now');

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  it.each([
    ['for a second favourite', { storeIds: ['store-2'] }],
    ['if offer notifications are on', { offers: true }],
    ['if the phone has refused notifications', { pushOptions: { isRefused: true } }],
  ])('does not appear %s', async (_description, options) => {
    await addFavorite(options);

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });
});
