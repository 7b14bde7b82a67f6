import { screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../../test/fakes/fakeServices';
import { buildHomePage } from '../../../../test/fixtures/home';
import { buildItem } from '../../../../test/fixtures/items';
import { buildStoreMarker } from '../../../../test/fixtures/mapMarkers';
import { buildClaim, buildOffer } from '../../../../test/fixtures/offers';
import { buildNearbyStore, buildStore } from '../../../../test/fixtures/stores';
import { buildUser } from '../../../../test/fixtures/users';
import { advanceTime } from '../../../../test/launch';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ClaimScreen } from '../../marketplace/claims/ClaimScreen';
import { MyClaimsScreen } from '../../marketplace/claims/MyClaimsScreen';
import { ItemDetailScreen } from '../../marketplace/itemDetail/ItemDetailScreen';
import { OfferDetailScreen } from '../../marketplace/offers/OfferDetailScreen';
import { OffersScreen } from '../../marketplace/offers/OffersScreen';
import { StoreDetailScreen } from '../../marketplace/storeDetail/StoreDetailScreen';
import { FavoritesScreen } from '../../marketplace/stores/FavoritesScreen';
import { MapScreen } from '../map/MapScreen';
import { Radar } from '../map/radar/Radar';
import { ProductResults } from '../search/ProductResults';
import { PromotedItemsScreen } from '../search/PromotedItemsScreen';
import { SearchScreen } from '../search/SearchScreen';
import { HomeScreen } from './HomeScreen';

const CREDIT_PATTERN = /OpenStreetMap contributors/;

function RadarAtDevice() {
  return <Radar searchQuery={{ ...DEVICE_POSITION, radius: 5 }} />;
}

function FalafelResults() {
  return <ProductResults searchText="falafel" sort="distance" onSortChange={() => {}} />;
}

function mockStoreContent(source) {
  const store = buildStore({ source });
  const offer = buildOffer({ store, distanceKm: 1 });
  const item = buildItem({ store, storeSource: source, distanceKm: 1 });
  const claim = buildClaim({ offer });
  mockApi.onGet('/home').reply(200, buildHomePage([], { offers: [offer] }));
  mockApi.onGet('/offers').reply(200, createPage([offer]));
  mockApi.onGet('/offers/offer-1').reply(200, offer);
  mockApi.onGet('/items').reply(200, createPage([item]));
  mockApi.onGet('/items/item-1').reply(200, item);
  mockApi.onGet('/promotions/items').reply(200, createPage([item]));
  mockApi.onGet('/me/claims').reply(200, createPage([claim]));
  mockApi.onGet('/me/claims/claim-1').reply(200, claim);
}

function mockStores(source) {
  const page = createPage([buildNearbyStore({ source })]);
  mockApi.onGet('/home').reply(200, page);
  mockApi.onGet('/stores').reply(200, page);
  mockApi.onGet('/me/favorites').reply(200, page);
  mockApi.onGet('/stores/store-1').reply(200, buildStore({ source }));
  mockApi
    .onGet('/map/markers')
    .reply(200, { data: [buildStoreMarker()], hasOpenStreetMapData: source === 'openstreetmap' });
}

async function renderWithSource({ component, params, mockResponses = mockStores }, source) {
  mockResponses(source);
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
  ...[
    { name: 'Offers', component: OffersScreen },
    { name: 'the nearby offers', component: HomeScreen },
    { name: "an offer's page", component: OfferDetailScreen, params: { offerId: 'offer-1' } },
    { name: 'the product results', component: FalafelResults },
    { name: 'the promoted items', component: PromotedItemsScreen, params: { searchQuery: DEVICE_POSITION } },
    { name: "an item's page", component: ItemDetailScreen, params: { itemId: 'item-1' } },
    { name: 'My claims', component: MyClaimsScreen },
    { name: "a claim's page", component: ClaimScreen, params: { claimId: 'claim-1' } },
  ].map(screenCase => ({ ...screenCase, mockResponses: mockStoreContent })),
])('the OpenStreetMap credit on $name', screenCase => {
  it('is shown with a listing from OpenStreetMap', async () => {
    await renderWithSource(screenCase, 'openstreetmap');

    expect(screen.queryAllByText(CREDIT_PATTERN)).not.toHaveLength(0);
  });

  it('is absent without one', async () => {
    await renderWithSource(screenCase, 'operator');

    expect(screen.queryAllByText(CREDIT_PATTERN)).toHaveLength(0);
  });
});
