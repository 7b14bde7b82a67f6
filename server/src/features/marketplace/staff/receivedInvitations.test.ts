import { describe, expect, it } from 'vitest';

import { suspendMember } from '../../../../test/factories/admins.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createClaim, createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { createInvitation, createStaffMember } from '../../../../test/factories/staff.ts';
import { createUser, receiveMailedCode, signUpUser } from '../../../../test/factories/users.ts';
import { database, runQueuedJobs, setCurrentTime } from '../../../../test/testServer.ts';
import { MAX_MEMBERSHIPS_PER_USER } from './receivedInvitations.ts';

async function createInvitedMember(columns = {}) {
  const { owner, store, offer } = await createStoreWithOffer();
  const member = await createUser(columns);
  return { owner, store, offer, member, invitation: await createInvitation(owner, store, { email: member.email }) };
}

function postAcceptance(member, { id }) {
  return member.api.post(`/staff-invitations/${id}/accept`);
}

async function listEntries(member, path) {
  return (await member.api.get(path).expect(200)).body.data;
}

describe('GET /me/staff-invitations', () => {
  it('lists a pending invitation with its store', async () => {
    const { member, store, invitation } = await createInvitedMember();

    expect(await listEntries(member, '/me/staff-invitations')).toMatchObject([
      { id: invitation.id, role: 'cashier', store: { name: store.name } },
    ]);
  });

  it('is empty for an account that has not verified the address', async () => {
    const { member } = await createInvitedMember({ emailVerified: false });

    expect(await listEntries(member, '/me/staff-invitations')).toEqual([]);
  });
});

describe('POST /staff-invitations/:id/accept', () => {
  it('gives the role to someone who signs up and verifies after the invitation', async () => {
    const { owner, store } = await createStoreWithOffer();
    const invitation = await createInvitation(owner, store, { email: 'Omar@example.com' });
    await runQueuedJobs();
    const member = await signUpUser({ email: 'omar@Example.com' });
    await member.api
      .post('/auth/verify')
      .send({ code: await receiveMailedCode(member.email) })
      .expect(200);

    await postAcceptance(member, invitation).expect(204);

    expect(await listEntries(member, '/me/staff-memberships')).toMatchObject([
      { role: 'cashier', store: { id: store.id, allowedActions: ['redeem'] } },
    ]);
  });

  it('refuses an account that has not verified the address', async () => {
    const { member, invitation } = await createInvitedMember({ emailVerified: false });

    expect((await postAcceptance(member, invitation)).body.code).toBe('email_unverified');
  });

  it('refuses an expired invitation', async () => {
    const { member, invitation } = await createInvitedMember();
    setCurrentTime(invitation.expiresAt);

    expect((await postAcceptance(member, invitation)).body.code).toBe('invitation_closed');
  });

  it.each([
    ['revoked', ({ owner, invitation }) => owner.api.delete(`/staff-invitations/${invitation.id}`).expect(204)],
    ['from an owner who is now suspended', ({ owner }) => suspendMember(owner)],
  ])('does not find an invitation that is %s', async (_description, withdrawInvitation) => {
    const entities = await createInvitedMember();
    await withdrawInvitation(entities);

    expect((await postAcceptance(entities.member, entities.invitation)).status).toBe(404);
  });

  it('succeeds for each of two concurrent requests', async () => {
    const { member, invitation } = await createInvitedMember();

    const responses = await Promise.all([postAcceptance(member, invitation), postAcceptance(member, invitation)]);

    expect(responses.map(response => response.status)).toEqual([204, 204]);
  });

  it('does not readmit a removed member', async () => {
    const { owner, member, invitation } = await createInvitedMember();
    await postAcceptance(member, invitation).expect(204);
    await owner.api.delete(`/staff-members/${invitation.id}`).expect(204);

    expect((await postAcceptance(member, invitation)).status).toBe(404);
  });

  it('refuses a member who has reached the limit of memberships', async () => {
    const { owner, member, invitation } = await createInvitedMember();
    const branches = Array(MAX_MEMBERSHIPS_PER_USER).fill({ ownerId: owner.id, name: 'Branch' });
    for (const branch of await database.insertInto('stores').values(branches).returning('id').execute()) {
      await createStaffMember(branch, 'cashier', member);
    }

    expect((await postAcceptance(member, invitation)).body.code).toBe('membership_limit_reached');
  });

  it('notifies the owner', async () => {
    const { owner, member, invitation } = await createInvitedMember({ displayName: 'Huda' });

    await postAcceptance(member, invitation).expect(204);

    expect(await receiveNotifications(owner)).toMatchObject([
      { kind: 'staff_joined', title: expect.stringContaining('Huda') },
    ]);
  });

  it('removes the invitation from the inbox', async () => {
    const { member, invitation } = await createInvitedMember();
    await runQueuedJobs();

    await postAcceptance(member, invitation).expect(204);

    expect(await receiveNotifications(member)).toEqual([]);
  });

  it('is announced as deleting ratings only to a member who has one', async () => {
    const { member, store, invitation } = await createInvitedMember();
    const getInvitation = async () => (await member.api.get(`/staff-invitations/${invitation.id}`)).body;
    expect(await getInvitation()).toMatchObject({ hasRatings: false });

    await member.api.post('/ratings').send({ targetType: 'store', targetId: store.id, stars: 5 }).expect(200);

    expect(await getInvitation()).toMatchObject({ hasRatings: true });
  });

  it("deletes the member's earlier rating of the store", async () => {
    const { member, store, invitation } = await createInvitedMember();
    await member.api.post('/ratings').send({ targetType: 'store', targetId: store.id, stars: 5 }).expect(200);

    await postAcceptance(member, invitation).expect(204);

    expect((await member.api.get(`/stores/${store.id}`)).body.ratingCount).toBe(0);
  });
});

