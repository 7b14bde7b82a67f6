import { Secret, TOTP } from 'otpauth';

import { database, dependencies } from '../testServer.ts';

export async function insertTotpSecret(admin) {
  const secret = new Secret().base32;
  await database.insertInto('secondFactors').values({ userId: admin.id, secret }).execute();
  return secret;
}

export function generateTotpCode(secret) {
  return new TOTP({ secret }).generate({ timestamp: dependencies.getCurrentTime().getTime() });
}
