import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database } from '../../../../test/testServer.ts';

function listFeedback() {
  return database.selectFrom('feedback').selectAll().execute();
}

describe('POST /feedback', () => {
  it("stores a member's message with its sender", async () => {
    const member = await createUser();

    await member.api.post('/feedback').send({ topic: 'suggestion', message: 'أضيفوا مالمو' }).expect(204);

    expect(await listFeedback()).toMatchObject([{ userId: member.id, topic: 'suggestion', message: 'أضيفوا مالمو' }]);
  });

  it("stores a visitor's message with the normalized contactEmail", async () => {
    await visitorApi.post('/feedback').send({ message: 'Hello', contactEmail: ' Layla@Example.com ' }).expect(204);

    expect(await listFeedback()).toMatchObject([{ userId: null, contactEmail: 'layla@example.com' }]);
  });

  it.each([
    ['a blank message', { message: ' \n' }, { path: 'message', code: 'required' }],
    ['a message of 2001 characters', { message: 'x'.repeat(2001) }, { path: 'message', code: 'too_long' }],
    ['an invalid address', { message: 'Hi', contactEmail: 'layla@' }, { path: 'contactEmail', code: 'email_invalid' }],
  ])('rejects %s', async (_description, input, expectedError) => {
    const response = await visitorApi.post('/feedback').send(input).expect(422);

    expect(response.body.errors).toMatchObject([expectedError]);
  });

  it("rejects a visitor's 21st message in an hour", async () => {
    const sendFeedback = () => visitorApi.post('/feedback').send({ message: 'Hello' });
    await Promise.all(Array.from({ length: 20 }, () => sendFeedback().expect(204)));

    const response = await sendFeedback();

    expect(response.status).toBe(429);
  });
});

describe('POST /feedback with an Idempotency-Key', () => {
  function postFeedback(api, message) {
    return api.post('/feedback').set('Idempotency-Key', 'form-1').send({ message }).expect(204);
  }

  it('stores one message, with the text of the retry', async () => {
    await postFeedback(visitorApi, 'Helo');

    await postFeedback(visitorApi, 'Hello');

    expect(await listFeedback()).toMatchObject([{ message: 'Hello' }]);
  });

  it("does not replace another sender's message", async () => {
    await postFeedback((await createUser()).api, 'From a member');

    await postFeedback(visitorApi, 'From a visitor');

    expect(await listFeedback()).toHaveLength(2);
  });
});
