import { fireEvent, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { addDays } from 'date-fns/addDays';

import { buildStoreMarker } from '../../../../test/fixtures/mapMarkers';
import { buildNearbyStore, buildStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { mockMarkers, renderMapScreen } from '../../../../test/mapScreen';
import { createPage, getLastQueryParams, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

function renderResults() {
  mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));
  return renderScreen(SearchScreen, { params: { startsWith: 'results' } });
}

/** Returns the chosen timestamp. */
async function chooseTomorrowAt0330() {
  await pressControl('Open at another time');
  await pressControl('Tomorrow');
  await pressControl('03:30');
  return new Date(addDays(new Date(), 1).setHours(3, 30, 0, 0)).toISOString();
}

describe('the filters of Search', () => {
  it('ask for halal stores that are open at a chosen time', async () => {
    await renderResults();

    await pressControl(/^Halal$/);
    const openAt = await chooseTomorrowAt0330();

    expect(getLastQueryParams('/stores')).toMatchObject({ halal: true, openAt });
  });

  it('replace "Open now" with a chosen time', async () => {
    await renderResults();
    await pressControl('Open now');

    await chooseTomorrowAt0330();

    expect(getLastQueryParams('/stores').openNow).toBeUndefined();
  });

  it('remove a chosen time when its chip is pressed', async () => {
    await renderResults();
    await chooseTomorrowAt0330();

    await pressControl('Open Saturday 03:30');

    expect(screen.getByRole('button', { name: 'Open now' })).not.toBeSelected();
  });

  it('repeat the attribute parameter', async () => {
    await renderResults();

    await pressControl('Delivery');
    await pressControl('Prayer space');

    const request = mockApi.history.get.findLast(({ url }) => url === '/stores');
    expect(axios.getUri(request)).toContain('attribute=delivery&attribute=prayer_space');
  });

  it('show an active filter outside the scrolling row', async () => {
    await renderResults();

    await pressControl('Card payment');

    expect(within(screen.getByTestId('active-filters')).getByText('Card payment')).toBeOnTheScreen();
  });
});

describe('the filters of the Map', () => {
  it('apply halal, an attribute and a chosen time to the markers', async () => {
    await renderMapScreen();
    await pressControl('Filters');

    await pressControl('Halal');
    const openAt = await chooseTomorrowAt0330();
    await pressControl('Delivery');

    expect(getLastQueryParams('/map/markers')).toMatchObject({ halal: true, attribute: ['delivery'], openAt });
  });

  it("put a chosen time in place of the current status in a pin's preview", async () => {
    mockMarkers([buildStoreMarker()]);
    mockApi.onGet('/stores/store-1').reply(200, buildStore());
    await renderMapScreen();
    await pressControl('Filters');
    await chooseTomorrowAt0330();
    await pressControl('Show results');

    await pressControl('Jasmine House');

    expect(screen.getByRole('button', { name: /0\.4 km/ })).toHaveTextContent(/Open Saturday 03:30/);
  });
});

describe('the header of the results', () => {
  it('opens nothing from the line that states the order', async () => {
    const { onNavigate } = await renderResults();

    fireEvent.press(screen.getByText('Promoted first, then nearest'));

    expect(onNavigate).not.toHaveBeenCalled();
  });

  it('opens the city picker from the origin', async () => {
    const { onNavigate } = await renderResults();

    await pressControl('Berlin');

    expect(onNavigate).toHaveBeenCalledWith('CityPicker', { purpose: 'browse' });
  });
});
