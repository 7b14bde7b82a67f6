import { describe, expect, it } from 'vitest';

import { postSignIn } from '../../test/factories/credentials.ts';
import { receiveMailedCode, signUpUser } from '../../test/factories/users.ts';
import { emailSchema } from './emails.ts';

describe('emailSchema', () => {
  it.each([
    ['Info@Bäckerei-Sham.example', 'info@xn--bckerei-sham-gcb.example'],
    ['info@ba\u0308ckerei-sham.example', 'info@xn--bckerei-sham-gcb.example'],
    ['mu\u0308ller@example.com', 'müller@example.com'],
    ["o'neil+shop@mail.example.com", "o'neil+shop@mail.example.com"],
  ])('reads %j as %j', (typedEmail, expectedEmail) => {
    expect(emailSchema.parse(typedEmail)).toBe(expectedEmail);
  });

  it.each([
    'info@bäckerei',
    'info@bäckerei sham.example',
    'info@bäckerei.example/kontakt',
    'info@bäckerei..example',
    'info..shop@example.com',
    'ليلى،سامر@example.com',
    'Layla <layla@example.com>',
    'layla@example.com\nBcc: samer@example.com',
  ])('refuses %j', typedEmail => {
    expect(emailSchema.safeParse(typedEmail).error.issues).toMatchObject([{ message: 'email_invalid' }]);
  });
});

describe('an internationalized address', () => {
  it.each(['info@bäckerei-sham.example', 'ليلى@مثال.إختبار'])('%s is verified by its mailed code', async email => {
    const member = await signUpUser({ email });

    await member.api.post('/auth/verify').send({ code: await receiveMailedCode(email) });

    expect((await member.api.get('/me')).body).toMatchObject({ email, emailVerified: true });
  });

  it('signs in to the account that was created with its Punycode form', async () => {
    const member = await signUpUser({ email: 'info@xn--bckerei-sham-gcb.example' });

    const response = await postSignIn('info@bäckerei-sham.example', member.password);

    expect(response.body.user.id).toBe(member.id);
  });
});
