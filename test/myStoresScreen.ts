import { MyStoresScreen } from '../app/features/owner/myStores/MyStoresScreen';
import { buildUser } from './fixtures/users';
import { createPage, mockApi } from './mockApi';
import { renderScreen } from './renderScreen';

export function mockOwnStores(stores) {
  mockApi.onGet('/me/stores').reply(200, createPage(stores));
}

export function renderMyStores(stores, user = buildUser()) {
  mockOwnStores(stores);
  return renderScreen(MyStoresScreen, { user });
}
