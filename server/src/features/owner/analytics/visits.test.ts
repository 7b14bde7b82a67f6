import { beforeEach, describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createOwnerWithStore } from '../../../../test/factories/promotions.ts';
import { createDraftStore, createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { createVisit, getAnalytics } from '../../../../test/factories/visits.ts';
import { database, runQueuedJobs, setCurrentTime } from '../../../../test/testServer.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import { visitKeyPruningJob } from './jobs.ts';

async function countViews(owner, store) {
  return (await getAnalytics(owner, store)).totals.views;
}

function listVisitKeys() {
  return database.selectFrom('visitKeys').selectAll().execute();
}

beforeEach(() => setCurrentTime('2027-02-12T12:00Z'));

describe('POST /stores/:id/visit', () => {
  it.each([
    ['2027-02-12T23:30Z', '2027-02-13T09:00Z', 1],
    ['2027-02-12T22:30Z', '2027-02-12T23:30Z', 2],
  ])("counts a member's views of a Berlin store at %s and %s as %i", async (firstTime, secondTime, expectedCount) => {
    const { owner, store } = await createOwnerWithStore();
    const member = await createUser();

    setCurrentTime(firstTime);
    await createVisit(store, { member, deviceId: 'phone' });
    setCurrentTime(secondTime);
    await createVisit(store, { member, deviceId: 'phone' });

    expect(await countViews(owner, store)).toBe(expectedCount);
  });

  it('counts one member on 20 devices at once as one view', async () => {
    const { owner, store } = await createOwnerWithStore();
    const member = await createUser();

    await Promise.all(Array.from({ length: 20 }, () => createVisit(store, { member })));

    expect(await countViews(owner, store)).toBe(1);
  });

  it('counts 20 simultaneous visitors as 20 views', async () => {
    const { owner, store } = await createOwnerWithStore();

    await Promise.all(Array.from({ length: 20 }, () => createVisit(store)));

    expect(await countViews(owner, store)).toBe(20);
  });

  it('does not count a visitor again after signing in', async () => {
    const { owner, store } = await createOwnerWithStore();

    await createVisit(store, { deviceId: 'phone' });
    await createVisit(store, { deviceId: 'phone', member: await createUser() });

    expect(await countViews(owner, store)).toBe(1);
  });

  it('counts one device for each store', async () => {
    const { owner, store } = await createOwnerWithStore();

    await createVisit(await createPublishedStore(owner), { deviceId: 'phone' });
    await createVisit(store, { deviceId: 'phone' });

    expect(await countViews(owner, store)).toBe(1);
  });

  it('counts each kind once for a device', async () => {
    const { owner, store } = await createOwnerWithStore();
    const kinds = ['view', 'mapTap', 'call', 'whatsapp', 'directions'];

    await Promise.all([...kinds, ...kinds].map(kind => createVisit(store, { kind, deviceId: 'phone' })));

    expect((await getAnalytics(owner, store)).totals).toMatchObject({
      views: 1,
      mapTaps: 1,
      calls: 1,
      whatsappTaps: 1,
      directions: 1,
    });
  });

  it("does not count the owner's view", async () => {
    const { owner, store } = await createOwnerWithStore();

    await createVisit(store, { member: owner });

    expect(await countViews(owner, store)).toBe(0);
  });

  it('does not reveal a draft', async () => {
    const draft = await createDraftStore(await createUser());

    const response = await visitorApi.post(`/stores/${draft.id}/visit`).send({ deviceId: 'phone' });

    expect(response.status).toBe(404);
  });

  it('refuses the 601st visit of visitors from one address', async () => {
    const { store } = await createOwnerWithStore();
    await createVisit(store);
    await database.updateTable('rateLimits').set({ points: 599 }).where('key', 'like', 'visits:%').execute();
    await createVisit(store);

    const response = await visitorApi.post(`/stores/${store.id}/visit`).send({ deviceId: 'phone' });

    expect(response.status).toBe(429);
  });
});

describe('visit keys', () => {
  it('do not contain the device id', async () => {
    const { store } = await createOwnerWithStore();

    await createVisit(store, { deviceId: 'phone' });

    expect(await listVisitKeys()).toEqual([
      { keyHash: expect.stringMatching(/^[0-9a-f]{64}$/), userId: null, expiresAt: expect.any(Date) },
    ]);
  });

  it('are deleted with their user', async () => {
    const { store } = await createOwnerWithStore();
    const member = await createUser();
    await createVisit(store, { member });

    await member.api.delete('/me').expect(204);

    expect(await listVisitKeys()).toEqual([]);
  });

  it.each([
    ['2027-02-12T22:59Z', 1],
    ['2027-02-12T23:00Z', 0],
  ])('are pruned when the Berlin day ends: at %s, %i remain', async (pruningTime, expectedCount) => {
    const { store } = await createOwnerWithStore();
    await createVisit(store);

    setCurrentTime(pruningTime);
    await enqueueJob(database, visitKeyPruningJob, {});
    await runQueuedJobs();

    expect(await listVisitKeys()).toHaveLength(expectedCount);
  });
});
