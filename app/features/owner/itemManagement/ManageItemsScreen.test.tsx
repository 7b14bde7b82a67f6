import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { MANAGER_ACTIONS, OWNER_ACTIONS } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import {
  createPage,
  createPendingReply,
  createProblemReply,
  listRequestBodies,
  mockApi,
} from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { useApiQuery } from '../../../services/api/queries';
import * as rowModule from '../../marketplace/items/CatalogueRow';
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

async function changePrice(price) {
  await pressControl(/Change the price/);
  await fillFields({ Price: price });
  await pressControl('Save price');
}

describe('ManageItemsScreen', () => {
  it('shows a skeleton while it loads', async () => {
    mockApi.onGet(ITEMS_URL).reply(createPendingReply);

    await renderScreen(ManageItemsScreen, OPTIONS);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it("opens Promote from an item's menu", async () => {
    const { onNavigate } = await renderItems([buildItem({ allowedActions: OWNER_ACTIONS })]);

    await pressControl('More actions');
    await pressControl('Promote this item');

    expect(onNavigate).toHaveBeenCalledWith('Promote', { storeId: 'store-1', itemId: 'item-1' });
  });

  it("omits Promote from a manager's menu", async () => {
    await renderItems([buildItem({ allowedActions: MANAGER_ACTIONS })]);

    await pressControl('More actions');

    expect(screen.queryByRole('button', { name: /Promote/ })).toBeNull();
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

  it('shows a changed price without loading the list again', async () => {
    mockApi.onPatch('/items/item-1').reply(200, buildItem({ price: 8.25 }));
    await renderItems([buildItem()]);

    await changePrice('8,25');

    expect(screen.getByText('€8.25')).toBeOnTheScreen();
  });

  it('saves a price while a single page of the items is cached, as it is after My Stores', async () => {
    function ScreenWithSinglePage(props) {
      useApiQuery('/stores/{id}/items', { path: { id: 'store-1' }, query: { limit: 1 } });
      return <ManageItemsScreen {...props} />;
    }
    mockApi.onGet(ITEMS_URL).reply(200, createPage([buildItem()]));
    mockApi.onPatch('/items/item-1').reply(200, buildItem({ price: 8.25 }));
    await renderScreen(ScreenWithSinglePage, OPTIONS);

    await changePrice('8,25');

    expect(screen.queryByRole('button', { name: 'Save price' })).toBeNull();
  });

  it('renders only the row whose price changed', async () => {
    const rowSpy = jest.spyOn(rowModule, 'CatalogueRow');
    mockApi.onPatch('/items/item-1').reply(200, buildItem({ price: 8.25 }));
    await renderItems([buildItem(), buildItem({ id: 'item-2', price: 3 })]);
    await pressControl(/Change the price, now €7.50/);
    await fillFields({ Price: '8,25' });
    rowSpy.mockClear();

    await pressControl('Save price');

    expect(rowSpy.mock.calls.map(([{ item }]) => item.id)).toEqual(['item-1']);
  });

  it('gives an item on request a fixed price', async () => {
    mockApi.onPatch('/items/item-1').reply(200, buildItem());
    await renderItems([buildItem({ priceKind: 'on_request', price: 0 })]);

    await changePrice('7,50');

    expect(listRequestBodies('patch', '/items/item-1')).toEqual([
      { price: '7,50', currency: 'EUR', priceKind: 'fixed' },
    ]);
  });

  it('explains a refused price in its sheet', async () => {
    mockApi
      .onPatch('/items/item-1')
      .reply(...createProblemReply(422, 'validation_failed', [{ path: 'price', code: 'amount_ambiguous' }]));
    await renderItems([buildItem()]);

    await changePrice('1.250');

    expect(screen.getByText(/could mean thousands or decimals/)).toBeOnTheScreen();
  });

  it('marks an item unavailable from its row', async () => {
    mockApi.onPatch('/items/item-1', { isAvailable: false }).reply(200, buildItem({ isAvailable: false }));
    await renderItems([buildItem()]);

    await pressControl('Available now', 'switch');

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  });

  it('restores the availability switch when the save fails', async () => {
    mockApi.onPatch('/items/item-1').networkError();
    await renderItems([buildItem()]);

    await pressControl('Available now', 'switch');

    expect(screen.getByRole('switch')).toBeChecked();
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
