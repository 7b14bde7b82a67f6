import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createBanner } from '../../../../test/factories/content.ts';
import { createRating, createRatingTarget, hideRating } from '../../../../test/factories/ratings.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database } from '../../../../test/testServer.ts';

async function createTarget(targetType = 'store') {
  if (targetType === 'banner') {
    return { targetType, targetId: (await createBanner()).id };
  }
  if (targetType === 'rating') {
    return { targetType, targetId: (await createRating(await createTarget())).id };
  }
  return (await createRatingTarget(targetType)).target;
}

function postReport(api, target, fields = {}) {
  return api.post('/reports').send({ ...target, reason: 'spam', ...fields });
}

function listReports() {
  return database.selectFrom('reports').selectAll().execute();
}

function exhaustVisitorLimit(target) {
  return Promise.all(Array.from({ length: 20 }, () => postReport(visitorApi, target).expect(204)));
}

describe.each(['store', 'item', 'rating', 'banner'])('POST /reports for a %s', targetType => {
  it("stores a visitor's report as open", async () => {
    const target = await createTarget(targetType);

    await postReport(visitorApi, target, { reason: 'fraud', note: ' يطلب تحويلًا مسبقًا ' }).expect(204);

    expect(await listReports()).toMatchObject([
      { ...target, reporterId: null, reason: 'fraud', note: 'يطلب تحويلًا مسبقًا', resolvedAt: null },
    ]);
  });

  it('responds with 404 for an unknown targetId', async () => {
    const response = await postReport(visitorApi, { targetType, targetId: randomUUID() });

    expect(response.status).toBe(404);
  });
});

describe('POST /reports', () => {
  it('responds with 404 for an item of an unpublished store', async () => {
    const { owner, store, target } = await createRatingTarget('item');
    await owner.api.post(`/stores/${store.id}/unpublish`).expect(200);

    const response = await postReport(visitorApi, target);

    expect(response.status).toBe(404);
  });

  it('responds with 404 for a hidden rating', async () => {
    const rating = await createRating(await createTarget());
    await hideRating(rating);

    const response = await postReport(visitorApi, { targetType: 'rating', targetId: rating.id });

    expect(response.status).toBe(404);
  });

  it('rejects a note of 501 characters', async () => {
    const response = await postReport(visitorApi, await createTarget(), { note: 'x'.repeat(501) }).expect(422);

    expect(response.body.errors).toMatchObject([{ path: 'note', code: 'too_long' }]);
  });

  it("rejects a visitor's 21st report in an hour", async () => {
    const target = await createTarget();
    await exhaustVisitorLimit(target);

    const response = await postReport(visitorApi, target);

    expect(response.status).toBe(429);
  });

  it("accepts a member's report from an address whose visitors have reached the limit", async () => {
    const target = await createTarget();
    await exhaustVisitorLimit(target);

    const response = await postReport((await createUser()).api, target);

    expect(response.status).toBe(204);
  });
});

describe("a member's repeated report", () => {
  it('replaces the open one', async () => {
    const [member, target] = [await createUser(), await createTarget()];
    await postReport(member.api, target, { reason: 'spam', note: 'First' }).expect(204);

    await postReport(member.api, target, { reason: 'closed', note: 'Second' }).expect(204);

    expect(await listReports()).toMatchObject([{ reporterId: member.id, reason: 'closed', note: 'Second' }]);
  });

  it('preserves the earlier note when it has none', async () => {
    const [member, target] = [await createUser(), await createTarget()];
    await postReport(member.api, target, { note: 'First' }).expect(204);

    await postReport(member.api, target, { note: '' }).expect(204);

    expect(await listReports()).toMatchObject([{ note: 'First' }]);
  });

  it('is stored once when the requests are concurrent', async () => {
    const [member, target] = [await createUser(), await createTarget()];

    await Promise.all(Array.from({ length: 5 }, () => postReport(member.api, target).expect(204)));

    expect(await listReports()).toHaveLength(1);
  });

  it('opens a new report after the earlier one is resolved', async () => {
    const [member, target] = [await createUser(), await createTarget()];
    await postReport(member.api, target).expect(204);
    await database.updateTable('reports').set({ resolution: 'dismissed', resolvedAt: new Date() }).execute();

    await postReport(member.api, target).expect(204);

    expect(await listReports()).toHaveLength(2);
  });
});

describe('POST /reports with an Idempotency-Key', () => {
  function postWithKey(api, target) {
    return postReport(api, target).set('Idempotency-Key', 'form-1').expect(204);
  }

  it("stores a visitor's retried report once", async () => {
    const target = await createTarget();

    await Promise.all([postWithKey(visitorApi, target), postWithKey(visitorApi, target)]);

    expect(await listReports()).toHaveLength(1);
  });

  it('stores a report for each target', async () => {
    await postWithKey(visitorApi, await createTarget());
    await postWithKey(visitorApi, await createTarget());

    expect(await listReports()).toHaveLength(2);
  });
});
