import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, listIdempotencyKeys, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ItemFormScreen } from './ItemFormScreen';

const ITEMS_URL = '/stores/store-1/items';

function renderItemForm({ store = buildStore(), itemId } = {}) {
  mockApi.onGet('/stores/store-1').reply(200, store);
  return renderScreen(ItemFormScreen, { params: { storeId: 'store-1', itemId }, user: buildUser({ id: 'owner-1' }) });
}

async function saveItem(price) {
  await fillFields({ 'Item name': 'Mint tea', Price: price });
  await pressControl('Save item');
}

describe('ItemFormScreen', () => {
  it('sends the price as typed', async () => {
    mockApi.onPost(ITEMS_URL).reply(201, buildItem());
    await renderItemForm();

    await saveItem('٣٫٥٠');

    expect(listRequestBodies('post', ITEMS_URL)).toMatchObject([{ title: 'Mint tea', price: '٣٫٥٠' }]);
  });

  it.each([
    ['DE', 'EUR'],
    ['SE', 'SEK'],
    ['KW', 'KWD'],
    [null, 'EUR'],
  ])('gives a store in %s the currency %s', async (countryCode, currency) => {
    await renderItemForm({ store: buildStore({ countryCode }) });

    expect(screen.getByText(currency)).toBeOnTheScreen();
  });

  it('sends a chosen currency', async () => {
    mockApi.onPost(ITEMS_URL).reply(201, buildItem());
    await renderItemForm();
    await pressControl('Currency');
    await pressControl(/Swiss Franc/, 'radio');

    await saveItem('4');

    expect(listRequestBodies('post', ITEMS_URL)).toMatchObject([{ currency: 'CHF' }]);
  });

  it('explains an ambiguous price and keeps it', async () => {
    mockApi
      .onPost(ITEMS_URL)
      .reply(...createProblemReply(422, 'validation_failed', [{ path: 'price', code: 'amount_ambiguous' }]));
    await renderItemForm();

    await saveItem('1.250');

    expect(screen.getByText(/could mean thousands or decimals/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.250');
  });

  it('sends only the edited fields, and a price with its currency and kind', async () => {
    const item = buildItem();
    mockApi.onGet('/items/item-1').reply(200, item);
    mockApi.onPatch('/items/item-1').reply(200, item);
    await renderItemForm({ itemId: 'item-1' });

    await saveItem('8');

    expect(listRequestBodies('patch', '/items/item-1')).toEqual([
      { title: 'Mint tea', price: '8', currency: item.currency, priceKind: 'fixed' },
    ]);
  });

  it('saves an item on request without a price', async () => {
    mockApi.onPost(ITEMS_URL).reply(201, buildItem());
    await renderItemForm();
    await saveItem('');

    await pressControl('On request', 'radio');
    await pressControl('Save item');

    expect(listRequestBodies('post', ITEMS_URL)).toMatchObject([{ priceKind: 'on_request' }]);
  });

  it("sends a section that is chosen among the store's", async () => {
    mockApi
      .onGet('/stores/store-1/item-sections')
      .reply(200, { itemCount: 1, sections: [{ name: 'Drinks', itemCount: 1 }] });
    mockApi.onPost(ITEMS_URL).reply(201, buildItem());
    await renderItemForm();
    await screen.findByText('Drinks');

    await pressControl('Drinks');
    await saveItem('2');

    expect(listRequestBodies('post', ITEMS_URL)).toMatchObject([{ section: 'Drinks' }]);
  });

  it('starts another item in the same section', async () => {
    mockApi.onPost(ITEMS_URL).reply(201, buildItem());
    await renderItemForm();
    await fillFields({ 'Item name': 'Coffee', Price: '3', Section: 'Drinks' });

    await pressControl('Save and add another');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Section')).toHaveDisplayValue('Drinks');
  });

  it('gives another item its own idempotency key', async () => {
    mockApi.onPost(ITEMS_URL).reply(201, buildItem());
    await renderItemForm();
    await fillFields({ 'Item name': 'Coffee', Price: '3' });
    await pressControl('Save and add another');

    await saveItem('2');

    expect(new Set(listIdempotencyKeys()).size).toBe(2);
  });

  it('says that a deleted item is gone', async () => {
    mockApi.onGet('/items/item-1').reply(...createProblemReply(404, 'not_found'));

    await renderItemForm({ itemId: 'item-1' });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});
