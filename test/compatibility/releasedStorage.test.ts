import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { listReceipts } from '../../app/features/owner/wallet/receiptStorage';
import { createFakeServices } from '../fakes/fakeServices';
import { mockApi } from '../mockApi';
import { navigateTo, renderApp } from '../renderApp';

const PREFERENCES = { language: 'en', theme: 'dark', cityId: '2867714', tutorialSeen: true, locationAsked: true };
const RECEIPT = { buyerId: 'user-1', transactionId: 'transaction-1', receipt: 'receipt-1', orderId: 'order-1' };
const STORE_QUERY_KEY = ['/stores/{id}', { path: { id: 'store-1' } }];

/** What version 0.1.0 stored. It describes released data, so it does not change. */
const RELEASED_STORAGE = {
  'state.preferences': PREFERENCES,
  'state.currentUser': {
    id: 'user-1',
    email: 'reem@example.com',
    displayName: 'Reem',
    authProvider: 'email',
    role: 'member',
    emailVerified: true,
    hasPassword: true,
    city: 'Munich',
    lat: 48.1374,
    lng: 11.5755,
    language: 'en',
    tutorialSeen: true,
    locationAsked: true,
    coinBalance: 0,
    createdAt: '2027-01-01T00:00:00.000Z',
  },
  'receipt.user-1.transaction-1': RECEIPT,
  'cache.queries': {
    buster: '0.1.0',
    timestamp: Date.parse('2027-02-12T00:00:00Z'),
    clientState: {
      mutations: [],
      queries: [
        {
          queryKey: STORE_QUERY_KEY,
          queryHash: JSON.stringify(STORE_QUERY_KEY),
          state: { status: 'success', data: { id: 'store-1', name: 'Jasmine House' } },
        },
      ],
    },
  },
};

async function launchAfterUpgrade() {
  for (const [key, value] of Object.entries(RELEASED_STORAGE)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  const services = createFakeServices();
  await services.tokenStorage.writeToken('released-token');
  await renderApp({ services, keepsStorage: true });
}

describe('the first launch after an upgrade from the released app', () => {
  it('keeps the preferences', async () => {
    await launchAfterUpgrade();

    expect(JSON.parse(await AsyncStorage.getItem('state.preferences'))).toMatchObject(PREFERENCES);
  });

  it('sends the stored token', async () => {
    await launchAfterUpgrade();

    expect(mockApi.history.get.find(({ url }) => url === '/me').headers.Authorization).toBe('Bearer released-token');
  });

  it('keeps a queued receipt', async () => {
    await launchAfterUpgrade();

    expect(await listReceipts('user-1')).toEqual([RECEIPT]);
  });

  it('discards the cached responses, whose schemas have changed', async () => {
    mockApi.onGet('/stores/store-1').networkError();
    await launchAfterUpgrade();

    await navigateTo('StoreDetail', { storeId: 'store-1' });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});
