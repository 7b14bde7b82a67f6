import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createOwnerWithStore } from '../../../../test/factories/promotions.ts';
import { createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { createEditSuggestion, listReceivedSuggestions } from '../../../../test/factories/suggestions.ts';
import { database } from '../../../../test/testServer.ts';

const POSITION_EDIT = { kind: 'position', lat: 52.48412, lng: 13.43456, address: 'Weserstraße 58' };

async function createStoreWithSuggestion(edit) {
  const { owner, store } = await createOwnerWithStore();
  const { id, author } = await createEditSuggestion(store, edit);
  return { owner, store, author, postDecision: action => owner.api.post(`/suggestions/${id}/${action}`) };
}

function fetchStore(store) {
  return visitorApi.get(`/stores/${store.id}`);
}

async function receiveKinds(user) {
  return (await receiveNotifications(user)).map(({ kind }) => kind);
}

describe('POST /suggestions/:id/accept', () => {
  it.each([{ kind: 'phone', phone: '+493023125290' }, { kind: 'hours', hours: { mon: '09:00-18:00' } }, POSITION_EDIT])(
    'applies the suggested $kind',
    async ({ kind, ...fields }) => {
      const { store, postDecision } = await createStoreWithSuggestion({ kind, ...fields });

      await postDecision('accept').expect(204);

      expect((await fetchStore(store)).body).toMatchObject(fields);
    },
  );

  it('refuses a position at which the store would be a duplicate', async () => {
    const { store, postDecision } = await createStoreWithSuggestion(POSITION_EDIT);
    await createUnclaimedStore({ name: store.name, lat: POSITION_EDIT.lat, lng: POSITION_EDIT.lng });

    expect((await postDecision('accept')).body.code).toBe('store_duplicate');
  });

  it('unpublishes a store that has closed', async () => {
    const { store, postDecision } = await createStoreWithSuggestion({ kind: 'closed' });

    await postDecision('accept').expect(204);

    expect((await fetchStore(store)).status).toBe(404);
  });

  it('notifies every author of an equal suggestion', async () => {
    const { store, author, postDecision } = await createStoreWithSuggestion();
    const { author: secondAuthor } = await createEditSuggestion(store);

    await postDecision('accept').expect(204);

    expect([await receiveKinds(author), await receiveKinds(secondAuthor)]).toEqual([
      ['edit_accepted'],
      ['edit_accepted'],
    ]);
  });

  it('does not undo a later edit when it is repeated', async () => {
    const { owner, store, postDecision } = await createStoreWithSuggestion();
    await postDecision('accept').expect(204);
    await owner.api.patch(`/stores/${store.id}`).send({ phone: '+493023125111' }).expect(200);

    await postDecision('accept').expect(204);

    expect((await fetchStore(store)).body.phone).toBe('+493023125111');
  });

  it('lets only one of two opposite decisions succeed', async () => {
    const { postDecision } = await createStoreWithSuggestion();

    const responses = await Promise.all([postDecision('accept'), postDecision('reject')]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 409]);
  });
});

describe('POST /suggestions/:id/reject', () => {
  it('leaves the store unchanged', async () => {
    const { store, postDecision } = await createStoreWithSuggestion();

    await postDecision('reject').expect(204);

    expect((await fetchStore(store)).body.phone).toBeNull();
  });

  it('notifies the author', async () => {
    const { author, postDecision } = await createStoreWithSuggestion();

    await postDecision('reject').expect(204);

    expect(await receiveNotifications(author)).toMatchObject([
      { title: 'Your edit of Jasmine House was not accepted' },
    ]);
  });
});

describe('an open suggestion', () => {
  it('is rejected when its store closes', async () => {
    const { store, postDecision } = await createStoreWithSuggestion({ kind: 'closed' });
    const { author } = await createEditSuggestion(store);

    await postDecision('accept').expect(204);

    expect(await receiveKinds(author)).toEqual(['edit_rejected']);
  });

  it('loses its position when its store becomes a service-area store', async () => {
    const { owner, store } = await createStoreWithSuggestion(POSITION_EDIT);

    await owner.api.patch(`/stores/${store.id}`).send({ serviceRadiusKm: 10 }).expect(200);

    expect(await database.selectFrom('suggestions').select(['status', 'fields']).execute()).toEqual([
      { status: 'rejected', fields: {} },
    ]);
  });

  it('is deleted with its store', async () => {
    const { owner, store, postDecision } = await createStoreWithSuggestion();

    await owner.api.delete(`/stores/${store.id}`).expect(204);

    expect((await postDecision('accept')).status).toBe(404);
  });

  it("leaves the owner's list and inbox with its author's account", async () => {
    const { owner, author } = await createStoreWithSuggestion();
    await receiveNotifications(owner);

    await author.api.delete('/me').expect(204);

    expect([await listReceivedSuggestions(owner), await receiveKinds(owner)]).toEqual([[], []]);
  });
});
