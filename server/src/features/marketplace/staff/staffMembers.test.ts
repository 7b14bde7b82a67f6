import { describe, expect, it } from 'vitest';

import { createAdmin, restoreMember, suspendMember } from '../../../../test/factories/admins.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createClaim, createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { createRating } from '../../../../test/factories/ratings.ts';
import { createInvitation, createStaffMember } from '../../../../test/factories/staff.ts';
import { createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { runQueuedJobs } from '../../../../test/testServer.ts';

async function createStaffedStore(role = 'cashier') {
  const { owner, store, offer } = await createStoreWithOffer();
  const { code } = await createClaim(await createUser(), offer);
  const member = await createStaffMember(store, role);
  return { owner, store, member, redeemClaim: () => member.api.post(`/stores/${store.id}/redemptions`).send({ code }) };
}

async function postAsAdmin(path, body = {}) {
  const response = await (await createAdmin()).api.post(`/admin/api/${path}`).send(body);
  expect(response.ok).toBe(true);
}

async function listMemberships(member) {
  return (await member.api.get('/me/staff-memberships').expect(200)).body.data;
}

describe.each([
  ['removal', ({ owner, member }) => owner.api.delete(`/staff-members/${member.staffId}`).expect(204)],
  ['leaving', ({ member }) => member.api.delete(`/me/staff-memberships/${member.staffId}`).expect(204)],
  [
    'a transfer of the store',
    async ({ store }) => postAsAdmin(`stores/${store.id}/transfer`, { email: (await createUser()).email }),
  ],
])('a staff member, after %s,', (_description, endMembership) => {
  it('is refused with the token that they already had', async () => {
    const entities = await createStaffedStore();

    await endMembership(entities);

    expect((await entities.redeemClaim()).status).toBe(403);
  });

  it("keeps no notification of the store's reviews", async () => {
    const entities = await createStaffedStore('manager');
    await createRating({ targetType: 'store', targetId: entities.store.id });
    await runQueuedJobs();

    await endMembership(entities);

    expect(await receiveNotifications(entities.member)).not.toContainEqual(expect.objectContaining({ kind: 'review' }));
  });
});

describe('the end of a membership', () => {
  it('notifies a removed member', async () => {
    const { owner, member } = await createStaffedStore();

    await owner.api.delete(`/staff-members/${member.staffId}`).expect(204);

    expect(await receiveNotifications(member)).toMatchObject([{ kind: 'staff_removed' }]);
  });

  it('notifies the owner when the member leaves', async () => {
    const { owner, member } = await createStaffedStore();

    await member.api.delete(`/me/staff-memberships/${member.staffId}`).expect(204);

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'staff_left' }]);
  });

  it("follows the deletion of the owner's account", async () => {
    const { owner, member } = await createStaffedStore();

    await owner.api.delete('/me').expect(204);

    expect(await listMemberships(member)).toEqual([]);
  });

  it('gives a manager who becomes the owner only that news', async () => {
    const { store, member } = await createStaffedStore('manager');

    await postAsAdmin(`stores/${store.id}/transfer`, { email: member.email });

    expect(await receiveNotifications(member)).toMatchObject([{ kind: 'ownership_granted' }]);
  });

  it("leaves a new owner none of the former owner's staff and invitations", async () => {
    const { owner, store } = await createStaffedStore();
    await createInvitation(owner, store);
    const newOwner = await createUser();

    await postAsAdmin(`stores/${store.id}/transfer`, { email: newOwner.email });

    expect((await newOwner.api.get(`/stores/${store.id}/staff`)).body).toEqual({ members: [], invitations: [] });
  });
});

describe('PATCH /staff-members/:id', () => {
  it("takes a manager's rights from a new cashier", async () => {
    const { owner, store, member } = await createStaffedStore('manager');

    await owner.api.patch(`/staff-members/${member.staffId}`).send({ role: 'cashier' }).expect(204);

    expect((await member.api.get(`/stores/${store.id}`)).body.allowedActions).toEqual(['redeem']);
  });

  it('notifies the member once when it is repeated', async () => {
    const { owner, member } = await createStaffedStore();
    const changeRole = () => owner.api.patch(`/staff-members/${member.staffId}`).send({ role: 'manager' }).expect(204);

    await changeRole();
    await changeRole();

    expect(await receiveNotifications(member)).toMatchObject([{ kind: 'staff_made_manager' }]);
  });

  it('refuses a cashier who changes their own role', async () => {
    const { member } = await createStaffedStore();

    const response = await member.api.patch(`/staff-members/${member.staffId}`).send({ role: 'manager' });

    expect(response.status).toBe(403);
  });
});

describe('a suspension', () => {
  it('of the owner leaves a manager no action', async () => {
    const { owner, member } = await createStaffedStore('manager');

    await suspendMember(owner);

    expect(await listMemberships(member)).toMatchObject([{ store: { allowedActions: [] } }]);
  });

  it('of the owner ends for the staff when the owner is restored', async () => {
    const { owner, redeemClaim } = await createStaffedStore();
    await suspendMember(owner);

    await restoreMember(owner);

    expect((await redeemClaim()).ok).toBe(true);
  });

  it('of a manager leaves the store published', async () => {
    const { owner, store, member } = await createStaffedStore('manager');

    await suspendMember(member);

    expect((await owner.api.get(`/stores/${store.id}`)).body.status).toBe('published');
  });
});

describe("an administrator's decision", () => {
  it('to close a store keeps its staff for when the owner reopens it', async () => {
    const { owner, store, member } = await createStaffedStore();
    await postAsAdmin(`stores/${store.id}/close`);

    await owner.api.post(`/stores/${store.id}/publish`).expect(200);

    expect(await listMemberships(member)).toMatchObject([{ store: { allowedActions: ['redeem'] } }]);
  });

  it("to merge a duplicate drops the staff's ratings of it", async () => {
    const { store, member } = await createStaffedStore();
    const duplicate = await createUnclaimedStore();
    await member.api.post('/ratings').send({ targetType: 'store', targetId: duplicate.id, stars: 5 }).expect(200);

    await postAsAdmin(`stores/${duplicate.id}/merge`, { targetId: store.id });

    expect((await member.api.get(`/stores/${store.id}`)).body.ratingCount).toBe(0);
  });
});
