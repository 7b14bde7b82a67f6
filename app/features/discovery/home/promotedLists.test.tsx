import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildItem } from '../../../../test/fixtures/items';
import { buildNearbyStore } from '../../../../test/fixtures/stores';
import { advanceTime } from '../../../../test/launch';
import { createPage, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { PromotedItemsScreen } from '../search/PromotedItemsScreen';
import { PromotedStoresScreen } from './PromotedStoresScreen';

describe('PromotedStoresScreen', () => {
  it('lists the promoted stores only', async () => {
    mockApi.onGet('/stores').reply(({ params }) => [200, createPage(params.promoted ? [buildNearbyStore()] : [])]);

    await renderScreen(PromotedStoresScreen);

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('says so when every promotion has ended', async () => {
    mockApi.onGet('/stores').reply(200, createPage([]));

    await renderScreen(PromotedStoresScreen);

    expect(screen.getByText('Nothing is promoted nearby')).toBeOnTheScreen();
  });
});

describe('PromotedItemsScreen', () => {
  it('loads the next page at the end of the list', async () => {
    const item = buildItem({ storeName: 'Jasmine House', distanceKm: 0.4 });
    mockApi.onGet('/promotions/items').replyOnce(200, createPage([item], 'cursor-2'));
    mockApi.onGet('/promotions/items').replyOnce(200, createPage([{ ...item, id: 'item-2', title: 'Baklava' }]));
    await renderScreen(PromotedItemsScreen, { params: { searchQuery: { lat: 52.52, lng: 13.405, radius: 5 } } });

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTime();

    expect(screen.getByText('Baklava')).toBeOnTheScreen();
  });
});
