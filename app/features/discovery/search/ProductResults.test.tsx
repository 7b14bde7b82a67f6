import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildStoreMarker } from '../../../../test/fixtures/mapMarkers';
import { buildNearbyItems } from '../../../../test/fixtures/nearbyItems';
import { buildNearbyStore, buildStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { mockMarkers } from '../../../../test/mapScreen';
import {
  countGetRequests,
  createPage,
  createPendingReply,
  getLastQueryParams,
  mockApi,
} from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

const ITEMS = buildNearbyItems(
  { title: 'Freekeh 2 kg', unitPrice: { amount: 3.75, unit: 'kg' } },
  { title: 'Freekeh 500 g', unitPrice: { amount: 5.2, unit: 'kg' } },
);

const CHEAPEST_FILTER = { name: 'cheapest', text: 'cheapest', isMet: true, remainingText: 'freekeh' };

function createItemPage(interpretation) {
  return { ...createPage(ITEMS), interpretation: { filters: [], ignoredWords: [], ...interpretation } };
}

async function searchFreekeh(itemPage = createItemPage(), text = 'freekeh') {
  mockApi.onGet('/items').reply(200, itemPage);
  const result = await renderScreen(SearchScreen);
  fireEvent.changeText(screen.getByPlaceholderText('Store, item, service'), text);
  await advanceTime(300);
  await advanceTime();
  return result;
}

async function showProducts(itemPage, text) {
  const result = await searchFreekeh(itemPage, text);
  await pressControl(/Products/, 'radio');
  return result;
}

async function sortByUnitPrice() {
  await pressControl(/Sort:/);
  await pressControl('Price per kg or litre', 'radio');
}

describe('the Products segment of SearchScreen', () => {
  it('offers no map in a build without a MapView', async () => {
    await renderScreen(SearchScreen, { services: { MapView: null } });
    fireEvent.changeText(screen.getByPlaceholderText('Store, item, service'), 'freekeh');
    await advanceTime(300);

    await pressControl(/Products/, 'radio');

    expect(screen.getByRole('button', { name: /Sort:/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Map' })).not.toBeOnTheScreen();
  });

  it('counts the products as a minimum while pages remain', async () => {
    await searchFreekeh(createPage(ITEMS, 'cursor-1'));

    expect(screen.getByRole('radio', { name: /Products.*2\+/ })).toBeOnTheScreen();
  });

  it('lists the related products under a heading', async () => {
    mockApi.onGet('/related-items').reply(200, createPage(buildNearbyItems({ title: 'Freekeh soup' })));

    await showProducts();

    expect(screen.getByRole('heading', { name: 'Related products' })).toBeOnTheScreen();
    expect(screen.getByText(/Freekeh soup/)).toBeOnTheScreen();
  });

  it('loads the related products again after a failure', async () => {
    await showProducts();
    mockApi.onGet('/related-items').reply(200, createPage(buildNearbyItems({ title: 'Freekeh soup' })));

    await pressControl('Try again');

    expect(screen.getByText(/Freekeh soup/)).toBeOnTheScreen();
  });

  it('requests no related products while pages remain', async () => {
    await showProducts(createPage(ITEMS, 'cursor-1'));

    expect(countGetRequests('/related-items')).toBe(0);
  });

  it('requests the chosen sort', async () => {
    await showProducts();

    await sortByUnitPrice();

    expect(getLastQueryParams('/items')).toMatchObject({ q: 'freekeh', sort: 'unitPrice' });
  });

  it('marks the cheapest product of a price sort', async () => {
    await showProducts();

    await sortByUnitPrice();

    expect(screen.getByRole('button', { name: /Freekeh 2 kg/ })).toHaveTextContent(/Cheapest per kg/);
  });

  it('marks the previous results as busy while the next ones load', async () => {
    await showProducts();
    mockApi.onGet('/items').reply(createPendingReply);

    await sortByUnitPrice();

    const busyList = screen.root.findByProps({ 'aria-busy': true });
    expect(within(busyList).getByText('Freekeh 2 kg')).toBeOnTheScreen();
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

  it('leads to the matching stores when no product matches', async () => {
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));
    await showProducts(createPage([]));

    await pressControl('Show matching stores');

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('names the words that were ignored', async () => {
    await showProducts(createItemPage({ ignoredWords: ['Syrian'] }), 'Syrian freekeh');

    expect(screen.getByText(/Searched without.*Syrian/)).toBeOnTheScreen();
  });

  it('searches without the words of a removed chip', async () => {
    await showProducts(createItemPage({ filters: [CHEAPEST_FILTER] }), 'cheapest freekeh');

    fireEvent.press(screen.getByText('Cheapest first'));
    await advanceTime();

    expect(getLastQueryParams('/items').q).toBe('freekeh');
  });

  it('drops the words that ask for the cheapest when the user sorts by distance', async () => {
    await showProducts(createItemPage({ filters: [CHEAPEST_FILTER] }), 'cheapest freekeh');

    await pressControl(/Lowest price/);
    await pressControl('Nearest', 'radio');

    expect(getLastQueryParams('/items')).toMatchObject({ q: 'freekeh', sort: 'distance' });
  });

  it('says when the stores are not known to be halal', async () => {
    const filter = { name: 'halal', text: 'halal', isMet: false, remainingText: 'freekeh' };

    await showProducts(createItemPage({ filters: [filter] }), 'halal freekeh');

    expect(screen.getByText('Halal status unknown')).toBeOnTheScreen();
  });

  it('moves the search to the city that the text names', async () => {
    await showProducts(createItemPage(), 'freekeh in Hamburg');

    await pressControl('Search in Hamburg');

    expect(getLastQueryParams('/items')).toMatchObject({ q: 'freekeh', lat: expect.closeTo(53.55, 1) });
  });
});

describe('the map of the products', () => {
  async function showProductMap(itemPage) {
    const result = await showProducts(itemPage);
    await pressControl('Map');
    return result;
  }

  it("has one pin for the listed products' store, and none for a store that only matches the text", async () => {
    mockMarkers([buildStoreMarker({ id: 'store-2', name: 'Freekeh House' })]);

    await showProductMap();

    expect(screen.getByTestId('marker-store')).toHaveAccessibleName('Jasmine House');
  });

  it('includes the stores of later pages', async () => {
    const [laterItem] = buildNearbyItems({
      id: 'item-3',
      store: buildStore({ id: 'store-2', name: 'Cedar', lat: 53 }),
    });
    await showProducts(createPage(ITEMS, 'cursor-1'));
    mockApi.onGet('/items').reply(200, createPage([laterItem]));

    await pressControl('Map');

    expect(await screen.findByRole('button', { name: 'Cedar' })).toBeOnTheScreen();
  });

  it("opens a store's first product from its preview", async () => {
    const { onNavigate } = await showProductMap();
    await pressControl('Jasmine House');

    await pressControl(/Freekeh 2 kg/);

    expect(onNavigate).toHaveBeenCalledWith('ItemDetail', { itemId: 'item-1' });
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
