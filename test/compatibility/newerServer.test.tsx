import { screen } from '@testing-library/react-native';

import { InboxScreen } from '../../app/features/common/notifications/InboxScreen';
import { HomeScreen } from '../../app/features/discovery/home/HomeScreen';
import { Radar } from '../../app/features/discovery/map/radar/Radar';
import { StoreDetailScreen } from '../../app/features/marketplace/storeDetail/StoreDetailScreen';
import { DEVICE_POSITION } from '../fakes/fakeServices';
import { buildNotification } from '../fixtures/notifications';
import { buildNearbyStore, buildStore } from '../fixtures/stores';
import { buildUser } from '../fixtures/users';
import { pressControl } from '../interactions';
import { advanceTime } from '../launch';
import { createPage, mockApi } from '../mockApi';
import { renderScreen } from '../renderScreen';

describe('a store with an unknown category', () => {
  it.each([
    ['Home', '/home', HomeScreen],
    ['the Radar', '/stores', () => <Radar searchQuery={{ ...DEVICE_POSITION, radius: 5 }} />],
  ])('is listed as Other on %s', async (_screenName, path, component) => {
    mockApi.onGet(path).reply(200, createPage([buildNearbyStore({ category: 'florist' })]));

    await renderScreen(component);
    await advanceTime();

    expect(screen.getAllByRole('button', { name: /Jasmine House/ }).at(-1)).toHaveTextContent(/Other/);
  });
});

describe('the page of a store with unknown values', () => {
  it('shows the store with the actions that the app knows', async () => {
    const unknownValues = {
      category: 'florist',
      status: 'seasonal',
      source: 'partner',
      allowedActions: ['reserve', 'rate'],
    };
    mockApi.onGet('/stores/store-1').reply(200, buildStore(unknownValues));

    await renderScreen(StoreDetailScreen, { params: { storeId: 'store-1' } });

    expect(screen.getByText('Other')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Rate' })).toBeOnTheScreen();
  });
});

describe('a notification of an unknown kind', () => {
  it('opens its subject from the inbox', async () => {
    const notification = buildNotification({
      kind: 'reservation_confirmed',
      title: 'Your table is ready',
      isRead: true,
    });
    mockApi.onGet('/me/notifications').reply(200, createPage([notification]));
    const { onNavigate } = await renderScreen(InboxScreen, { user: buildUser() });
    await advanceTime();

    await pressControl(/Your table is ready/);

    expect(onNavigate).toHaveBeenCalledWith('StoreDetail', { storeId: 'store-1' });
  });
});
