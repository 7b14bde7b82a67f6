import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { lightColors } from '../../../ui/theme';
import { SearchScreen } from './SearchScreen';

const MATCHED_ITEM = {
  id: 'item-1',
  title: 'Falafel plate',
  price: 7.5,
  currency: 'EUR',
  priceKind: 'fixed',
  priceUnit: null,
  matchedWords: ['Falafel'],
  otherMatchCount: 0,
};

function mockResults(stores = [buildNearbyStore({ matchedItem: MATCHED_ITEM })], nextCursor = null) {
  mockApi.onGet('/stores').reply(200, createPage(stores, nextCursor));
}

function listSearchRequests() {
  return mockApi.history.get.filter(request => request.url === '/stores');
}

function typeText(text) {
  fireEvent.changeText(screen.getByPlaceholderText('Store, item, service'), text);
}

async function searchFor(text) {
  typeText(text);
  await advanceTime(300);
  await advanceTime();
}

async function renderResults(options) {
  const result = await renderScreen(SearchScreen, options);
  await searchFor('falafel');
  return result;
}

describe('typing in SearchScreen', () => {
  it('sends one request for a burst of keystrokes', async () => {
    await renderScreen(SearchScreen);

    typeText('fa');
    await advanceTime(200);
    await searchFor('falafel ');

    expect(listSearchRequests().map(request => request.params.q)).toEqual(['falafel']);
  });

  it('cancels the request for the previous text', async () => {
    mockApi.onGet('/stores').reply(createPendingReply);
    await renderResults();

    await searchFor('bread');

    expect(listSearchRequests().map(request => request.signal.aborted)).toEqual([true, false]);
  });

  it('keeps the previous results while the next ones load', async () => {
    mockResults();
    await renderResults();
    mockApi.onGet('/stores').reply(createPendingReply);

    await searchFor('bread');

    expect(screen.getByText('Searching…')).toBeOnTheScreen();
    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('does not render the result rows again on a keystroke', async () => {
    const CachedImage = jest.fn(() => null);
    mockResults();
    await renderResults({ services: { CachedImage } });
    const rowRenderCount = CachedImage.mock.calls.length;

    typeText('falafel p');

    expect(rowRenderCount).toBeGreaterThan(0);
    expect(CachedImage).toHaveBeenCalledTimes(rowRenderCount);
  });
});

describe('results in SearchScreen', () => {
  it.each(['1 result', 'Berlin', 'Promoted first, then nearest'])('has %j in the header', async expectedText => {
    mockResults();

    await renderResults();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('gives the count as a lower bound while pages remain', async () => {
    mockResults([buildNearbyStore(), buildNearbyStore({ id: 'store-2' })], 'cursor-2');

    await renderResults();

    expect(screen.getByText('More than 2 results')).toBeOnTheScreen();
  });

  it('highlights the matched word of an item', async () => {
    mockResults();

    await renderResults();

    expect(screen.getByText('Falafel')).toHaveStyle({ color: lightColors.primary });
  });

  it('opens the matched item from its price', async () => {
    mockResults();
    const { onNavigate } = await renderResults();

    await pressControl('€7.50');

    expect(onNavigate.mock.calls).toEqual([['ItemDetail', { itemId: 'item-1' }]]);
  });

  it('applies the text to the map', async () => {
    await renderResults();

    await pressControl('Map');

    expect(mockApi.history.get.at(-1)).toMatchObject({ url: '/map/markers', params: { q: 'falafel' } });
  });

  it('searches a wider radius from the no-results state', async () => {
    mockResults([]);
    await renderResults();
    await advanceTime();

    await pressControl('Widen to 10 km');

    expect(listSearchRequests().at(-1).params).toMatchObject({ q: 'falafel', radius: 10 });
  });

  it('offers a retry after a failure', async () => {
    mockApi.onGet('/stores').networkError();

    await renderResults();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('suggestions in SearchScreen', () => {
  it('searches the category of a shortcut', async () => {
    await renderScreen(SearchScreen);

    await pressControl('Butchers');

    expect(listSearchRequests().at(-1).params.category).toBe('butcher');
  });

  it('saves a search whose result was opened', async () => {
    mockResults();
    await renderResults();

    await pressControl('Jasmine House');
    await pressControl('Clear text');

    expect(screen.getByRole('button', { name: 'falafel' })).toBeOnTheScreen();
  });

  it('repeats a search from an earlier launch', async () => {
    await AsyncStorage.setItem('state.recentSearches', JSON.stringify(['فلافل']));
    await renderScreen(SearchScreen);

    await pressControl('فلافل');

    expect(listSearchRequests().at(-1).params.q).toBe('فلافل');
  });
});
