import { screen } from '@testing-library/react-native';

import { buildStoreMarker } from '../../../../test/fixtures/mapMarkers';
import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { mockMarkers, renderMapScreen } from '../../../../test/mapScreen';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SearchScreen } from './SearchScreen';

const PLUMBER = buildNearbyStore({ id: 'store-2', name: 'Abu Ali Plumbing', serviceRadiusKm: 20, distanceKm: 12.3 });

describe('a store that serves the origin from outside the radius', () => {
  async function renderResults(resultPage) {
    mockApi.onGet('/stores').reply(200, resultPage);
    mockApi.onGet('/service-area-stores').reply(200, createPage([PLUMBER]));
    await renderScreen(SearchScreen, { params: { startsWith: 'results' } });
    await advanceTime();
  }

  it('follows the results under a heading', async () => {
    await renderResults(createPage([buildNearbyStore()]));

    expect(screen.root).toHaveTextContent(/Jasmine House.*Serving your area.*Abu Ali Plumbing/);
  });

  it('waits for the last page of the results', async () => {
    await renderResults(createPage([buildNearbyStore()], 'cursor-2'));

    expect(screen.queryByText('Serving your area')).not.toBeOnTheScreen();
  });

  it('is not contradicted by the count of the results', async () => {
    await renderResults(createPage([]));

    expect(screen.getByText('None within 5 km')).toBeOnTheScreen();
  });

  it('replaces the empty state', async () => {
    await renderResults(createPage([]));

    expect(screen.getByText('Abu Ali Plumbing')).toBeOnTheScreen();
    expect(screen.queryByText('No stores nearby')).not.toBeOnTheScreen();
  });
});

describe('a service-area store inside the radius', () => {
  beforeEach(() => {
    mockMarkers([buildStoreMarker({ serviceRadiusKm: 15 })]);
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore({ serviceRadiusKm: 15 })]));
  });

  it('has an area marker instead of a pin', async () => {
    await renderMapScreen();

    expect(screen.getByTestId('marker-serviceArea')).toBeOnTheScreen();
  });

  it('has a preview without directions', async () => {
    await renderMapScreen();

    await pressControl('Jasmine House');

    expect(screen.getByRole('button', { name: 'View store' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Directions' })).not.toBeOnTheScreen();
  });

  it('has no compass direction on the Radar', async () => {
    await renderMapScreen();

    await pressControl('Radar');

    expect(screen.getByText('~1 km')).toBeOnTheScreen();
    expect(screen.queryByText('North-east')).not.toBeOnTheScreen();
  });
});
