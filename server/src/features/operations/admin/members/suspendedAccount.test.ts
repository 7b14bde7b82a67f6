import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { operations } from '../../../../../test/contract/operations.ts';
import { createAdmin, listAdminEntries, restoreMember, suspendMember } from '../../../../../test/factories/admins.ts';
import { postSignIn } from '../../../../../test/factories/credentials.ts';
import { createUser, signUpUser } from '../../../../../test/factories/users.ts';
import { createDevReceipt, getCoinBalance, postReceipt } from '../../../../../test/factories/wallet.ts';

const EMAIL = 'spammer@example.com';

const ALLOWED_WRITE_IDS = [
  'signIn',
  'signInWithGoogle',
  'signInWithApple',
  'signOut',
  'verifyEmail',
  'resendVerificationCode',
  'requestPasswordReset',
  'resetPassword',
  'changePassword',
  'deleteAccount',
  'submitReceipt',
  'cancelOrder',
  'sendFeedback',
  'submitAppeal',
  'recordVisit',
  'declineStaffInvitation',
  'leaveStaff',
  'markInboxRead',
  'markNotificationRead',
  'updateNotificationSettings',
  'savePushToken',
];

async function createSuspendedMember() {
  const member = await createUser({ email: EMAIL });
  await suspendMember(member);
  return member;
}

function postSignUp(email) {
  return visitorApi.post('/auth/signup').send({ email, password: 'correct horse', displayName: 'Reem' });
}

describe('a suspended member', () => {
  it('gets account_suspended from every write but the allowed ones', async () => {
    const member = await signUpUser();
    await suspendMember(member);
    // These two end the session, so each has its own test.
    const unrefusedIds = ['signOut', 'deleteAccount'];
    const writes = operations.filter(
      ({ method, operationId }) => method !== 'get' && !unrefusedIds.includes(operationId),
    );

    for (const { method, path, operationId } of writes.filter(operation => operation['x-access'] !== 'admin')) {
      const { body } = await member.api[method](path.replaceAll(/{\w+}/g, member.id));
      if (body.code !== 'account_suspended') {
        unrefusedIds.push(operationId);
      }
    }

    expect(new Set(unrefusedIds)).toEqual(new Set(ALLOWED_WRITE_IDS));
  });

  it('signs in and reads the reason', async () => {
    const member = await signUpUser();
    await suspendMember(member);

    const { body } = await postSignIn(member.email, member.password);

    expect(body.user.suspensionReason).toBe('Advertising');
  });

  it.each([
    ['post', '/auth/logout'],
    ['get', '/me/export'],
    ['delete', '/me'],
  ])('can %s %s', async (method, path) => {
    const member = await createSuspendedMember();

    const response = await member.api[method](path);

    expect(response.ok).toBe(true);
  });

  it('is credited a paid receipt', async () => {
    const member = await createSuspendedMember();

    await postReceipt(member, createDevReceipt(member));

    expect(await getCoinBalance(member)).toBe(100);
  });

  it('is restored by an accepted appeal', async () => {
    const admin = await createAdmin();
    const member = await createSuspendedMember();
    await member.api.post('/me/appeals').send({ subjectType: 'account', subjectId: member.id, message: 'Not me' });
    const [appeal] = await listAdminEntries(admin, 'appeals');

    await admin.api.post(`/admin/api/appeals/${appeal.id}/approve`).send({ answer: 'Our mistake' }).expect(204);

    const { body: profile } = await member.api.get('/me');
    expect(profile.suspensionReason).toBeNull();
  });

  it('writes again once restored', async () => {
    const member = await createSuspendedMember();
    await restoreMember(member);

    const { body } = await member.api.patch('/me').send({ displayName: 'Samer' });

    expect(body).toMatchObject({ displayName: 'Samer', suspensionReason: null });
  });
});

describe('the address of a deleted, suspended account', () => {
  it.each([
    ['a sign-up', () => postSignUp(' Spammer@Example.com')],
    ['a Google sign-in', () => visitorApi.post('/auth/google').send({ idToken: `dev:${EMAIL}` })],
    [
      'an Apple sign-in',
      () => visitorApi.post('/auth/apple').send({ idToken: `dev:${EMAIL}`, authorizationCode: 'code', nonce: 'nonce' }),
    ],
    ['an address correction', async () => (await signUpUser()).api.put('/me/email').send({ email: EMAIL })],
  ])('is refused in %s', async (_description, sendRequest) => {
    const member = await createSuspendedMember();
    await member.api.delete('/me').expect(204);

    const { body } = await sendRequest();

    expect(body).toMatchObject({ status: 403, code: 'account_suspended' });
  });

  it.each([
    ['spammer@example.com', 'spammer+again@example.com', 403],
    ['spammer+first@example.com', 'spammer@example.com', 403],
    ['spammer@gmail.com', 'spam.mer+again@googlemail.com', 403],
    ['spammer@example.com', 'spam.mer@example.com', 201],
  ])('%s answers a sign-up as %s with %i', async (suspendedEmail, email, expectedStatus) => {
    const member = await createUser({ email: suspendedEmail });
    await suspendMember(member);
    await member.api.delete('/me').expect(204);

    const { status } = await postSignUp(email);

    expect(status).toBe(expectedStatus);
  });

  it('leaves its aliases free if it was never verified', async () => {
    const member = await createUser({ email: 'reem+spam@example.com', emailVerified: false });
    await suspendMember(member);
    await member.api.delete('/me').expect(204);

    const { status } = await postSignUp('reem@example.com');

    expect(status).toBe(201);
  });

  it('is free if the account was restored first', async () => {
    const member = await createSuspendedMember();
    await restoreMember(member);
    await member.api.delete('/me').expect(204);

    const { status } = await postSignUp(EMAIL);

    expect(status).toBe(201);
  });
});
