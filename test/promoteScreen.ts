import { PromoteScreen } from '../app/features/owner/promotions/PromoteScreen';
import { buildQuote } from './fixtures/promotions';
import { buildUser } from './fixtures/users';
import { createPage, mockApi } from './mockApi';
import { renderScreen } from './renderScreen';

export const QUOTE_URL = '/promotions/quote';
export const CONFIRM_LABEL = 'Promote now for 50 coins';

export function mockQuote(overrides) {
  mockApi.onGet(QUOTE_URL).reply(200, buildQuote(overrides));
}

export function mockItems(items) {
  mockApi.onGet('/stores/store-1/items').reply(200, createPage(items));
}

export function renderPromote(params, user = buildUser()) {
  return renderScreen(PromoteScreen, { params: { storeId: 'store-1', ...params }, user });
}
