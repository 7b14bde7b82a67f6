import { screen } from '@testing-library/react-native';

import { buildHomePage } from '../fixtures/home';
import { buildNearbyStore, buildStore } from '../fixtures/stores';
import { buildUser } from '../fixtures/users';
import { pressControl } from '../interactions';
import { advanceTime } from '../launch';
import { disconnectServer, mockApi } from '../mockApi';
import { navigateTo, relaunchApp, renderApp } from '../renderApp';

/** Home has a heart on the card of each of two promoted stores. */
function mockHome(isFavorite) {
  const stores = [
    buildNearbyStore({ isPromoted: true, isFavorite }),
    buildNearbyStore({ id: 'store-2', isPromoted: true }),
  ];
  mockApi.onGet('/home').reply(200, buildHomePage(stores));
}

async function openHome(isFavorite) {
  mockHome(isFavorite);
  const { services } = await renderApp({ user: buildUser() });
  await advanceTime();
  return services;
}

function countFilledHearts() {
  return screen.queryAllByRole('button', { name: 'Remove from favourites' }).length;
}

// Writes of the cache are throttled, and a pending one would overwrite the storage of the next test.
afterEach(() => advanceTime(2_000));

describe("a store's heart on Home", () => {
  it("follows a change on the store's page, even after an offline relaunch", async () => {
    mockApi.onGet('/stores/store-1').reply(200, buildStore());
    mockApi.onPut('/stores/store-1/favorite').reply(204);
    const services = await openHome(false);
    await navigateTo('StoreDetail', { storeId: 'store-1' });
    await advanceTime();
    await pressControl('Add to favourites');
    disconnectServer();

    await relaunchApp(services);

    expect(countFilledHearts()).toBe(1);
  });

  it('follows a change on another device', async () => {
    const services = await openHome(false);
    mockHome(true);

    await relaunchApp(services);
    await advanceTime();

    expect(countFilledHearts()).toBe(1);
  });
});
