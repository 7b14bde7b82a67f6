import { randomBytes } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createAdmin } from '../../../../../test/factories/admins.ts';
import { generateTotpCode, insertTotpSecret } from '../../../../../test/factories/secondFactors.ts';
import { database, dependencies, logLines } from '../../../../../test/testServer.ts';
import { isSecondFactorSatisfied } from './totp.ts';

beforeEach(() => {
  dependencies.settings.totpEncryptionKey = randomBytes(32);
  vi.spyOn(dependencies, 'isSecondFactorSatisfied').mockImplementation(isSecondFactorSatisfied);
});

async function requestSecret(admin) {
  const { body } = await admin.api.post('/auth/second-factor/challenge').expect(200);
  return body.enrollment.secret;
}

function postCode(admin, secret) {
  return admin.api.post('/auth/second-factor/verify').send({ code: generateTotpCode(secret) });
}

async function getStoredSecret() {
  const { secret } = await database.selectFrom('secondFactors').select('secret').executeTakeFirstOrThrow();
  return secret;
}

describe('with TOTP_ENCRYPTION_KEY', () => {
  it('the database does not hold a new secret as plain text', async () => {
    const secret = await requestSecret(await createAdmin());

    expect(await getStoredSecret()).not.toContain(secret);
  });

  it('a code of an encrypted secret is accepted', async () => {
    const admin = await createAdmin();

    const response = await postCode(admin, await requestSecret(admin));

    expect(response.status).toBe(204);
  });

  it('an unencrypted secret is encrypted at its next use', async () => {
    const admin = await createAdmin();
    const secret = await insertTotpSecret(admin);

    await postCode(admin, secret).expect(204);

    expect(await getStoredSecret()).not.toContain(secret);
  });

  it.each([
    ['changed', randomBytes(32)],
    ['removed', undefined],
  ])('the log names the setting after it is %s', async (_change, encryptionKey) => {
    const admin = await createAdmin();
    const secret = await requestSecret(admin);
    dependencies.settings.totpEncryptionKey = encryptionKey;

    await postCode(admin, secret).expect(500);

    expect(logLines.join('')).toContain('TOTP_ENCRYPTION_KEY');
  });
});
