import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildOffer } from '../../../../test/fixtures/offers';
import { buildStore } from '../../../../test/fixtures/stores';
import { fillFields, pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, getLastQueryParams, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import * as chipModule from '../../../ui/Chip';
import * as rowModule from '../items/CatalogueRow';
import { ItemsSection } from './ItemsSection';

const ITEMS_URL = '/stores/store-1/items';

function renderItems(items = [buildItem()]) {
  mockApi.onGet(ITEMS_URL).reply(({ params }) => [200, createPage(params?.q ? [] : items)]);
  mockApi
    .onGet('/stores/store-1/item-sections')
    .reply(200, { itemCount: 40, sections: [{ name: 'Pantry', itemCount: 12 }] });
  return renderScreen(() => <ItemsSection store={buildStore()} />);
}

async function searchItems(text) {
  await fillFields({ 'Search 40 items': text });
  await advanceTime(300);
  await advanceTime();
}

describe('ItemsSection', () => {
  it('requests a selected section', async () => {
    await renderItems();

    await pressControl('Pantry');

    expect(getLastQueryParams(ITEMS_URL)).toEqual({ section: 'Pantry', cursor: null });
  });

  it('searches every section, although one was selected', async () => {
    await renderItems();
    await pressControl('Pantry');

    await searchItems('labneh ');

    expect(getLastQueryParams(ITEMS_URL)).toEqual({ q: 'labneh', cursor: null });
  });

  it('requests a selected order', async () => {
    await renderItems();

    await pressControl('Sort items');
    await pressControl(/per kg or litre/, 'radio');

    expect(getLastQueryParams(ITEMS_URL)).toEqual({ sort: 'unitPrice', cursor: null });
  });

  it('returns to all items from a search without a match', async () => {
    await renderItems();
    await searchItems('shampoo');

    await pressControl('Show all items');

    expect(screen.getByText('Falafel plate')).toBeOnTheScreen();
  });

  it.each([
    ['row', rowModule, 'CatalogueRow'],
    ['section chip', chipModule, 'Chip'],
  ])('renders no %s on a keystroke', async (_description, componentModule, componentName) => {
    const componentSpy = jest.spyOn(componentModule, componentName);
    await renderItems();
    const renderCount = componentSpy.mock.calls.length;

    await fillFields({ 'Search 40 items': 'f' });

    expect(renderCount).toBeGreaterThan(0);
    expect(componentSpy).toHaveBeenCalledTimes(renderCount);
  });

  it.each([
    [{ unitPrice: { amount: 4.99, unit: 'kg' } }, '€4.99 / kg'],
    [{ isAvailable: false }, 'Unavailable'],
  ])('shows %j as %s', async (fields, expectedText) => {
    await renderItems([buildItem(fields)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the price of an item's offer", async () => {
    const offer = buildOffer({ itemId: 'item-1', item: buildItem({ discountedPrice: 6 }) });
    mockApi.onGet('/stores/store-1/offers').reply(200, createPage([offer]));

    await renderItems();

    expect(screen.getByText('€6.00')).toBeOnTheScreen();
  });
});
