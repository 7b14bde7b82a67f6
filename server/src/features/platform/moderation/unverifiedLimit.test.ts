import { describe, expect, it } from 'vitest';

import { createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

describe.each([
  [
    'ratings',
    (member, { store }) => member.api.post('/ratings').send({ targetType: 'store', targetId: store.id, stars: 5 }),
  ],
  ['claims', (member, { offer }) => member.api.post(`/offers/${offer.id}/claim`)],
])('%s from one IP address', (_name, sendRequest) => {
  async function sendUnverifiedRequests(subject, requestCount) {
    return Promise.all(
      Array.from({ length: requestCount }, async () =>
        sendRequest(await createUser({ emailVerified: false }), subject),
      ),
    );
  }

  it('ask one of six concurrent unverified members to verify', async () => {
    const responses = await sendUnverifiedRequests(await createStoreWithOffer(), 6);

    expect(responses.filter(response => !response.ok).map(response => response.body.code)).toEqual([
      'email_unverified',
    ]);
  });

  it('are not limited for a verified member', async () => {
    const subject = await createStoreWithOffer();
    await sendUnverifiedRequests(subject, 5);

    expect((await sendRequest(await createUser(), subject)).ok).toBe(true);
  });

  it('are limited for each subject separately', async () => {
    await sendUnverifiedRequests(await createStoreWithOffer(), 5);

    const [response] = await sendUnverifiedRequests(await createStoreWithOffer(), 1);

    expect(response.ok).toBe(true);
  });

  it('are accepted again after a day', async () => {
    const subject = await createStoreWithOffer();
    setCurrentTime('2030-01-01T12:00:00Z');
    await sendUnverifiedRequests(subject, 5);
    setCurrentTime('2030-01-02T12:00:00Z');

    const [response] = await sendUnverifiedRequests(subject, 1);

    expect(response.ok).toBe(true);
  });
});
