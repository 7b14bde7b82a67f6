import { fireEvent, screen } from '@testing-library/react-native';

import {
  APPLE_CREDENTIAL,
  createFakeIdentityProviders,
  GOOGLE_CREDENTIAL,
} from '../../../../test/fakes/fakeIdentityProviders';
import { fillFields, pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPendingReply, createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { SignInScreen } from './SignInScreen';

async function submitCredentials() {
  await fillFields({ 'E-mail': 'reem@example.com', Password: 'correct horse' });
  await pressControl('Sign in');
}

describe('SignInScreen', () => {
  it('marks the empty fields and sends nothing', async () => {
    await renderScreen(SignInScreen);

    await pressControl('Sign in');

    expect(screen.getAllByText('This field is required.')).toHaveLength(2);
    expect(mockApi.history.post).toEqual([]);
  });

  it('removes the errors of the previous language', async () => {
    await renderScreen(SignInScreen);
    await pressControl('Sign in');

    await pressControl('العربية');

    expect(screen.queryAllByRole('alert')).toEqual([]);
  });

  it('shows a refusal and preserves what was typed', async () => {
    mockApi.onPost('/auth/login').reply(...createProblemReply(422, 'credentials_invalid'));
    await renderScreen(SignInScreen);

    await submitCredentials();

    expect(screen.getByText('The e-mail address or password is incorrect.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  it('ignores the return key while a request is pending', async () => {
    mockApi.onPost('/auth/login').reply(createPendingReply);
    await renderScreen(SignInScreen);
    await submitCredentials();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime();

    expect(listRequestBodies('post', '/auth/login')).toHaveLength(1);
  });

  it('reveals the password on request', async () => {
    await renderScreen(SignInScreen);

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('passes the typed address on to the recovery screen', async () => {
    const { onNavigate } = await renderScreen(SignInScreen);
    await fillFields({ 'E-mail': 'reem@example.com' });

    await pressControl('Forgot your password?');

    expect(onNavigate).toHaveBeenCalledWith('ForgotPassword', { email: 'reem@example.com' });
  });
});

describe('provider buttons', () => {
  beforeEach(() => {
    mockApi.onGet('/auth/providers').reply(200, { apple: true, google: true });
  });

  it.each([
    ['Apple', '/auth/apple', APPLE_CREDENTIAL],
    ['Google', '/auth/google', GOOGLE_CREDENTIAL],
  ])("send %s's credential with the app's language", async (providerName, url, credential) => {
    await renderScreen(SignInScreen);

    await pressControl(`Continue with ${providerName}`);

    expect(listRequestBodies('post', url)).toEqual([{ ...credential, language: 'en' }]);
  });

  it('omit a provider that the server is not configured for', async () => {
    mockApi.onGet('/auth/providers').reply(200, { apple: false, google: true });

    await renderScreen(SignInScreen);

    expect(screen.getByRole('button', { name: /^Continue with/ })).toHaveAccessibleName('Continue with Google');
  });

  it('omit a provider that the build is not configured for', async () => {
    const { apple } = createFakeIdentityProviders();

    await renderScreen(SignInScreen, { services: { identityProviders: { apple } } });

    expect(screen.getByRole('button', { name: /^Continue with/ })).toHaveAccessibleName('Continue with Apple');
  });

  it('do nothing after a cancellation', async () => {
    const { services } = await renderScreen(SignInScreen);
    services.identityProviders.google.requestCredential.mockResolvedValue(null);

    await pressControl('Continue with Google');

    expect(mockApi.history.post).toEqual([]);
    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  it('show why the server refused a token', async () => {
    mockApi.onPost('/auth/google').reply(...createProblemReply(422, 'identity_token_invalid'));
    await renderScreen(SignInScreen);

    await pressControl('Continue with Google');

    expect(screen.getByText('Your sign-in could not be confirmed. Try again.')).toBeOnTheScreen();
  });
});
