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

    expect(screen.getByRole('button', { name: /North-east/ })).toHaveTextContent(/Jasmine House.*0\.4 km/);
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

    expect(screen.getByText('Widen the radius.')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    mockApi.onGet('/stores').networkError();

    await renderScreen(RadarAtDevice);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
