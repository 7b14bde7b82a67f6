import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../test/fakes/fakeBilling';
import { buildUser } from '../../../../test/fixtures/users';
import { buildTransaction, mockWalletApi } from '../../../../test/fixtures/wallet';
import { pressControl } from '../../../../test/interactions';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { WalletScreen } from './WalletScreen';

function renderWallet({ coinBalance, requiredBalance }) {
  mockWalletApi();
  mockApi.onGet('/me').reply(200, buildUser({ coinBalance }));
  return renderScreen(WalletScreen, {
    params: { requiredBalance },
    user: buildUser({ coinBalance }),
    services: { billing: createFakeBilling() },
  });
}

async function buySelectedPack(newBalance) {
  mockApi.onPost('/wallet/purchases').reply(200, buildTransaction());
  mockApi.onGet('/me').reply(200, buildUser({ coinBalance: newBalance }));
  await pressControl(/^Buy /);
}

describe('the Wallet, opened for a promotion of 150 coins', () => {
  it.each([
    [50, 100],
    [49, 500],
    [-2000, 1200],
  ])('at a balance of %i preselects the pack of %i', async (coinBalance, expectedCoins) => {
    await renderWallet({ coinBalance, requiredBalance: 150 });

    expect(screen.getByRole('radio', { name: new RegExp(`^${expectedCoins} coins`) })).toBeChecked();
  });

  it('goes back once the balance is sufficient', async () => {
    const { onNavigate } = await renderWallet({ coinBalance: 50, requiredBalance: 150 });

    await buySelectedPack(150);

    expect(onNavigate.mock.calls).toEqual([['GO_BACK', undefined]]);
  });

  it('stays open, and says what is missing, after a pack that is too small', async () => {
    const { onNavigate } = await renderWallet({ coinBalance: 10, requiredBalance: 150 });
    await pressControl(/^100 coins/, 'radio');

    await buySelectedPack(110);

    expect(onNavigate).not.toHaveBeenCalled();
    expect(screen.getByText('Still needed for your promotion: 40 coins')).toBeOnTheScreen();
  });

  it('stays open if the balance was sufficient from the start', async () => {
    const { onNavigate } = await renderWallet({ coinBalance: 200, requiredBalance: 150 });

    expect(onNavigate).not.toHaveBeenCalled();
  });
});
