import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../test/fakes/fakeBilling';
import { buildUser } from '../../../../test/fixtures/users';
import { buildTransaction, mockWalletApi } from '../../../../test/fixtures/wallet';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { useAppDispatch } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { endSession, startSession } from '../../common/session/sessionSlices';
import { listReceipts } from './receiptStorage';
import { useReceiptQueueSync } from './useReceiptQueueSync';
import { WalletScreen } from './WalletScreen';

function SyncedWallet(props) {
  const dispatch = useAppDispatch();
  const signIn = id => dispatch(startSession({ token: id, user: buildUser({ id }) }));
  useReceiptQueueSync();

  return (
    <>
      <WalletScreen {...props} />
      <Button label="Sign out" onPress={() => dispatch(endSession())} />
      <Button label="Sign in as buyer" onPress={() => signIn('user-1')} />
      <Button label="Sign in as other user" onPress={() => signIn('user-2')} />
    </>
  );
}

async function launchWallet(billing = createFakeBilling()) {
  mockWalletApi();
  await renderScreen(SyncedWallet, { user: buildUser(), services: { billing } });
  return billing;
}

async function buyPack() {
  const billing = await launchWallet();
  await pressControl(/^Buy 500 coins/);
  return billing;
}

/** Afterwards the server is reachable again and the request history is empty. */
async function buyPackDuringOutage() {
  mockApi.onPost('/wallet/purchases').networkError();
  await buyPack();
  mockApi.onPost('/wallet/purchases').reply(200, buildTransaction());
  mockApi.resetHistory();
}

function listSentReceipts() {
  return listRequestBodies('post', '/wallet/purchases');
}

describe('a receipt', () => {
  it('is in storage before it is sent', async () => {
    let storedReceipts;
    mockApi.onPost('/wallet/purchases').reply(async () => {
      storedReceipts = await listReceipts('user-1');
      return [200, buildTransaction()];
    });

    await buyPack();

    expect(storedReceipts).toMatchObject([{ receipt: 'receipt-1' }]);
  });

  it('leaves the queue and is finished once it is credited', async () => {
    mockApi.onPost('/wallet/purchases').reply(200, buildTransaction());

    const billing = await buyPack();

    expect(await listReceipts('user-1')).toEqual([]);
    expect(billing.finishPurchase).toHaveBeenCalledWith('transaction-1');
  });

  it('leaves the queue with a message if it is invalid', async () => {
    mockApi.onPost('/wallet/purchases').reply(...createProblemReply(422, 'receipt_invalid'));

    await buyPack();

    expect(await listReceipts('user-1')).toEqual([]);
    expect(screen.getByText('The app store did not confirm this purchase.')).toBeOnTheScreen();
  });

  it.each([
    ['pending', [200, buildTransaction({ status: 'pending' })]],
    ['service_unavailable', createProblemReply(503, 'service_unavailable')],
    ['purchases_unavailable', createProblemReply(409, 'purchases_unavailable')],
  ])('stays queued and unfinished when the response is %s', async (_description, reply) => {
    mockApi.onPost('/wallet/purchases').reply(...reply);

    const billing = await buyPack();

    expect(screen.getByText(/waiting for confirmation/)).toBeOnTheScreen();
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  it("is sent at launch for the store's unfinished purchase", async () => {
    const purchase = { transactionId: 'transaction-1', buyerId: 'user-1', receipt: 'own-receipt' };

    await launchWallet(createFakeBilling({ listUnfinishedPurchases: async () => [purchase] }));

    expect(listSentReceipts()).toEqual([{ platform: 'ios', receipt: 'own-receipt' }]);
  });
});

describe('a queued receipt', () => {
  it('is sent with its order after a relaunch, even if the store is unreachable', async () => {
    await buyPackDuringOutage();
    screen.unmount();

    await launchWallet(createFakeBilling({ listUnfinishedPurchases: () => Promise.reject(new Error('Disconnected')) }));

    expect(listSentReceipts()).toEqual([{ platform: 'ios', receipt: 'receipt-1', orderId: 'order-1' }]);
  });

  it('is sent once when the store also reports it as unfinished', async () => {
    await buyPackDuringOutage();
    screen.unmount();
    const purchase = { transactionId: 'transaction-1', buyerId: 'user-1', receipt: 'signed-again' };

    await launchWallet(createFakeBilling({ listUnfinishedPurchases: async () => [purchase] }));

    expect(listSentReceipts()).toMatchObject([{ orderId: 'order-1' }]);
  });

  it.each([
    ['the app returns to the foreground', isActive => focusManager.setFocused(isActive)],
    ['the connection returns', isActive => onlineManager.setOnline(isActive)],
  ])('is sent when %s', async (_description, setIsActive) => {
    await buyPackDuringOutage();

    act(() => setIsActive(false));
    act(() => setIsActive(true));
    await advanceTime();

    expect(listSentReceipts()).toHaveLength(1);
  });

  it('is sent after 30 seconds', async () => {
    await buyPackDuringOutage();

    await advanceTime(30_000);

    expect(listSentReceipts()).toHaveLength(1);
  });

  it('is sent when its buyer signs in again', async () => {
    await buyPackDuringOutage();
    await pressControl('Sign out');

    await pressControl('Sign in as buyer');

    expect(listSentReceipts()).toHaveLength(1);
  });

  it('is not sent when another user signs in', async () => {
    await buyPackDuringOutage();
    await pressControl('Sign out');

    await pressControl('Sign in as other user');

    expect(listSentReceipts()).toEqual([]);
  });
});
