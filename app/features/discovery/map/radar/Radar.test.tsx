import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { DEVICE_POSITION } from '../../../../../test/fakes/fakeServices';
import { buildNearbyStore, buildStore } from '../../../../../test/fixtures/stores';
import { advanceTime } from '../../../../../test/launch';
import { createPage, createPendingReply, mockApi } from '../../../../../test/mockApi';
import { renderScreen } from '../../../../../test/renderScreen';
import { Radar } from './Radar';

function RadarAtDevice() {
  return <Radar searchQuery={{ ...DEVICE_POSITION, radius: 5 }} />;
}

describe('Radar', () => {
  it('lists a store with its distance and compass direction', async () => {
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));

    await renderScreen(RadarAtDevice);

    expect(screen.getByText('North-east')).toBeOnTheScreen();
    expect(screen.getByText('0.4 km')).toBeOnTheScreen();
  });

  it('labels a promoted store', async () => {
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore({ isPromoted: true })]));

    await renderScreen(RadarAtDevice);

    expect(screen.getByText('Promoted')).toBeOnTheScreen();
  });

  it('opens a store from its row', async () => {
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));
    const { onNavigate } = await renderScreen(RadarAtDevice);

    fireEvent.press(screen.getByText('Jasmine House'));

    expect(onNavigate).toHaveBeenCalledWith('StoreDetail', { storeId: 'store-1' });
  });

  it('previews a store when its blip is pressed', async () => {
    mockApi.onGet('/stores').reply(200, createPage([buildNearbyStore()]));
    mockApi.onGet('/stores/store-1').reply(200, buildStore());
    await renderScreen(RadarAtDevice);

    fireEvent.press(screen.getByLabelText('Jasmine House'));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'View store' })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    mockApi.onGet('/stores').replyOnce(200, createPage([buildNearbyStore()], 'cursor-2'));
    mockApi.onGet('/stores').replyOnce(200, createPage([buildNearbyStore({ id: 'store-2', name: 'Qamar Sweets' })]));
    await renderScreen(RadarAtDevice);

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTime();

    expect(screen.getByText('2 results')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    mockApi.onGet('/stores').reply(createPendingReply);

    await renderScreen(RadarAtDevice);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('suggests a wider radius when there are no stores', async () => {
    mockApi.onGet('/stores').reply(200, createPage([]));

    await renderScreen(RadarAtDevice);
    await advanceTime();

    expect(screen.getByText('Widen the radius.')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    mockApi.onGet('/stores').networkError();

    await renderScreen(RadarAtDevice);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('a crowded Radar', () => {
  const PROMOTED_STORES = Array.from({ length: 6 }, (_, index) =>
    buildNearbyStore({ id: `promoted-${index}`, name: 'Qamar Sweets', isPromoted: true, distanceKm: 0.41 }),
  );
  const NEAREST_STORE = buildNearbyStore({ distanceKm: 0.4 });

  it('draws the nearest store although promoted ones rank before it', async () => {
    mockApi.onGet('/stores').reply(200, createPage([...PROMOTED_STORES, NEAREST_STORE]));

    await renderScreen(RadarAtDevice);

    expect(screen.getByLabelText('Jasmine House')).toBeOnTheScreen();
  });

  it('draws the nearest store when the first page holds only promoted ones', async () => {
    mockApi.onGet('/stores').replyOnce(200, createPage(PROMOTED_STORES, 'cursor-2'));
    mockApi.onGet('/stores').replyOnce(200, createPage([NEAREST_STORE]));

    await renderScreen(RadarAtDevice);
    await advanceTime();

    expect(screen.getByLabelText('Jasmine House')).toBeOnTheScreen();
  });

  it('says how many stores the dial omits', async () => {
    mockApi.onGet('/stores').reply(200, createPage([...PROMOTED_STORES, NEAREST_STORE]));

    await renderScreen(RadarAtDevice);

    const omittedCount = PROMOTED_STORES.length - screen.queryAllByLabelText('Qamar Sweets, promoted').length;
    expect(screen.getByText(`${omittedCount} more in the list below`)).toBeOnTheScreen();
  });
});
