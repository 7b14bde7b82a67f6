import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../test/fakes/fakeBilling';
import { buildUser } from '../../../../test/fixtures/users';
import { mockWalletApi } from '../../../../test/fixtures/wallet';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { useCancellationQueueSync } from './useCancellationQueue';
import { WalletScreen } from './WalletScreen';

const CANCEL_URL = '/wallet/orders/order-1/cancel';

function SyncedWallet(props) {
  useCancellationQueueSync();
  return <WalletScreen {...props} />;
}

function launchWallet(user = buildUser()) {
  const billing = createFakeBilling({ purchasePack: async () => ({ status: 'cancelled' }) });
  return renderScreen(SyncedWallet, { user, services: { billing } });
}

/** A new process starts with the online flag set. */
function relaunchWallet(user) {
  screen.unmount();
  onlineManager.setOnline(true);
  return launchWallet(user);
}

describe('a payment that is cancelled while offline', () => {
  beforeEach(async () => {
    mockWalletApi();
    mockApi.onPost(CANCEL_URL).networkError();
    await launchWallet();
    mockApi.onHead('/health').networkError();
    await pressControl(/^Buy 500 coins/);
    mockApi.resetHistory();
    mockApi.onHead('/health').reply(200);
    mockApi.onPost(CANCEL_URL).reply(200, {});
  });

  it('is reported on reconnection', async () => {
    act(() => onlineManager.setOnline(true));
    await advanceTime();

    expect(listRequestBodies('post', CANCEL_URL)).toEqual([{ reason: 'cancelled' }]);
  });

  it('is reported once across restarts', async () => {
    await relaunchWallet();
    await relaunchWallet();

    expect(listRequestBodies('post', CANCEL_URL)).toEqual([{ reason: 'cancelled' }]);
  });

  it('is not reported by another account', async () => {
    await relaunchWallet(buildUser({ id: 'user-2' }));

    expect(listRequestBodies('post', CANCEL_URL)).toEqual([]);
  });
});
