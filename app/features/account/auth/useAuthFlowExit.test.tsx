import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, mockApi } from '../../../../test/mockApi';
import { navigateTo, renderApp } from '../../../../test/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';

const SESSION = { token: 'token-1', user: buildUser() };
const UNVERIFIED_SESSION = { token: 'token-1', user: buildUser({ emailVerified: false }) };

function listStackRouteNames() {
  return navigationRef.getRootState().routes.map(route => route.name);
}

/** The store invitation asks for a member, and opens MyStores when it resumes. */
async function startFromStoreInvitation(promptButtonName) {
  await renderApp();
  await navigateTo('Tabs', { screen: 'Account' });
  await pressControl(/Do you own a store/);
  await pressControl(promptButtonName);
}

async function submitSignUp() {
  mockApi.onPost('/auth/signup').reply(201, UNVERIFIED_SESSION);
  await fillFields({ Name: 'Reem', 'E-mail': 'reem@example.com', Password: 'correct horse' });
  await pressControl('Create account');
}

async function resetPassword() {
  mockApi.onPost(/forgot|reset/).reply(204);
  await pressControl('Forgot your password?');
  await fillFields({ 'E-mail': 'reem@example.com' });
  await pressControl('Send code');
  await fillFields({ 'Reset code': '48291375', 'New password': 'another horse' });
  await pressControl('Save and sign in');
}

describe('the sign-in flow', () => {
  it('resumes the interrupted action after a sign-in', async () => {
    mockApi.onPost('/auth/login').reply(200, SESSION);
    await startFromStoreInvitation('Sign in');

    await fillFields({ 'E-mail': 'reem@example.com', Password: 'correct horse' });
    await pressControl('Sign in');

    expect(listStackRouteNames()).toEqual(['Tabs', 'MyStores']);
  });

  it('drops the interrupted action when it is closed', async () => {
    await startFromStoreInvitation('Sign in');

    await pressControl('Close');

    expect(listStackRouteNames()).toEqual(['Tabs']);
  });

  it('leaves only VerifyEmail open after a sign-up', async () => {
    await startFromStoreInvitation('Sign in');
    await pressControl('Create an account');

    await submitSignUp();

    expect(listStackRouteNames()).toEqual(['Tabs', 'VerifyEmail']);
  });

  it('resumes when the verification is postponed', async () => {
    await startFromStoreInvitation('Create an account');
    await submitSignUp();

    await pressControl('Later');

    expect(listStackRouteNames()).toEqual(['Tabs', 'MyStores']);
  });

  it('skips the verification of an address that a provider guarantees', async () => {
    mockApi.onGet('/auth/providers').reply(200, { apple: true, google: true });
    mockApi.onPost('/auth/google').reply(200, SESSION);
    await startFromStoreInvitation('Create an account');

    await pressControl('Continue with Google');

    expect(listStackRouteNames()).toEqual(['Tabs', 'MyStores']);
  });

  it('closes its three screens together after a password reset', async () => {
    mockApi.onPost('/auth/login', { email: 'reem@example.com', password: 'another horse' }).reply(200, SESSION);
    await startFromStoreInvitation('Sign in');

    await resetPassword();

    expect(listStackRouteNames()).toEqual(['Tabs', 'MyStores']);
  });

  it('returns to SignIn if the sign-in after a password reset fails', async () => {
    mockApi.onPost('/auth/login').networkError();
    await startFromStoreInvitation('Sign in');

    await resetPassword();

    expect(listStackRouteNames()).toEqual(['Tabs', 'SignIn']);
  });

  it('returns to the screen whose request needed a verified address', async () => {
    mockApi.onGet('/me/stores').replyOnce(...createProblemReply(403, 'email_unverified'));
    mockApi.onPost('/auth/verify').reply(200, SESSION.user);
    await renderApp({ user: UNVERIFIED_SESSION.user });
    await navigateTo('MyStores');

    await fillFields({ 'Verification code': '482913' });

    expect(listStackRouteNames()).toEqual(['Tabs', 'MyStores']);
  });
});
