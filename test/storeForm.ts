import { StoreFormScreen } from '../app/features/owner/storeForm/StoreFormScreen';
import { buildStore, OWNER_ACTIONS } from './fixtures/stores';
import { buildUser } from './fixtures/users';
import { pressControl } from './interactions';
import { listRequestBodies, mockApi } from './mockApi';
import { renderScreen } from './renderScreen';

const STORE_PATH = '/stores/store-1';

/** Opens the form of a published store that has `storeFields`. `options` are those of renderScreen. */
export function renderStoreForm(storeFields, options) {
  const store = buildStore({ allowedActions: OWNER_ACTIONS, ...storeFields });
  mockApi.onGet(STORE_PATH).reply(200, store);
  mockApi.onPatch(STORE_PATH).reply(200, store);
  return renderScreen(StoreFormScreen, { user: buildUser(), params: { storeId: store.id }, ...options });
}

/** Returns the request body, or `undefined` if the form sent none. */
export async function saveStoreForm() {
  await pressControl('Save changes');
  return listRequestBodies('patch', STORE_PATH).at(-1);
}
