import { describe, expect, it } from 'vitest';

import { createMemberApi, visitorApi } from '../../../../test/apiClient.ts';
import { postSignIn, resetPasswordByMail } from '../../../../test/factories/credentials.ts';
import { createUser, receiveMailedCode, signUpUser } from '../../../../test/factories/users.ts';
import { postAppleSignIn, postGoogleSignIn } from '../../../../test/identityServer.ts';
import { dependencies } from '../../../../test/testServer.ts';

const EMAIL = 'reem@example.com';

describe('a first provider sign-in', () => {
  it('creates an account without a password', async () => {
    const { body: session } = await postGoogleSignIn({ body: { language: 'en' } });

    const response = await createMemberApi(session.token).get('/me');

    expect(response.body).toMatchObject({
      authProvider: 'google',
      displayName: 'Reem Ahmad',
      language: 'en',
      hasPassword: false,
    });
  });

  it('creates one account from concurrent requests', async () => {
    const [first, second] = await Promise.all([postGoogleSignIn(), postGoogleSignIn()]);

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('truncates a name past the limit', async () => {
    const response = await postGoogleSignIn({ claims: { name: 'ن'.repeat(70) } });

    expect(response.body.user.displayName).toBe('ن'.repeat(60));
  });

  it('uses a neutral name when Apple supplies none', async () => {
    const response = await postAppleSignIn({ body: { displayName: '' } });

    expect(response.body.user.displayName).toBe('عضو في قريب');
  });

  it('mails a code to an address that the provider does not guarantee', async () => {
    const response = await postGoogleSignIn({ claims: { hd: undefined } });

    expect(response.body.user.emailVerified).toBe(false);
    expect(await receiveMailedCode(EMAIL)).toHaveLength(6);
  });
});

describe('a later provider sign-in', () => {
  it('finds the account by subject after the address has changed', async () => {
    const { body: session } = await postGoogleSignIn();

    const response = await postGoogleSignIn({ claims: { email: 'reem.ahmad@example.com' } });

    expect(response.body.user.id).toBe(session.user.id);
  });

  it('preserves the name that Apple supplied the first time', async () => {
    await postAppleSignIn({ body: { displayName: 'ريم' } });

    const response = await postAppleSignIn();

    expect(response.body.user.displayName).toBe('ريم');
  });
});

describe('linking by address', () => {
  it('leaves a verified account signed in on its other devices', async () => {
    const member = await createUser({ email: 'reem@gmail.com' });

    const response = await postGoogleSignIn({ claims: { email: 'Reem@Gmail.com', hd: undefined } });

    expect(response.body.user.id).toBe(member.id);
    await member.api.get('/me').expect(200);
  });

  it.each([
    ['Google does not host', () => postGoogleSignIn({ claims: { hd: undefined } })],
    ['Google has not verified', () => postGoogleSignIn({ claims: { email_verified: false } })],
    ['Apple has not verified', () => postAppleSignIn({ claims: { email_verified: 'false' } })],
  ])('is refused for an address that %s', async (_reason, postProviderSignIn) => {
    await createUser({ email: EMAIL });

    const response = await postProviderSignIn();

    expect(response.body.code).toBe('email_taken');
  });

  it('signs out whoever registered the address without verifying it', async () => {
    const registrant = await signUpUser({ email: EMAIL });

    await postGoogleSignIn();

    expect((await registrant.api.get('/me')).status).toBe(401);
  });

  it('erases the password of whoever registered the address without verifying it', async () => {
    const registrant = await signUpUser({ email: EMAIL });

    await postGoogleSignIn();

    expect((await postSignIn(EMAIL, registrant.password)).body.code).toBe('credentials_invalid');
  });

  it("ends for an unverified identity when the address's owner resets the password", async () => {
    await postGoogleSignIn({ claims: { hd: undefined } });

    await resetPasswordByMail(EMAIL, 'another horse');

    expect((await postGoogleSignIn({ claims: { hd: undefined } })).body.code).toBe('email_taken');
  });
});

describe('a provider that is not configured', () => {
  it('is reported as such', async () => {
    dependencies.identityVerifiers.apple = undefined;

    const response = await visitorApi.get('/auth/providers');

    expect(response.body).toEqual({ google: true, apple: false });
  });

  it('signs nobody in', async () => {
    dependencies.identityVerifiers.apple = undefined;

    const response = await postAppleSignIn();

    expect(response.status).toBe(503);
  });
});

describe("the visitor's city in a provider sign-in", () => {
  const profileCity = { city: 'Munich', lat: 48.1374, lng: 11.5755 };

  it('is stored in a new account', async () => {
    const response = await postGoogleSignIn({ body: { profileCity } });

    expect(response.body.user).toMatchObject(profileCity);
  });

  it('is not stored in an existing account', async () => {
    await postGoogleSignIn();

    const response = await postGoogleSignIn({ body: { profileCity } });

    expect(response.body.user.city).toBe('');
  });
});
