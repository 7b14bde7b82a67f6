import { StoreDetailScreen } from '../app/features/marketplace/storeDetail/StoreDetailScreen';
import { mockRatings } from './fixtures/ratings';
import { buildStore } from './fixtures/stores';
import { createPage, mockApi } from './mockApi';
import { renderScreen } from './renderScreen';

export function mockStore({ items = [], offers = [], ratings = [], ...storeFields } = {}) {
  mockApi.onGet('/stores/store-1').reply(200, buildStore(storeFields));
  mockApi.onGet('/stores/store-1/items').reply(200, createPage(items));
  mockApi.onGet('/stores/store-1/offers').reply(200, createPage(offers));
  mockRatings(ratings);
}

export function renderStore({ tab, ...options } = {}) {
  return renderScreen(StoreDetailScreen, { params: { storeId: 'store-1', tab }, ...options });
}
