import { describe, expect, it } from 'vitest';

import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createOwnerWithStore } from '../../../../test/factories/promotions.ts';
import { createInvitation, createStaffMember, postInvitation } from '../../../../test/factories/staff.ts';
import { createDraftStore, createPublishedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { dependencies, runQueuedJobs, server, setCurrentTime, smtpSink } from '../../../../test/testServer.ts';
import { MS_PER_DAY } from '../../../localTime.ts';
import { expiredRowPruningJob } from '../../operations/maintenance/expiredRowPruning.ts';
import {
  MAX_STAFF_PER_STORE,
  OWNER_MAIL_LIMIT,
  RECIPIENT_MAIL_LIMIT,
  STORE_MAILS_PER_RECIPIENT,
} from './invitationLimits.ts';
import { composeInvitationMail } from './invitationMail.ts';

/** The sink keeps the mails of earlier tests, so an invitation's mails are found by its link. */
async function receiveMails({ id, email }) {
  await runQueuedJobs();
  return smtpSink.listMail(email).filter(mail => mail.text.includes(id));
}

async function listInvitations(owner, store) {
  return (await owner.api.get(`/stores/${store.id}/staff`).expect(200)).body.invitations;
}

async function inviteAndRevoke(owner, store, email) {
  const { id } = await createInvitation(owner, store, { email });
  await owner.api.delete(`/staff-invitations/${id}`).expect(204);
}

describe('POST /stores/:id/staff-invitations', () => {
  it('mails a link to the invitation', async () => {
    const { owner, store } = await createOwnerWithStore();

    const invitation = await createInvitation(owner, store);

    const [mail] = await receiveMails(invitation);
    expect(mail.text).toContain(`${server.url}/share/staff-invitations/${invitation.id}`);
  });

  it('normalizes an address with capitals and spaces', async () => {
    const { owner, store } = await createOwnerWithStore();

    const invitation = await createInvitation(owner, store, { email: ' Huda@Example.COM\u200F ' });

    expect(invitation.email).toBe('huda@example.com');
  });

  it('answers alike for an address with and without an account', async () => {
    const { owner, store } = await createOwnerWithStore();
    await createUser({ email: 'member@example.com' });
    setCurrentTime(Date.now());

    const known = await createInvitation(owner, store, { email: 'member@example.com' });
    const unknown = await createInvitation(owner, store, { email: 'stranger@example.com' });

    expect(known).toEqual({ ...unknown, id: known.id, email: known.email });
  });

  it('sends one mail when the request is repeated', async () => {
    const { owner, store } = await createOwnerWithStore();
    const invitation = await createInvitation(owner, store);
    await runQueuedJobs();

    expect(await createInvitation(owner, store)).toEqual(invitation);
    expect(await receiveMails(invitation)).toHaveLength(1);
  });

  it('changes the role of a pending invitation', async () => {
    const { owner, store } = await createOwnerWithStore();
    const { id } = await createInvitation(owner, store, { role: 'cashier' });

    await createInvitation(owner, store, { role: 'manager' });

    expect(await listInvitations(owner, store)).toMatchObject([{ id, role: 'manager' }]);
  });

  it.each([
    ['the owner', ({ owner }) => owner],
    ['a staff member', ({ store }) => createStaffMember(store, 'cashier')],
  ])('refuses the address of %s', async (_description, getUser) => {
    const { owner, store } = await createOwnerWithStore();
    const { email } = await getUser({ owner, store });

    const response = await postInvitation(owner, store, { email });

    expect(response.body.errors).toEqual([{ path: 'email', code: 'already_staff' }]);
  });

  it('refuses a draft', async () => {
    const owner = await createUser();

    const response = await postInvitation(owner, await createDraftStore(owner));

    expect(response.body.code).toBe('store_not_published');
  });

  it('notifies an account that has verified the address', async () => {
    const { owner, store } = await createOwnerWithStore();
    const member = await createUser();

    await createInvitation(owner, store, { email: member.email });

    expect(await receiveNotifications(member)).toMatchObject([{ kind: 'staff_invited', storeId: store.id }]);
  });

  it('does not notify an account that has not verified the address', async () => {
    const { owner, store } = await createOwnerWithStore();
    const member = await createUser({ emailVerified: false });

    await createInvitation(owner, store, { email: member.email });

    expect(await receiveNotifications(member)).toEqual([]);
  });

  it('does not reach a member who blocked the store', async () => {
    const { owner, store } = await createOwnerWithStore();
    const member = await createUser();
    await member.api.put(`/stores/${store.id}/block`).expect(204);

    const invitation = await createInvitation(owner, store, { email: member.email });

    expect(await receiveMails(invitation)).toEqual([]);
    expect(await receiveNotifications(member)).toEqual([]);
  });
});

describe('the invitation mail', () => {
  it("has the language of the recipient's account", async () => {
    const owner = await createUser({ language: 'ar' });
    const { email } = await createUser({ language: 'en' });

    const [mail] = await receiveMails(await createInvitation(owner, await createPublishedStore(owner), { email }));

    expect(mail.subject).toBe('Join the staff of “Jasmine House” on Qareeb');
  });

  it("has the owner's language for an address without an account", async () => {
    const owner = await createUser({ language: 'ar' });

    const [mail] = await receiveMails(await createInvitation(owner, await createPublishedStore(owner)));

    expect(mail.subject).toBe('دعوة للانضمام إلى فريق «Jasmine House» في قريب');
  });

  it("adds no header for a line break in the store's name", async () => {
    const owner = await createUser({ language: 'en' });
    const store = await createPublishedStore(owner, { name: 'Cedar\r\nBcc: spy@example.com' });

    const [mail] = await receiveMails(await createInvitation(owner, store));

    expect(mail.subject).toBe('Join the staff of “Cedar Bcc: spy@example.com” on Qareeb');
    expect(smtpSink.listMail('spy@example.com')).toEqual([]);
  });

  it("escapes markup in the store's name", () => {
    const facts = { email: 'huda@example.com', language: 'en', role: 'cashier', url: 'https://example.com' };

    const { html } = composeInvitationMail({ ...facts, storeName: '</title><img src=x>' });

    expect(html).not.toContain('<img');
  });
});

describe('the limits on invitations', () => {
  it('count staff members and pending invitations of a store together', async () => {
    const { owner, store } = await createOwnerWithStore();
    for (let count = 1; count < MAX_STAFF_PER_STORE; count++) {
      await createStaffMember(store, 'cashier');
    }
    await createInvitation(owner, store);

    const response = await postInvitation(owner, store, { email: 'omar@example.com' });

    expect(response.body.code).toBe('staff_limit_reached');
  });

  it('stop a store that revokes and invites one address repeatedly', async () => {
    const { owner, store } = await createOwnerWithStore();
    for (let count = 0; count < STORE_MAILS_PER_RECIPIENT; count++) {
      await inviteAndRevoke(owner, store, 'huda@example.com');
    }

    const response = await postInvitation(owner, store, { email: 'huda@example.com' });

    expect(response.body.code).toBe('invitation_limit_reached');
  });

  it('stop an owner who invites many addresses in a day', async () => {
    const { owner, store } = await createOwnerWithStore();
    for (let count = 0; count < OWNER_MAIL_LIMIT.maxCount; count++) {
      await inviteAndRevoke(owner, store, `person${count}@example.com`);
    }

    expect((await postInvitation(owner, store)).body.code).toBe('invitation_limit_reached');
  });

  it('stop many stores that invite one address in a day', async () => {
    for (let count = 0; count < RECIPIENT_MAIL_LIMIT.maxCount; count++) {
      const { owner, store } = await createOwnerWithStore();
      await createInvitation(owner, store);
    }
    const { owner, store } = await createOwnerWithStore();

    expect((await postInvitation(owner, store)).body.code).toBe('invitation_limit_reached');
  });
});

describe('POST /staff-invitations/:id/resend', () => {
  it('renews an expired invitation and mails it again', async () => {
    const { owner, store } = await createOwnerWithStore();
    const invitation = await createInvitation(owner, store);
    await runQueuedJobs();
    setCurrentTime(Date.now() + 8 * MS_PER_DAY);

    const response = await owner.api.post(`/staff-invitations/${invitation.id}/resend`);

    expect(response.body.status).toBe('pending');
    expect(await receiveMails(invitation)).toHaveLength(2);
  });

  it('sends nothing directly after a mail', async () => {
    const { owner, store } = await createOwnerWithStore();
    const invitation = await createInvitation(owner, store);
    await runQueuedJobs();

    await owner.api.post(`/staff-invitations/${invitation.id}/resend`).expect(200);

    expect(await receiveMails(invitation)).toHaveLength(1);
  });
});

describe('an unanswered invitation', () => {
  it.each([
    [6, ['pending']],
    [8, ['expired']],
    [38, []],
  ])('is listed after %i days as %j', async (dayCount, expectedStatuses) => {
    const { owner, store } = await createOwnerWithStore();
    await createInvitation(owner, store);

    setCurrentTime(Date.now() + dayCount * MS_PER_DAY);
    await expiredRowPruningJob.runJob(dependencies);

    expect((await listInvitations(owner, store)).map(({ status }) => status)).toEqual(expectedStatuses);
  });
});
