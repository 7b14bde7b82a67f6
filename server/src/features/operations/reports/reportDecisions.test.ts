import { beforeEach, describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries, postAdminAction } from '../../../../test/factories/admins.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createOffer } from '../../../../test/factories/offers.ts';
import { createRating, createRatingTarget } from '../../../../test/factories/ratings.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { onMail, runQueuedJobs } from '../../../../test/testServer.ts';

const NOTICE = {
  reason: 'illegal',
  note: 'Counterfeit medicine',
  notifierName: 'Huda Saleh',
  notifierEmail: 'huda@example.com',
  isInGoodFaith: true,
};

let admin, owner, store, target;

beforeEach(async () => {
  admin = await createAdmin();
  ({ owner, store, target } = await createRatingTarget());
});

async function createReport(fields, api = visitorApi) {
  await api
    .post('/reports')
    .send({ ...target, reason: 'spam', ...fields })
    .expect(204);
  const [report] = await listAdminEntries(admin, 'reports');
  return report;
}

describe('a report', () => {
  it('can name an offer', async () => {
    const offer = await createOffer(owner, store);

    const report = await createReport({ targetType: 'offer', targetId: offer.id });

    expect(report.target).toMatchObject({ title: offer.title, authorId: owner.id });
  });

  it("can name an owner's reply", async () => {
    const rating = await createRating(target, { text: 'Cold food' });
    await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Liar' }).expect(200);

    const report = await createReport({ targetType: 'reply', targetId: rating.id });

    expect(report.target).toMatchObject({ text: 'Liar', reviewText: 'Cold food', authorId: owner.id });
  });

  it('can name a member', async () => {
    const rating = await createRating(target);

    const report = await createReport({ targetType: 'member', targetId: rating.userId });

    expect(report.target).toMatchObject({ title: rating.authorName, authorEmail: rating.author.email });
  });
});

describe('a reporter', () => {
  it('is told of a dismissal', async () => {
    const reporter = await createUser();
    const report = await createReport({}, reporter.api);

    await postAdminAction(admin, 'reports', report.id, 'dismiss');

    expect(await receiveNotifications(reporter)).toMatchObject([
      { kind: 'report_dismissed', body: expect.stringContaining(store.name) },
    ]);
  });

  it('is told when the target is hidden', async () => {
    const reporter = await createUser();
    await createReport({}, reporter.api);

    await postAdminAction(admin, 'stores', store.id, 'hide');

    expect(await receiveNotifications(reporter)).toMatchObject([{ kind: 'report_actioned' }]);
  });
});

describe('a notice of illegal content', () => {
  it.each([
    ['note', ' '],
    ['notifierName', ''],
    ['notifierEmail', undefined],
    ['isInGoodFaith', false],
  ])('requires %s', async (path, value) => {
    const { body } = await visitorApi.post('/reports').send({ ...target, ...NOTICE, [path]: value });

    expect(body.errors).toEqual([{ path, code: 'required' }]);
  });

  it('shows its notifier to the administrator', async () => {
    expect(await createReport(NOTICE)).toMatchObject({ notifierName: 'Huda Saleh', notifierEmail: 'huda@example.com' });
  });

  it('has its decision mailed to the notifier', async () => {
    const report = await createReport(NOTICE);

    await postAdminAction(admin, 'reports', report.id, 'resolve');
    await runQueuedJobs();

    expect(onMail).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ to: 'huda@example.com', text: expect.stringContaining('have acted on it') }),
    );
  });
});
