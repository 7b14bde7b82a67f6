import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignUpScreen } from './SignUpScreen';

const EMAIL = 'reem@example.com';
const PASSWORD = 'correct horse';

function mockSignIn() {
  mockApi.onPost('/auth/login').reply(200, { token: 'new-token', user: buildUser() });
}

function mockRefusedSignIn() {
  mockApi.onPost('/auth/login').reply(...createProblemReply(422, 'credentials_invalid'));
}

describe('a sign-up whose response is lost', () => {
  async function submitSignUp() {
    mockApi.onPost('/auth/signup').networkErrorOnce();
    mockApi.onPost('/auth/signup').replyOnce(...createProblemReply(409, 'email_taken'));
    const { services } = await renderScreen(SignUpScreen);
    await fillFields({ Name: 'Reem', 'E-mail': EMAIL, Password: PASSWORD });
    await pressControl('Create account');
    return services;
  }

  it('says that it may have succeeded', async () => {
    await submitSignUp();

    expect(screen.getByRole('alert')).toHaveTextContent(/may have gone through/);
  });

  it('signs in on a retry', async () => {
    mockSignIn();
    const { tokenStorage } = await submitSignUp();

    await pressControl('Create account');

    expect(await tokenStorage.readToken()).toBe('new-token');
  });

  it("reports another person's address as taken", async () => {
    mockRefusedSignIn();
    await submitSignUp();

    await pressControl('Create account');

    expect(screen.getByText('This e-mail address already has an account.')).toBeOnTheScreen();
  });

  it('refers to the earlier password when the retry has another one', async () => {
    mockRefusedSignIn();
    await submitSignUp();

    await fillFields({ Password: 'another horse' });
    await pressControl('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(/earlier attempt may have worked/);
  });
});

describe('a password reset whose response is lost', () => {
  it('signs in on a retry, although the code is used up', async () => {
    mockSignIn();
    mockApi.onPost('/auth/reset').replyOnce(504, '<h1>Gateway Timeout</h1>');
    mockApi.onPost('/auth/reset').replyOnce(...createProblemReply(422, 'code_invalid'));
    const { services } = await renderScreen(ResetPasswordScreen, { params: { email: EMAIL } });
    await fillFields({ 'Reset code': '12345678', 'New password': PASSWORD });

    await pressControl('Save and sign in');
    await pressControl('Save and sign in');

    expect(await services.tokenStorage.readToken()).toBe('new-token');
  });
});

describe('a password change whose response is lost', () => {
  it('succeeds on a retry, although the current password is no longer valid', async () => {
    const errors = [{ path: 'currentPassword', code: 'password_incorrect' }];
    mockApi.onPut('/me/password').networkErrorOnce();
    mockApi.onPut('/me/password').replyOnce(...createProblemReply(422, 'validation_failed', errors));
    mockApi.onPut('/me/password', { currentPassword: PASSWORD, newPassword: PASSWORD }).replyOnce(204);
    await renderScreen(ChangePasswordScreen, { user: buildUser() });
    await fillFields({ 'Current password': 'previous horse', 'New password': PASSWORD });

    await pressControl('Save');
    await pressControl('Save');

    expect(screen.getByText('Your password has been changed')).toBeOnTheScreen();
  });
});
