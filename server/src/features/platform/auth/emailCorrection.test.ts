import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createUser, receiveMailedCode, signUpUser } from '../../../../test/factories/users.ts';

describe('PUT /me/email', () => {
  it('mails a code that verifies the new address', async () => {
    const member = await signUpUser();
    await member.api.put('/me/email').send({ email: ' Reem@Example.com' }).expect(200);

    const response = await member.api.post('/auth/verify').send({ code: await receiveMailedCode('reem@example.com') });

    expect(response.body).toMatchObject({ email: 'reem@example.com', emailVerified: true });
  });

  it('invalidates the code that the previous address received', async () => {
    const member = await signUpUser();
    const code = await receiveMailedCode(member.email);
    await member.api.put('/me/email').send({ email: 'reem@example.com' }).expect(200);

    const response = await member.api.post('/auth/verify').send({ code });

    expect(response.body.code).toBe('code_invalid');
  });

  it("rejects another account's address", async () => {
    const { email } = await createUser();
    const member = await createUser({ emailVerified: false });

    const response = await member.api.put('/me/email').send({ email });

    expect(response.body).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it("does not count another account's address towards its code mail limit", async () => {
    const { email, api: holderApi } = await createUser({ emailVerified: false });
    const member = await createUser({ emailVerified: false });
    await Promise.all(Array.from({ length: 5 }, () => member.api.put('/me/email').send({ email }).expect(409)));

    const response = await holderApi.post('/auth/verify/resend');

    expect(response.status).toBe(204);
  });

  it("does not count a verified member's request towards the code mail limit of the address", async () => {
    const email = 'reem@example.com';
    const member = await createUser();
    await Promise.all(Array.from({ length: 5 }, () => member.api.put('/me/email').send({ email }).expect(409)));

    const response = await visitorApi
      .post('/auth/signup')
      .send({ email, password: 'correct horse', displayName: 'Reem' });

    expect(response.status).toBe(201);
  });

  it("accepts the caller's current address", async () => {
    const member = await createUser({ emailVerified: false });

    const response = await member.api.put('/me/email').send({ email: member.email });

    expect(response.status).toBe(200);
  });

  it('refuses to replace a verified address', async () => {
    const member = await createUser();

    const response = await member.api.put('/me/email').send({ email: 'reem@example.com' });

    expect(response.body).toMatchObject({ status: 409, code: 'email_already_verified' });
  });
});
