import { describe, expect, it } from 'vitest';

import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createOwnerWithStore } from '../../../../test/factories/promotions.ts';
import { createUnclaimedStore, setStoreColumns } from '../../../../test/factories/stores.ts';
import {
  createEditSuggestion,
  createNewStoreSuggestion,
  listReceivedSuggestions,
  postEdit,
  postNewStore,
} from '../../../../test/factories/suggestions.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { MAX_OPEN_SUGGESTIONS } from './submission.ts';

const HOME_POSITION = { lat: 52.48412, lng: 13.43456 };

describe('POST /stores/:id/suggestions', () => {
  it('shows the owner the proposed and the current value', async () => {
    const { owner, store } = await createOwnerWithStore({ phone: '030 23125100' });

    await createEditSuggestion(store, { kind: 'phone', phone: '٠٣٠ ٢٣١٢٥٢٩٠' });

    expect(await listReceivedSuggestions(owner)).toMatchObject([
      { proposedFields: { phone: '+49 30 23125290' }, currentFields: { phone: '+49 30 23125100' } },
    ]);
  });

  it('does not tell the owner who the author is', async () => {
    const { owner, store } = await createOwnerWithStore();
    const author = await createUser({ displayName: 'Zaynab' });

    await postEdit(author, store).expect(201);

    const responseText = JSON.stringify([await listReceivedSuggestions(owner), await receiveNotifications(owner)]);
    expect(responseText).not.toMatch(new RegExp(`Zaynab|${author.id}`));
  });

  it('lists equal suggestions as one, with the number of members', async () => {
    const { owner, store } = await createOwnerWithStore();

    await createEditSuggestion(store, { kind: 'phone', phone: '030 23125290' });
    await createEditSuggestion(store, { kind: 'phone', phone: '+49 30 23125290' });

    expect(await listReceivedSuggestions(owner)).toMatchObject([{ memberCount: 2 }]);
  });

  it('notifies the owner once of equal suggestions', async () => {
    const { owner, store } = await createOwnerWithStore();

    await createEditSuggestion(store);
    await createEditSuggestion(store);

    expect(await receiveNotifications(owner)).toMatchObject([{ kind: 'edit_suggested', storeId: store.id }]);
  });

  it('returns one suggestion for concurrent repetitions', async () => {
    const store = await createUnclaimedStore();
    const member = await createUser();

    const [first, second] = await Promise.all([
      postEdit(member, store).expect(201),
      postEdit(member, store).expect(201),
    ]);

    expect(second.body.id).toBe(first.body.id);
  });

  it('does not let a replaced suggestion be accepted', async () => {
    const { owner, store } = await createOwnerWithStore();
    const { id, author } = await createEditSuggestion(store);

    await postEdit(author, store, { kind: 'phone', phone: '030 23125666' }).expect(201);

    expect((await owner.api.post(`/suggestions/${id}/accept`)).status).toBe(404);
  });

  it('refuses what the same member suggested and the owner rejected', async () => {
    const { owner, store } = await createOwnerWithStore();
    const { id, author } = await createEditSuggestion(store);
    await owner.api.post(`/suggestions/${id}/reject`).expect(204);

    expect((await postEdit(author, store)).body.code).toBe('suggestion_repeated');
  });

  it('refuses the value that the store has', async () => {
    const store = await createUnclaimedStore({ phone: '+493023125290' });

    expect((await postEdit(await createUser(), store)).body.code).toBe('suggestion_unchanged');
  });

  it.each([
    [
      { kind: 'phone', phone: '12' },
      { path: 'phone', code: 'phone_invalid' },
    ],
    [
      { kind: 'hours', hours: { mon: '09:00-14:00,13:00-18:00' } },
      { path: 'hours.mon', code: 'hours_overlap' },
    ],
  ])('validates %j as a store write does', async (edit, expectedError) => {
    const response = await postEdit(await createUser(), await createUnclaimedStore(), edit);

    expect(response.body.errors).toEqual([expectedError]);
  });

  it('refuses a position for a service-area store', async () => {
    const { store } = await createOwnerWithStore({ serviceRadiusKm: 10 });

    const response = await postEdit(await createUser(), store, { kind: 'position', ...HOME_POSITION });

    expect(response.status).toBe(403);
  });

  it('does not find an unpublished store', async () => {
    const store = await createUnclaimedStore();
    await setStoreColumns(store, { status: 'draft' });

    expect((await postEdit(await createUser(), store)).status).toBe(404);
  });

  it('refuses an unverified member', async () => {
    const response = await postEdit(await createUser({ emailVerified: false }), await createUnclaimedStore());

    expect(response.body.code).toBe('email_unverified');
  });

  it('limits the requests of a member to 40 a day', async () => {
    const store = await createUnclaimedStore();
    const member = await createUser();
    for (let index = 0; index < 40; index++) {
      await postEdit(member, store).expect(201);
    }

    expect((await postEdit(member, store)).status).toBe(429);
  });
});

describe('POST /suggestions', () => {
  it('returns the same suggestion for a repeated request', async () => {
    const { id, author } = await createNewStoreSuggestion();

    expect((await postNewStore(author)).body.id).toBe(id);
  });

  it('refuses a listed store, and names it', async () => {
    const store = await createUnclaimedStore({ name: 'مطعم دار النارنج' });

    const response = await postNewStore(await createUser(), { name: 'دار النارنج' });

    expect(response.body).toMatchObject({ code: 'store_duplicate', duplicateStoreId: store.id });
  });

  it('refuses a service-area store at its exact position', async () => {
    const { store } = await createOwnerWithStore({ serviceRadiusKm: 10, ...HOME_POSITION });

    const response = await postNewStore(await createUser(), { name: store.name, ...HOME_POSITION });

    expect(response.body.code).toBe('store_duplicate');
  });

  it('refuses an unverified member', async () => {
    expect((await postNewStore(await createUser({ emailVerified: false }))).body.code).toBe('email_unverified');
  });

  it('limits the open suggestions of a member', async () => {
    const member = await createUser();
    for (let index = 0; index < MAX_OPEN_SUGGESTIONS; index++) {
      await postNewStore(member, { name: `Roastery ${index}` }).expect(201);
    }

    expect((await postNewStore(member)).body.code).toBe('suggestion_limit_reached');
  });
});
