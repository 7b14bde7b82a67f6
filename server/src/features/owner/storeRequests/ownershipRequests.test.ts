import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries } from '../../../../test/factories/admins.ts';
import { createPhotoUrl } from '../../../../test/factories/media.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createOwnerWithStore } from '../../../../test/factories/promotions.ts';
import { createOwnershipRequest, postAsAdmin, postOwnershipRequest } from '../../../../test/factories/storeRequests.ts';
import { createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database } from '../../../../test/testServer.ts';

function postDecision(request, action) {
  return postAsAdmin(`ownership-requests/${request.id}/${action}`, { reason: 'The shop does not know you' });
}

async function listOpenRequests() {
  return listAdminEntries(await createAdmin(), 'ownership-requests');
}

describe('POST /stores/:id/ownership-requests', () => {
  it('shows an administrator the number beside the listed one', async () => {
    const store = await createUnclaimedStore({ phone: '030 23125101' });

    await createOwnershipRequest(store, { phone: '٠٣٠ ٢٣١٢٥٩٩٩' });

    expect(await listOpenRequests()).toMatchObject([
      { phone: '+493023125999', store: { formattedPhone: '+49 30 23125101' } },
    ]);
  });

  it("lists the request among the member's open ones", async () => {
    const { id, member } = await createOwnershipRequest(await createUnclaimedStore());

    const response = await member.api.get('/me/store-requests');

    expect(response.body.data).toMatchObject([{ id, kind: 'ownership', storeName: 'Cedar House' }]);
  });

  it('refuses an unverified member', async () => {
    const response = await postOwnershipRequest(
      await createUser({ emailVerified: false }),
      await createUnclaimedStore(),
    );

    expect(response.body.code).toBe('email_unverified');
  });

  it.each([
    ['phone', { phone: '12' }],
    ['photos', { photos: [] }],
  ])('refuses an invalid %s', async (path, fields) => {
    const response = await postOwnershipRequest(await createUser(), await createUnclaimedStore(), fields);

    expect(response.body.errors).toMatchObject([{ path }]);
  });

  it("refuses the store's own photo as evidence", async () => {
    const { store } = await createOwnerWithStore();

    const response = await postOwnershipRequest(await createUser(), store, { photos: store.photos });

    expect(response.body.errors).toEqual([{ path: 'photos', code: 'photo_unknown' }]);
  });

  it("replaces the member's open request", async () => {
    const store = await createUnclaimedStore();
    const { id, member } = await createOwnershipRequest(store);

    await postOwnershipRequest(member, store, { note: 'Call after noon' });

    expect(await listOpenRequests()).toMatchObject([{ id, note: 'Call after noon' }]);
  });

  it('notifies the owner once of a repeated request', async () => {
    const { owner, store } = await createOwnerWithStore();
    const { member } = await createOwnershipRequest(store);
    await receiveNotifications(owner);

    await postOwnershipRequest(member, store);

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'ownership_requested' }]);
  });

  it("refuses a member's sixth request of a day", async () => {
    const store = await createUnclaimedStore();
    const member = await createUser();
    await Promise.all(Array.from({ length: 5 }, () => postOwnershipRequest(member, store)));

    expect((await postOwnershipRequest(member, store)).status).toBe(429);
  });

  it("refuses an IP address's 21st request of a day", async () => {
    const store = await createUnclaimedStore();
    for (let index = 0; index < 20; index += 1) {
      await createOwnershipRequest(store);
    }

    expect((await postOwnershipRequest(await createUser(), store)).status).toBe(429);
  });
});

describe('the approval of an ownership request', () => {
  it('makes the requester the owner, with their photo first', async () => {
    const { store } = await createOwnerWithStore();
    const member = await createUser();
    const photoUrl = await createPhotoUrl(member);
    const { body: request } = await postOwnershipRequest(member, store, { photos: [photoUrl] });

    await postDecision(request, 'approve');

    const response = await visitorApi.get(`/stores/${store.id}`);
    expect(response.body).toMatchObject({ ownerId: member.id, photos: [photoUrl, ...store.photos], phone: null });
  });

  it('notifies the requester once when it is repeated', async () => {
    const request = await createOwnershipRequest(await createUnclaimedStore());

    await Promise.all([postDecision(request, 'approve'), postDecision(request, 'approve')]);

    expect(await receiveNotifications(request.member)).toMatchObject([{ kind: 'ownership_granted' }]);
  });

  it("rejects the store's other requests", async () => {
    const store = await createUnclaimedStore();
    const otherRequest = await createOwnershipRequest(store);

    await postDecision(await createOwnershipRequest(store), 'approve');

    expect(await receiveNotifications(otherRequest.member)).toMatchObject([{ kind: 'ownership_rejected' }]);
  });

  it('succeeds for only one of two concurrent requesters', async () => {
    const store = await createUnclaimedStore();
    const requests = [await createOwnershipRequest(store), await createOwnershipRequest(store)];

    const responses = await Promise.all(requests.map(request => postDecision(request, 'approve')));

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });
});

describe('the rejection of an ownership request', () => {
  it('tells the requester the reason', async () => {
    const request = await createOwnershipRequest(await createUnclaimedStore());

    await postDecision(request, 'reject');

    expect(await receiveNotifications(request.member)).toMatchObject([
      { body: expect.stringContaining('The shop does not know you') },
    ]);
  });

  it("is counted beside the member's next request", async () => {
    const store = await createUnclaimedStore();
    const request = await createOwnershipRequest(store);
    await postDecision(request, 'reject');

    await postOwnershipRequest(request.member, store);

    expect(await listOpenRequests()).toMatchObject([{ rejectedCount: 1 }]);
  });
});

describe.each(['approve', 'reject'])('the decision to %s', action => {
  it('erases the number and the note', async () => {
    const request = await createOwnershipRequest(await createUnclaimedStore(), { note: 'Call 030 23125999' });

    await postDecision(request, action);

    const rows = await database.selectFrom('storeRequests').select(['phone', 'note']).execute();
    expect(rows).toEqual([{ phone: null, note: '' }]);
  });
});
