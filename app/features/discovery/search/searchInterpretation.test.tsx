import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, getLastQueryParams, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

const HALAL_FILTER = { name: 'halal', text: 'halal', isMet: true, remainingText: 'falafel' };

function createStorePage(interpretation, stores = [buildNearbyStore()]) {
  return { ...createPage(stores), interpretation: { filters: [], ignoredWords: [], ...interpretation } };
}

async function renderResults(text) {
  await renderScreen(SearchScreen);
  fireEvent.changeText(screen.getByPlaceholderText('Store, item, service'), text);
  await advanceTime(300);
  await advanceTime();
  await advanceTime();
}

describe('the words of a search', () => {
  it('lose those of a filter whose chip is removed', async () => {
    const filter = { name: 'all_hours', text: '24h', isMet: true, remainingText: 'falafel' };
    mockApi.onGet('/stores').reply(200, createStorePage({ filters: [filter] }));
    await renderResults('falafel 24h');

    fireEvent.press(within(screen.getByTestId('text-filters')).getByText('Open 24 hours'));
    await advanceTime();

    expect(getLastQueryParams('/stores').q).toBe('falafel');
  });

  it('replace the toggle of a filter that they set', async () => {
    mockApi.onGet('/stores').reply(200, createStorePage({ filters: [HALAL_FILTER] }));

    await renderResults('falafel halal');

    expect(screen.getAllByText('Halal')).toEqual([within(screen.getByTestId('text-filters')).getByText('Halal')]);
  });

  it('announce no price order for stores without a matched item', async () => {
    const filter = { name: 'cheapest', text: 'cheapest', isMet: true, remainingText: 'barber' };
    mockApi.onGet('/stores').reply(200, createStorePage({ filters: [filter] }));

    await renderResults('cheapest barber');

    expect(screen.getByText('Promoted first, then nearest')).toBeOnTheScreen();
  });

  it('are named when they were ignored', async () => {
    mockApi.onGet('/stores').reply(200, createStorePage({ ignoredWords: ['Syrian'] }));

    await renderResults('Syrian bakery');

    expect(screen.getByText(/Searched without.*Syrian/)).toBeOnTheScreen();
  });

  it('move the search to the city that they name', async () => {
    mockApi.onGet('/stores').reply(200, createStorePage());
    await renderResults('barber in Hamburg');

    await pressControl('Search in Hamburg');

    expect(getLastQueryParams('/stores')).toMatchObject({ q: 'barber', lat: expect.closeTo(53.55, 1) });
  });

  it('get no spelling hint when they name another city', async () => {
    mockApi.onGet('/stores').reply(200, createStorePage({}, []));

    await renderResults('barber in Hamburg');

    expect(screen.getByText(/look in Hamburg/)).toBeOnTheScreen();
    expect(screen.queryByText(/Check the spelling/)).toBeNull();
  });

  it('find a landmark instead of the spelling hint', async () => {
    const landmark = {
      id: 'landmark-1',
      name: 'برج إيفل',
      thumbnailUrl: null,
      isGuideArabic: true,
      lat: 48.86,
      lng: 2.29,
      country: 'FR',
      distanceKm: 878,
    };
    mockApi.onGet('/stores').reply(200, createStorePage({}, []));
    mockApi.onGet('/landmarks').reply(200, createPage([landmark]));

    await renderResults('Eiffel');

    expect(screen.getByText('برج إيفل')).toBeOnTheScreen();
    expect(screen.queryByText(/Check the spelling/)).toBeNull();
  });
});

describe('stores of unknown halal status', () => {
  it('have their own heading when no store is halal', async () => {
    mockApi.onGet('/stores').reply(200, createStorePage({ filters: [{ ...HALAL_FILTER, isMet: false }] }));

    await renderResults('falafel halal');

    expect(screen.getByText('Halal status unknown')).toBeOnTheScreen();
  });

  it('have a notice on the map when no store is halal', async () => {
    mockApi.onGet('/stores').reply(200, createStorePage({ filters: [{ ...HALAL_FILTER, isMet: false }] }));
    await renderResults('falafel halal');

    await pressControl('Map');

    expect(screen.queryByText('Halal status unknown')).toBeNull();
    expect(screen.getByText(/have not said whether they are halal/)).toBeOnTheScreen();
  });

  it('follow the halal ones', async () => {
    const unknownStores = [buildNearbyStore({ id: 'store-2', name: 'Cedar Grill' })];
    mockApi
      .onGet('/stores')
      .reply(({ params }) => [200, createStorePage({ filters: [HALAL_FILTER] }, params.halalUnknown && unknownStores)]);

    await renderResults('falafel halal');

    expect(screen.getByText('Cedar Grill')).toBeOnTheScreen();
  });
});
