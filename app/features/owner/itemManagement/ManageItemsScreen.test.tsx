import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ManageItemsScreen } from './ManageItemsScreen';

const ITEMS_URL = '/stores/store-1/items';
const OPTIONS = { params: { storeId: 'store-1' }, user: buildUser({ id: 'owner-1' }) };

function renderItems(items) {
  mockApi.onGet(ITEMS_URL).reply(200, createPage(items));
  return renderScreen(ManageItemsScreen, OPTIONS);
}

async function openDeleteConfirmation() {
  await pressControl('More actions');
  await pressControl('Delete');
}

describe('ManageItemsScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet(ITEMS_URL).reply(createPendingReply);

    await renderScreen(ManageItemsScreen, OPTIONS);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it("opens Promote from an item's menu", async () => {
    const { onNavigate } = await renderItems([buildItem()]);

    await pressControl('More actions');
    await pressControl('Promote this item');

    expect(onNavigate).toHaveBeenCalledWith('Promote', { storeId: 'store-1', itemId: 'item-1' });
  });

  it('loads on a retry after an error', async () => {
    mockApi.onGet(ITEMS_URL).networkErrorOnce();
    await renderItems([buildItem()]);

    await pressControl('Try again');

    expect(screen.getByText('Falafel plate')).toBeOnTheScreen();
  });

  it('opens the form of a pressed item', async () => {
    const { onNavigate } = await renderItems([buildItem()]);

    await pressControl(/Falafel plate/);

    expect(onNavigate).toHaveBeenCalledWith('ItemForm', { storeId: 'store-1', itemId: 'item-1' });
  });

  it('warns about open claims before a deletion', async () => {
    mockApi.onGet('/stores/store-1/claims/open-count').reply(200, { openClaimCount: 2 });
    await renderItems([buildItem()]);

    await openDeleteConfirmation();

    expect(screen.getByText(/Customers still hold 2 vouchers/)).toBeOnTheScreen();
  });

  it('warns about remaining promotion days before a deletion', async () => {
    await renderItems([buildItem({ promotedUntil: '2027-02-14T18:00:00Z' })]);

    await openDeleteConfirmation();

    expect(screen.getByText(/The remaining 3 days of its promotion will be lost/)).toBeOnTheScreen();
  });

  it('shows the empty state after the last item is deleted', async () => {
    mockApi.onDelete('/items/item-1').reply(204);
    await renderItems([buildItem()]);
    await openDeleteConfirmation();
    mockApi.onGet(ITEMS_URL).reply(200, createPage([]));

    await pressControl('Delete');

    expect(screen.getByText('No items yet')).toBeOnTheScreen();
  });
});
