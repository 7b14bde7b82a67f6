import { describe, expect, it } from 'vitest';

import { createMemberApi, visitorApi } from '../../../../test/apiClient.ts';
import {
  postReset,
  postSignIn,
  requestResetCode,
  resetPasswordByMail,
} from '../../../../test/factories/credentials.ts';
import { createUser, signUpUser } from '../../../../test/factories/users.ts';
import { database, onMail, runQueuedJobs, setCurrentTime } from '../../../../test/testServer.ts';
import { issueBearerToken } from '../../../http/authentication.ts';

function postForgot(email) {
  return visitorApi.post('/auth/forgot').send({ email });
}

function putPassword(member, currentPassword) {
  return member.api.put('/me/password').send({ currentPassword, newPassword: 'another horse' });
}

function deriveWrongCode(code) {
  return code.replace(/^\d/, digit => (digit === '0' ? '1' : '0'));
}

describe('POST /auth/forgot', () => {
  it('succeeds for an unknown address and mails nothing', async () => {
    await postForgot('nobody@example.com').expect(204);

    await runQueuedJobs();

    expect(onMail).not.toHaveBeenCalled();
  });

  it.each(['reem@example.com', 'nobody@example.com'])('refuses the sixth request in an hour for %s', async email => {
    await createUser({ email: 'reem@example.com' });
    await Promise.all(Array.from({ length: 5 }, () => postForgot(email).expect(204)));

    const response = await postForgot(email);

    expect(response.status).toBe(429);
  });
});

describe('POST /auth/reset', () => {
  it('replaces the password', async () => {
    const member = await signUpUser();

    await resetPasswordByMail(member.email, 'another horse');

    expect((await postSignIn(member.email, 'another horse')).status).toBe(200);
    expect((await postSignIn(member.email, member.password)).status).toBe(422);
  });

  it('signs out every device', async () => {
    const member = await createUser();
    const otherDevice = createMemberApi(await issueBearerToken(database, member.id, new Date()));

    await resetPasswordByMail(member.email, 'another horse');

    expect((await member.api.get('/me')).status).toBe(401);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('lifts the limit on failed sign-ins', async () => {
    const { email } = await createUser();
    await Promise.all(Array.from({ length: 10 }, () => postSignIn(email, 'wrong password')));

    await resetPasswordByMail(email, 'another horse');

    expect((await postSignIn(email, 'another horse')).status).toBe(200);
  });

  it('responds to an unknown address as to a wrong code', async () => {
    const { email } = await createUser();
    const wrongCode = deriveWrongCode(await requestResetCode(email));

    const wrongCodeResponse = await postReset(email, wrongCode).expect(422);
    const unknownAddressResponse = await postReset('nobody@example.com', wrongCode);

    expect(unknownAddressResponse.body).toEqual(wrongCodeResponse.body);
  });

  it('rejects the correct code on the sixth attempt', async () => {
    const { email } = await createUser();
    const code = await requestResetCode(email);
    await Promise.all(Array.from({ length: 5 }, () => postReset(email, deriveWrongCode(code))));

    const response = await postReset(email, code);

    expect(response.body.code).toBe('code_exhausted');
  });

  it('rejects a used code', async () => {
    const { email } = await createUser();
    const code = await requestResetCode(email);
    await postReset(email, code).expect(204);

    const response = await postReset(email, code);

    expect(response.body.code).toBe('code_invalid');
  });

  it('rejects a code after 15 minutes', async () => {
    setCurrentTime('2027-02-01T10:00Z');
    const { email } = await createUser();
    const code = await requestResetCode(email);
    setCurrentTime('2027-02-01T10:15Z');

    const response = await postReset(email, code);

    expect(response.body.code).toBe('code_invalid');
  });

  it('leaves the code valid when the new password is too short', async () => {
    const { email } = await createUser();
    const code = await requestResetCode(email);
    await postReset(email, code, 'short').expect(422);

    const response = await postReset(email, code);

    expect(response.status).toBe(204);
  });
});

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const member = await signUpUser();

    await putPassword(member, member.password).expect(204);

    expect((await postSignIn(member.email, 'another horse')).status).toBe(200);
  });

  it('signs out the other devices only', async () => {
    const member = await signUpUser();
    const { body: otherSession } = await postSignIn(member.email, member.password);

    await putPassword(member, member.password);

    expect((await createMemberApi(otherSession.token).get('/me')).status).toBe(401);
    expect((await member.api.get('/me')).status).toBe(200);
  });

  it.each([
    ['that is wrong', signUpUser],
    ['for an account without one', createUser],
  ])('rejects a current password %s', async (_condition, createMember) => {
    const response = await putPassword(await createMember(), 'wrong password');

    expect(response.body.errors).toEqual([{ path: 'currentPassword', code: 'password_incorrect' }]);
  });
});
