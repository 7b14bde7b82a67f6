import { screen } from '@testing-library/react-native';

import { buildStore, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { CopyItemsScreen } from './CopyItemsScreen';

const COPY_URL = '/stores/store-1/items/copy';
const SOURCE = buildStore({ allowedActions: OWNER_ACTIONS });
const BRANCH = { ...SOURCE, id: 'store-2', address: 'Turmstraße 5' };

function renderCopyScreen(stores) {
  mockApi.onGet('/me/stores').reply(200, createPage(stores));
  return renderScreen(CopyItemsScreen, { params: { storeId: 'store-1' }, user: buildUser({ id: 'owner-1' }) });
}

async function copyToBranch() {
  await renderCopyScreen([SOURCE, BRANCH]);
  await pressControl(/Turmstraße/, 'radio');
  await pressControl('Copy items');
}

describe('CopyItemsScreen', () => {
  it('copies to the branch that is chosen by its address', async () => {
    mockApi.onPost(COPY_URL).reply(200, { copiedCount: 3, existingCount: 0 });

    await copyToBranch();

    expect(listRequestBodies('post', COPY_URL)).toEqual([{ targetStoreId: 'store-2' }]);
  });

  it('explains that the branch is full', async () => {
    mockApi.onPost(COPY_URL).reply(...createProblemReply(409, 'item_limit_reached'));

    await copyToBranch();

    expect(screen.getByText(/at most 10,000 items/)).toBeOnTheScreen();
  });

  it('offers to add a branch to the owner of one store', async () => {
    await renderCopyScreen([SOURCE]);

    expect(screen.getByRole('button', { name: 'Add a branch' })).toBeOnTheScreen();
  });
});