describe('a claim from before the member joined', () => {
  async function createStaffClaim() {
    const entities = await createInvitedMember();
    const { code } = await createClaim(entities.member, entities.offer);
    await postAcceptance(entities.member, entities.invitation).expect(204);
    return { ...entities, redeemAs: user => user.api.post(`/stores/${entities.store.id}/redemptions`).send({ code }) };
  }

  it('cannot be redeemed by its holder', async () => {
    const { member, redeemAs } = await createStaffClaim();

    expect((await redeemAs(member)).body.code).toBe('own_claim');
  });

  it('can be redeemed by the owner', async () => {
    const { owner, redeemAs } = await createStaffClaim();

    expect((await redeemAs(owner)).body.status).toBe('redeemed');
  });
});

describe('POST /staff-invitations/:id/decline', () => {
  it('shows the owner that the invitation is declined', async () => {
    const { owner, store, member, invitation } = await createInvitedMember();

    await member.api.post(`/staff-invitations/${invitation.id}/decline`).expect(204);

    expect((await owner.api.get(`/stores/${store.id}/staff`)).body.invitations).toMatchObject([{ status: 'declined' }]);
  });

  it('notifies the owner once, also when the request is repeated', async () => {
    const { owner, member, invitation } = await createInvitedMember();

    await member.api.post(`/staff-invitations/${invitation.id}/decline`).expect(204);
    await member.api.post(`/staff-invitations/${invitation.id}/decline`).expect(204);

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'staff_declined' }]);
  });

  it("does not tell the owner the member's name", async () => {
    const { owner, member, invitation } = await createInvitedMember({ displayName: 'Huda Saleh' });

    await member.api.post(`/staff-invitations/${invitation.id}/decline`).expect(204);

    expect(JSON.stringify(await receiveNotifications(owner))).not.toContain('Huda Saleh');
  });

  it("removes the invitation from the member's list", async () => {
    const { member, invitation } = await createInvitedMember();

    await member.api.post(`/staff-invitations/${invitation.id}/decline`).expect(204);

    expect(await listEntries(member, '/me/staff-invitations')).toEqual([]);
  });
});
