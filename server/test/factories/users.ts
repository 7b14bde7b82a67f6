import { randomUUID } from 'node:crypto';

import { issueBearerToken } from '../../src/http/authentication.ts';
import { createMemberApi, visitorApi } from '../apiClient.ts';
import { database, runQueuedJobs, smtpSink } from '../testServer.ts';

/** Later than any time that a test sets, so that the token does not expire. */
const TOKEN_LAST_USED_AT = new Date('2200-01-01');

/** Inserts a verified member. `api` sends requests with that member's token. */
export async function createUser(columns = {}) {
  const user = await database
    .insertInto('users')
    .values({ email: `${randomUUID()}@example.com`, displayName: 'Reem', emailVerified: true, ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await issueBearerToken(database, user.id, TOKEN_LAST_USED_AT);
  return { ...user, token, api: createMemberApi(token) };
}

/** Signs up through the API, which gives an unverified member with a password and a queued code mail. */
export async function signUpUser(fields = {}) {
  const input = { email: `${randomUUID()}@example.com`, password: 'correct horse', displayName: 'Reem', ...fields };
  const { body } = await visitorApi.post('/auth/signup').send(input).expect(201);
  return { ...body.user, password: input.password, api: createMemberApi(body.token) };
}

export async function receiveMailedCode(email) {
  await runQueuedJobs();
  return /^\d{6,}$/m.exec(smtpSink.listMail(email)[0].text)[0];
}
