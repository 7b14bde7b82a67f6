import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { listRequestBodies, mockApi } from '../../../../test/mockApi';
import { mockStore, renderStore } from '../../../../test/storeDetailScreen';

describe('StoreDetailScreen actions', () => {
  it.each([
    ['Call', 'tel:+493023125084'],
    ['Directions', 'https://maps.apple.com/?daddr=52.4865,13.4394'],
  ])('opens the system app for %s', async (buttonName, expectedUrl) => {
    Linking.openURL.mockResolvedValue();
    mockStore();
    await renderStore();

    await pressControl(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('opens the report form for the store', async () => {
    mockStore();
    const { onNavigate } = await renderStore();

    await pressControl('Report this store');

    expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'store', targetId: 'store-1' });
  });

  it('gives the number on a device that cannot call', async () => {
    Linking.openURL.mockRejectedValue(new Error('No handler for the tel scheme'));
    mockStore();
    await renderStore();

    await pressControl('Call');

    expect(screen.getByText(/cannot make calls.*\+49 30 23125084/)).toBeOnTheScreen();
  });

  it("shares the store's public page", async () => {
    mockStore();
    const { services } = await renderStore();

    await pressControl('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      title: 'Jasmine House',
      url: `${services.apiUrl}/share/stores/store-1`,
    });
  });

  it('asks a visitor who presses Rate to sign in', async () => {
    mockStore();
    await renderStore();

    await pressControl('Rate');

    expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
  });
});

describe('StoreDetailScreen visits', () => {
  function listVisitKinds() {
    return listRequestBodies('post', '/stores/store-1/visit').map(visit => visit.kind);
  }

  it('records one view however many tabs are opened', async () => {
    mockStore();
    await renderStore();

    await pressControl('Reviews', 'tab');

    expect(listVisitKinds()).toEqual(['view']);
  });

  it.each([
    ['Call', 'call'],
    ['Directions', 'directions'],
  ])('records a press on %s', async (buttonName, expectedKind) => {
    Linking.openURL.mockResolvedValue();
    mockStore();
    await renderStore();

    await pressControl(buttonName);

    expect(listVisitKinds()).toEqual(['view', expectedKind]);
  });
});

describe('StoreDetailScreen moderation', () => {
  it('blocks the store after a confirmation', async () => {
    mockStore();
    mockApi.onPut('/stores/store-1/block').reply(204);
    await renderStore({ user: buildUser() });

    await pressControl('Block this store');
    await pressControl('Block');

    expect(mockApi.history.put).toMatchObject([{ url: '/stores/store-1/block' }]);
  });
});
