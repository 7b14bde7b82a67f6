import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { fillFields, pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { useCurrentUserRefresh } from '../../common/session/useCurrentUserRefresh';
import { VerifyEmailScreen } from './VerifyEmailScreen';

function RefreshingVerifyEmail(props) {
  useCurrentUserRefresh();
  return <VerifyEmailScreen {...props} />;
}

function renderVerifyEmail(component = VerifyEmailScreen) {
  mockApi.onPost('/auth/verify/resend').reply(204);
  return renderScreen(component, { user: buildUser({ emailVerified: false }) });
}

async function correctEmail(email) {
  mockApi.onPut('/me/email', { email }).reply(200, buildUser({ email, emailVerified: false }));
  await pressControl('Change e-mail');
  await fillFields({ 'E-mail': email });
  await pressControl('Send code');
}

describe('VerifyEmailScreen', () => {
  it('submits the code at its sixth digit, in Western digits', async () => {
    await renderVerifyEmail();

    await fillFields({ 'Verification code': '٤٨٢٩١٣' });

    expect(listRequestBodies('post', '/auth/verify')).toEqual([{ code: '482913' }]);
  });

  it('does not submit again for a seventh digit', async () => {
    await renderVerifyEmail();
    await fillFields({ 'Verification code': '482913' });

    await fillFields({ 'Verification code': '4829137' });

    expect(listRequestBodies('post', '/auth/verify')).toHaveLength(1);
  });

  it('closes once the address is verified', async () => {
    mockApi.onPost('/auth/verify').reply(200, buildUser());
    const { onNavigate } = await renderVerifyEmail();

    await fillFields({ 'Verification code': '482913' });

    expect(onNavigate.mock.calls).toEqual([['GO_BACK', undefined]]);
  });

  it('closes when a request whose response was lost has verified the address', async () => {
    mockApi.onPost('/auth/verify').reply(504, '<h1>Gateway Timeout</h1>');
    const { onNavigate } = await renderVerifyEmail(RefreshingVerifyEmail);
    mockApi.onGet('/me').reply(200, buildUser());

    await fillFields({ 'Verification code': '482913' });

    expect(onNavigate.mock.calls).toEqual([['GO_BACK', undefined]]);
  });

  it.each([
    ['code_invalid', 'The code is wrong or has expired.'],
    ['code_exhausted', 'Too many wrong tries. Ask for a new code.'],
  ])('clears the code after %s and says why', async (errorCode, expectedMessage) => {
    mockApi.onPost('/auth/verify').reply(...createProblemReply(422, errorCode));
    await renderVerifyEmail();

    await fillFields({ 'Verification code': '000000' });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
  });

  it('asks the server to replace an expired code when it opens', async () => {
    await renderVerifyEmail();

    expect(listRequestBodies('post', '/auth/verify/resend')).toEqual([{ onlyIfExpired: true }]);
  });

  it('counts the time in which the app was suspended towards the resend delay', async () => {
    await renderVerifyEmail();

    jest.setSystemTime(Date.now() + 39_000);
    await advanceTime(1000);

    expect(screen.getByText('You can ask for a new code in 0:05')).toBeOnTheScreen();
  });

  it('restarts the countdown after a resend', async () => {
    await renderVerifyEmail();
    await advanceTime(45_000);

    await pressControl('Send a new code');

    expect(listRequestBodies('post', '/auth/verify/resend')).toContainEqual({});
    expect(screen.getByText('You can ask for a new code in 0:45')).toBeOnTheScreen();
  });

  it('names the new address after a correction', async () => {
    await renderVerifyEmail();

    await correctEmail('rim@example.com');

    expect(screen.getByText(/rim@example.com/)).toBeOnTheScreen();
  });

  it("removes the error of the previous address's code after a correction", async () => {
    mockApi.onPost('/auth/verify').reply(...createProblemReply(422, 'code_invalid'));
    await renderVerifyEmail();
    await fillFields({ 'Verification code': '000000' });

    await correctEmail('rim@example.com');

    expect(screen.queryByText('The code is wrong or has expired.')).not.toBeOnTheScreen();
  });
});
