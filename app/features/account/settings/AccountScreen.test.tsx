import { screen } from '@testing-library/react-native';

import { buildMembership } from '../../../../test/fixtures/staff';
import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createPendingReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { darkColors } from '../../../ui/theme';
import { AccountScreen } from './AccountScreen';

function renderForMember(userFields) {
  return renderScreen(AccountScreen, { user: buildUser(userFields) });
}

async function submitName(displayName) {
  await pressControl('Edit name');
  await fillFields({ Name: displayName });
  await pressControl('Save');
}

async function confirmSignOut() {
  await pressControl('Sign out');
  await pressControl('Sign out');
}

describe('AccountScreen for a visitor', () => {
  it.each([
    ['Sign in', 'SignIn', undefined],
    ['Create an account', 'SignUp', undefined],
    [/City/, 'CityPicker', { purpose: 'profile' }],
    ['Replay the tutorial', 'Tutorial', undefined],
    ['Send feedback', 'Feedback', undefined],
  ])('leads from %s to %s', async (buttonName, expectedRouteName, expectedParams) => {
    const { onNavigate } = await renderScreen(AccountScreen);

    await pressControl(buttonName);

    expect(onNavigate).toHaveBeenCalledWith(expectedRouteName, expectedParams);
  });

  it('omits the settings that need an account', async () => {
    await renderScreen(AccountScreen);

    expect(
      screen.queryByText(/Wallet|Notifications|Blocked people and stores|Export my data|Delete account/),
    ).toBeNull();
  });

  it('applies the chosen theme at once', async () => {
    await renderScreen(AccountScreen);

    await pressControl(/Appearance/);
    await pressControl('Dark', 'radio');

    expect(screen.getByText('Welcome to Qareeb')).toHaveStyle({ color: darkColors.text });
  });
});

describe('AccountScreen for a member', () => {
  it('shows the count of each shortcut', async () => {
    mockApi.onGet('/me/counts').reply(200, { storeCount: 1, openClaimCount: 3, favoriteCount: 12 });

    await renderForMember();

    expect(screen.getByRole('button', { name: /My Stores/ })).toHaveTextContent(/1 store$/);
    expect(screen.getByRole('button', { name: /My Claims/ })).toHaveTextContent(/3 to use/);
    expect(screen.getByRole('button', { name: /Favourites/ })).toHaveTextContent(/12 stores/);
  });

  it('shows the coin balance on the Wallet shortcut', async () => {
    await renderForMember({ coinBalance: 160 });

    expect(screen.getByRole('button', { name: /Wallet/ })).toHaveTextContent(/160 coins/);
  });

  it.each([
    [/Wallet/, 'Wallet'],
    ['Blocked people and stores', 'BlockedUsers'],
    ['Delete account', 'DeleteAccount'],
  ])('leads from %s to %s', async (buttonName, expectedRouteName) => {
    const { onNavigate } = await renderForMember();

    await pressControl(buttonName);

    expect(onNavigate).toHaveBeenCalledWith(expectedRouteName, undefined);
  });

  it('opens a shortcut whose count could not be loaded', async () => {
    mockApi.onGet('/me/counts').networkError();
    const { onNavigate } = await renderForMember();

    await pressControl(/My Claims/);

    expect(onNavigate).toHaveBeenCalledWith('MyClaims', undefined);
  });

  it('offers to verify an unverified address', async () => {
    const { onNavigate } = await renderForMember({ emailVerified: false });

    await pressControl('Verify');

    expect(onNavigate).toHaveBeenCalledWith('VerifyEmail', undefined);
  });

  it('offers no password change to an account without a password', async () => {
    await renderForMember({ hasPassword: false });

    expect(screen.queryByText('Change password')).toBeNull();
  });

  it('shows the new name after a save', async () => {
    mockApi.onPatch('/me', { displayName: 'Reem Ahmad' }).reply(200, buildUser({ displayName: 'Reem Ahmad' }));
    await renderForMember();

    await submitName('Reem Ahmad');

    expect(screen.getByText('Reem Ahmad')).toBeOnTheScreen();
  });

  it('preserves the typed name after a failed save', async () => {
    mockApi.onPatch('/me').networkError();
    await renderForMember();

    await submitName('Reem Ahmad');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reem Ahmad');
  });

  it('asks the server to revoke the token at a sign-out', async () => {
    await renderForMember();

    await confirmSignOut();

    expect(mockApi.history.post).toMatchObject([
      { url: '/auth/logout', headers: { Authorization: 'Bearer test-token' } },
    ]);
  });

  it('signs out without a response from the server', async () => {
    mockApi.onPost('/auth/logout').reply(createPendingReply);
    const { services } = await renderForMember();

    await confirmSignOut();

    expect(screen.getByText('Welcome to Qareeb')).toBeOnTheScreen();
    expect(await services.tokenStorage.readToken()).toBeNull();
  });
});

describe('AccountScreen for a suspended member', () => {
  it('shows the reason', async () => {
    await renderForMember({ suspensionReason: 'Repeated advertising' });

    expect(screen.getByText(/Repeated advertising/)).toBeOnTheScreen();
  });

  it('leads to an appeal for the account', async () => {
    const { onNavigate } = await renderForMember({ suspensionReason: 'Repeated advertising' });

    await pressControl('Appeal this decision');

    expect(onNavigate).toHaveBeenCalledWith('Appeal', expect.objectContaining({ subjectType: 'account' }));
  });
});

describe('AccountScreen for a cashier', () => {
  it("opens their store's Redeem screen", async () => {
    mockApi.onGet('/me/staff-memberships').reply(200, { data: [buildMembership('cashier')] });
    const { onNavigate } = await renderForMember();

    await pressControl(/Redeem a voucher/);

    expect(onNavigate).toHaveBeenCalledWith('Redeem', { storeId: 'store-1' });
  });
});
