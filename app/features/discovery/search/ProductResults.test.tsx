import { fireEvent, screen } from '@testing-library/react-native';

import { buildNearbyItems } from '../../../../test/fixtures/nearbyItems';
import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

const ITEMS = buildNearbyItems(
  { title: 'Freekeh 2 kg', unitPrice: { amount: 3.75, unit: 'kg' } },
  { title: 'Freekeh 500 g', unitPrice: { amount: 5.2, unit: 'kg' } },
);

async function searchFreekeh(itemPage = createPage(ITEMS)) {
  mockApi.onGet('/items').reply(200, itemPage);
  const result = await renderScreen(SearchScreen);
  fireEvent.changeText(screen.getByPlaceholderText('Store, item, service'), 'freekeh');
  await advanceTime(300);
  await advanceTime();
  return result;
}

async function showProducts(itemPage) {
  const result = await searchFreekeh(itemPage);
  await pressControl(/Products/, 'radio');
  return result;
}

async function sortByUnitPrice() {
  await pressControl(/Sort:/);
  await pressControl('Price per kg or litre', 'radio');
}

describe('the Products segment of SearchScreen', () => {
  it('counts the products as a minimum while pages remain', async () => {
    await searchFreekeh(createPage(ITEMS, 'cursor-1'));

    expect(screen.getByRole('radio', { name: /Products.*2\+/ })).toBeOnTheScreen();
  });

  it('requests the chosen sort', async () => {
    await showProducts();

    await sortByUnitPrice();

    const requests = mockApi.history.get.filter(request => request.url === '/items');
    expect(requests.at(-1).params).toMatchObject({ q: 'freekeh', sort: 'unitPrice' });
  });

  it('marks the cheapest product of a price sort', async () => {
    await showProducts();

    await sortByUnitPrice();

    expect(screen.getByRole('button', { name: /Freekeh 2 kg/ })).toHaveTextContent(/Cheapest per kg/);
  });

  it('opens a product', async () => {
    const { onNavigate } = await showProducts();

    await pressControl(/Freekeh 500 g/);

    expect(onNavigate).toHaveBeenCalledWith('ItemDetail', { itemId: 'item-2' });
  });

  it('offers a wider radius when nothing matches', async () => {
    await showProducts(createPage([]));

    expect(screen.getByRole('button', { name: /Widen to/ })).toBeOnTheScreen();
  });

  it('says when the products match only some words', async () => {
    await showProducts(createPage(buildNearbyItems({ hasIgnoredWords: true })));

    expect(screen.getByText(/No product matches every word/)).toBeOnTheScreen();
  });
});

describe("a store's matched item", () => {
  it('says how many more match', async () => {
    const matchedItem = { ...ITEMS[0], matchedWords: [], otherMatchCount: 3 };
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore({ matchedItem })]));

    await searchFreekeh();

    expect(screen.getByText('3 more matches')).toBeOnTheScreen();
  });
});
