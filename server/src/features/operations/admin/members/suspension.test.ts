import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import {
  createAdmin,
  listAdminEntries,
  postAdminAction,
  restoreMember,
  suspendMember,
} from '../../../../../test/factories/admins.ts';
import { createRating, createRatingTarget } from '../../../../../test/factories/ratings.ts';
import { createDraftStore, createPublishedStore, createUnclaimedStore } from '../../../../../test/factories/stores.ts';
import { createUser } from '../../../../../test/factories/users.ts';
import { runQueuedJobs } from '../../../../../test/testServer.ts';

async function getStore(api, store) {
  const { body } = await api.get(`/stores/${store.id}`);
  return body;
}

async function getRatingTotals({ targetType, targetId }) {
  const { body } = await visitorApi.get(`/${targetType}s/${targetId}`);
  return { ratingAvg: body.ratingAvg, ratingCount: body.ratingCount };
}

describe('suspending a member', () => {
  it('hides their stores with the reason', async () => {
    const { owner, store } = await createRatingTarget();

    await suspendMember(owner);

    expect(await getStore(visitorApi, store)).toMatchObject({ code: 'not_found' });
    expect(await getStore(owner.api, store)).toMatchObject({ status: 'hidden', hiddenReason: 'Advertising' });
  });

  it.each(['store', 'item'])('removes their rating from the average of a %s', async targetType => {
    const { target } = await createRatingTarget(targetType);
    await createRating(target, { stars: 5 });
    const { author } = await createRating(target, { stars: 1 });

    await suspendMember(author);

    expect(await getRatingTotals(target)).toEqual({ ratingAvg: 5, ratingCount: 1 });
  });

  it('leaves no visible rating from a simultaneous request', async () => {
    const [admin, member, { target }] = await Promise.all([createAdmin(), createUser(), createRatingTarget()]);

    await Promise.all([
      postAdminAction(admin, 'users', member.id, 'suspend').expect(204),
      member.api.post('/ratings').send({ ...target, stars: 1 }),
    ]);

    expect(await getRatingTotals(target)).toEqual({ ratingAvg: 0, ratingCount: 0 });
  });

  it('resolves the reports of what it hides', async () => {
    const { owner, target } = await createRatingTarget();
    await visitorApi.post('/reports').send({ ...target, reason: 'spam' });

    const admin = await suspendMember(owner);

    expect(await listAdminEntries(admin, 'reports', { status: 'closed' })).toMatchObject([{ resolution: 'actioned' }]);
  });

  it('is recorded and announced once when it is repeated', async () => {
    const member = await createUser();
    await suspendMember(member);

    const admin = await suspendMember(member);
    await runQueuedJobs();

    const { body: inbox } = await member.api.get('/me/notifications');
    expect(inbox.data).toMatchObject([{ kind: 'account_suspended', body: expect.stringContaining('Advertising') }]);
    expect(await listAdminEntries(admin, 'actions')).toMatchObject([
      { action: 'suspend', targetType: 'member', targetTitle: 'Reem', reason: 'Advertising' },
    ]);
  });

  it('is refused for an administrator', async () => {
    const admin = await createAdmin();

    const { body } = await postAdminAction(admin, 'users', admin.id, 'suspend');

    expect(body.code).toBe('member_is_admin');
  });

  it('keeps them from receiving a store', async () => {
    const member = await createUser();
    const store = await createUnclaimedStore();
    const admin = await suspendMember(member);

    const { body } = await admin.api.post(`/admin/api/stores/${store.id}/transfer`).send({ email: member.email });

    expect(body.code).toBe('member_suspended');
  });

  it('keeps their store from being restored alone', async () => {
    const { owner, store } = await createRatingTarget();
    const admin = await suspendMember(owner);

    const { body } = await postAdminAction(admin, 'stores', store.id, 'restore');

    expect(body.code).toBe('member_suspended');
  });

  it('keeps an appeal from restoring their rating alone', async () => {
    const { target } = await createRatingTarget();
    const { author, id: subjectId } = await createRating(target);
    const admin = await suspendMember(author);
    await author.api.post('/me/appeals').send({ subjectType: 'rating', subjectId, message: 'It is honest' });
    const [appeal] = await listAdminEntries(admin, 'appeals');

    const { body } = await admin.api.post(`/admin/api/appeals/${appeal.id}/approve`).send({ answer: 'Agreed' });

    expect(body.code).toBe('member_suspended');
  });

  it('stops hiding a once-unclaimed store when they delete the account', async () => {
    const [admin, owner, store] = await Promise.all([createAdmin(), createUser(), createUnclaimedStore()]);
    await admin.api.post(`/admin/api/stores/${store.id}/transfer`).send({ email: owner.email }).expect(204);
    await suspendMember(owner);

    await owner.api.delete('/me').expect(204);

    expect(await getStore(visitorApi, store)).toMatchObject({ status: 'published' });
  });

  it('stops hiding a store that goes to another owner', async () => {
    const { owner, store } = await createRatingTarget();
    const { email } = await createUser();
    const admin = await suspendMember(owner);

    await admin.api.post(`/admin/api/stores/${store.id}/transfer`).send({ email }).expect(204);

    expect(await getStore(visitorApi, store)).toMatchObject({ status: 'published' });
  });
});

describe('restoring a member', () => {
  it.each([
    ['published', createPublishedStore],
    ['draft', createDraftStore],
  ])('returns a %s store to that status', async (status, createStore) => {
    const owner = await createUser();
    const store = await createStore(owner);
    await suspendMember(owner);

    await restoreMember(owner);

    expect(await getStore(owner.api, store)).toMatchObject({ status, hiddenReason: null });
  });

  it('returns their rating to the average', async () => {
    const { target } = await createRatingTarget();
    const { author } = await createRating(target, { stars: 2 });
    await suspendMember(author);

    await restoreMember(author);

    expect(await getRatingTotals(target)).toEqual({ ratingAvg: 2, ratingCount: 1 });
  });

  it('leaves a store that was hidden before the suspension', async () => {
    const { owner, store } = await createRatingTarget();
    await postAdminAction(await createAdmin(), 'stores', store.id, 'hide');
    await suspendMember(owner);

    await restoreMember(owner);

    expect(await getStore(owner.api, store)).toMatchObject({ status: 'hidden' });
  });

  it('leaves a store that was hidden individually during the suspension', async () => {
    const { owner, store } = await createRatingTarget();
    const admin = await suspendMember(owner);
    await postAdminAction(admin, 'stores', store.id, 'hide');

    await restoreMember(owner);

    expect(await getStore(owner.api, store)).toMatchObject({ status: 'hidden' });
  });

  it('leaves a rating that was hidden before the suspension', async () => {
    const { target } = await createRatingTarget();
    const { author, ...rating } = await createRating(target);
    await postAdminAction(await createAdmin(), 'ratings', rating.id, 'hide');
    await suspendMember(author);

    await restoreMember(author);

    expect(await getRatingTotals(target)).toEqual({ ratingAvg: 0, ratingCount: 0 });
  });
});
