import { screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { buildStoreMarker } from '../../../../test/fixtures/mapMarkers';
import { buildNearbyStore, buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { advanceTime } from '../../../../test/launch';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { StoreDetailScreen } from '../../marketplace/storeDetail/StoreDetailScreen';
import { FavoritesScreen } from '../../marketplace/stores/FavoritesScreen';
import { MapScreen } from '../map/MapScreen';
import { Radar } from '../map/radar/Radar';
import { SearchScreen } from '../search/SearchScreen';
import { HomeScreen } from './HomeScreen';

const CREDIT_PATTERN = /OpenStreetMap contributors/;

function RadarAtDevice() {
  return <Radar searchQuery={{ ...DEVICE_POSITION, radius: 5 }} />;
}

async function renderWithSource(component, params, source) {
  const page = createPage([buildNearbyStore({ source })]);
  mockApi.onGet('/stores').reply(200, page);
  mockApi.onGet('/me/favorites').reply(200, page);
  mockApi.onGet('/stores/store-1').reply(200, buildStore({ source }));
  mockApi
    .onGet('/map/markers')
    .reply(200, { data: [buildStoreMarker()], hasOpenStreetMapData: source === 'openstreetmap' });
  await renderScreen(component, { user: buildUser(), params });
  await advanceTime();
}

describe.each([
  { name: 'Home', component: HomeScreen },
  { name: 'Search', component: SearchScreen, params: { startsWith: 'results' } },
  { name: 'the Map', component: MapScreen },
  { name: 'the Radar', component: RadarAtDevice },
  { name: 'Favourites', component: FavoritesScreen },
  { name: "a store's page", component: StoreDetailScreen, params: { storeId: 'store-1' } },
])('the OpenStreetMap credit on $name', ({ component, params }) => {
  it('is shown with a listing from OpenStreetMap', async () => {
    await renderWithSource(component, params, 'openstreetmap');

    expect(screen.queryAllByText(CREDIT_PATTERN)).not.toHaveLength(0);
  });

  it('is absent without one', async () => {
    await renderWithSource(component, params, 'operator');

    expect(screen.queryAllByText(CREDIT_PATTERN)).toHaveLength(0);
  });
});
