import { describe, expect, it } from 'vitest';

import { createUser, receiveMailedCode, signUpUser } from '../../../test/factories/users.ts';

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

  it('refuses to replace a verified address', async () => {
    const member = await createUser();

    const response = await member.api.put('/me/email').send({ email: 'reem@example.com' });

    expect(response.body).toMatchObject({ status: 409, code: 'email_already_verified' });
  });
});
