import { describe, expect, it } from 'vitest';

import { createMemberApi, visitorApi } from '../../../../test/apiClient.ts';
import { postSignIn } from '../../../../test/factories/credentials.ts';
import { createUser, signUpUser } from '../../../../test/factories/users.ts';

describe('POST /auth/signup', () => {
  it('signs in an unverified member', async () => {
    const member = await signUpUser({ displayName: 'ريم' });

    const response = await member.api.get('/me');

    expect(response.body).toMatchObject({ displayName: 'ريم', emailVerified: false, language: 'ar', coinBalance: 0 });
  });

  it("stores the visitor's city", async () => {
    const profileCity = { city: 'Munich', lat: 48.1374, lng: 11.5755 };
    const member = await signUpUser({ profileCity });

    const response = await member.api.get('/me');

    expect(response.body).toMatchObject(profileCity);
  });

  it('rejects an address that differs from an existing one only in case and spaces', async () => {
    await signUpUser({ email: 'reem@example.com' });

    const response = await visitorApi
      .post('/auth/signup')
      .send({ email: ' Reem@Example.com ', password: 'correct horse', displayName: 'Reem' });

    expect(response.body).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it('does not count a taken address towards its code mail limit', async () => {
    const { email, api: holderApi } = await createUser({ emailVerified: false });
    const input = { email, password: 'correct horse', displayName: 'Reem' };
    await Promise.all(Array.from({ length: 5 }, () => visitorApi.post('/auth/signup').send(input).expect(409)));

    const response = await holderApi.post('/auth/verify/resend');

    expect(response.status).toBe(204);
  });

  it('rejects a list of addresses', async () => {
    const response = await visitorApi
      .post('/auth/signup')
      .send({ email: 'a@example.com,b@example.com', password: 'correct horse', displayName: 'Reem' });

    expect(response.body.errors).toEqual([{ path: 'email', code: 'email_invalid' }]);
  });
});

describe('POST /auth/login', () => {
  it('returns a token of the account', async () => {
    const member = await signUpUser();

    const { body: session } = await postSignIn(member.email, member.password);

    const response = await createMemberApi(session.token).get('/me');
    expect(response.body.id).toBe(member.id);
  });

  it('accepts an address pasted with a direction mark and capitals', async () => {
    const member = await signUpUser({ email: 'reem@example.com' });

    const response = await postSignIn('\u200FREEM@example.com ', member.password);

    expect(response.status).toBe(200);
  });

  it('does not trim the password', async () => {
    const member = await signUpUser({ password: ' correct horse ' });

    const response = await postSignIn(member.email, 'correct horse');

    expect(response.body).toMatchObject({ status: 422, code: 'credentials_invalid' });
  });

  it('responds to an unknown address as to a wrong password', async () => {
    const member = await signUpUser();

    const wrongPasswordResponse = await postSignIn(member.email, 'wrong password');
    const unknownAddressResponse = await postSignIn('nobody@example.com', 'wrong password');

    expect(unknownAddressResponse.body).toEqual(wrongPasswordResponse.body);
  });

  it('refuses the correct password after 10 failures', async () => {
    const member = await signUpUser();
    await Promise.all(Array.from({ length: 10 }, () => postSignIn(member.email, 'wrong password')));

    const response = await postSignIn(member.email, member.password);

    expect(response.status).toBe(429);
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('does not count successful sign-ins as failures', async () => {
    const member = await signUpUser();
    await Promise.all(Array.from({ length: 10 }, () => postSignIn(member.email, member.password)));

    const response = await postSignIn(member.email, member.password);

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the token', async () => {
    const member = await createUser();

    await member.api.post('/auth/logout').expect(204);

    const response = await member.api.get('/me');
    expect(response.status).toBe(401);
  });
});
