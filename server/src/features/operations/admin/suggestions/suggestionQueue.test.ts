import { describe, expect, it } from 'vitest';

import { createAdmin, listAdminEntries, postAdminAction } from '../../../../../test/factories/admins.ts';
import { receiveNotifications } from '../../../../../test/factories/notifications.ts';
import { createOwnerWithStore } from '../../../../../test/factories/promotions.ts';
import { createUnclaimedStore } from '../../../../../test/factories/stores.ts';
import {
  createEditSuggestion,
  createNewStoreSuggestion,
  NEW_STORE,
  postNewStore,
} from '../../../../../test/factories/suggestions.ts';
import { fetchNearby } from '../../../../../test/nearbyRequests.ts';
import { setCurrentTime } from '../../../../../test/testServer.ts';
import { MS_PER_DAY } from '../../../../localTime.ts';

const EIGHT_DAYS_MS = 8 * MS_PER_DAY;

async function postDecision({ id }, action) {
  return postAdminAction(await createAdmin(), 'suggestions', id, action);
}

async function listQueue(queue) {
  return listAdminEntries(await createAdmin(), 'suggestions', { queue });
}

describe('a suggested store', () => {
  it('is not listed before it is accepted', async () => {
    await createNewStoreSuggestion();

    expect((await fetchNearby('/stores')).data).toEqual([]);
  });

  it('is published with the source member when it is accepted', async () => {
    await postDecision(await createNewStoreSuggestion(), 'approve');

    expect((await fetchNearby('/stores', { q: 'touma' })).data).toMatchObject([{ ...NEW_STORE, source: 'member' }]);
  });

  it.each([
    ['approve', { title: 'We added Bab Touma Roastery, as you suggested', storeId: expect.any(String) }],
    ['reject', { title: 'We did not add Bab Touma Roastery', storeId: null }],
  ])('notifies its author of the decision %s', async (action, expectedNotification) => {
    const suggestion = await createNewStoreSuggestion();

    await postDecision(suggestion, action);

    expect(await receiveNotifications(suggestion.author)).toMatchObject([expectedNotification]);
  });

  it('names the duplicate that was listed after it', async () => {
    await createNewStoreSuggestion();
    await createUnclaimedStore({ name: 'Bab Touma' });

    expect(await listQueue()).toMatchObject([{ listedStoreName: 'Bab Touma' }]);
  });

  it('is listed once when two spellings are accepted concurrently', async () => {
    const suggestions = [await createNewStoreSuggestion(), await createNewStoreSuggestion({ name: 'Bab Touma' })];

    await Promise.all(suggestions.map(suggestion => postDecision(suggestion, 'approve')));

    expect((await fetchNearby('/stores')).data).toHaveLength(1);
  });

  it("stays listed after its author's account is deleted", async () => {
    const suggestion = await createNewStoreSuggestion();
    await postDecision(suggestion, 'approve');

    await suggestion.author.api.delete('/me').expect(204);

    expect((await fetchNearby('/stores')).data).toHaveLength(1);
  });
});

describe('a suggested edit', () => {
  it('of an unclaimed store awaits an administrator at once', async () => {
    const { id } = await createEditSuggestion(await createUnclaimedStore());

    expect(await listQueue()).toMatchObject([{ id, ownerDeadline: null }]);
  });

  it('of an owned store awaits its owner', async () => {
    const { id } = await createEditSuggestion((await createOwnerWithStore()).store);

    expect([await listQueue(), await listQueue('owner')]).toMatchObject([[], [{ id }]]);
  });

  it('cannot be decided while it awaits its owner', async () => {
    const suggestion = await createEditSuggestion((await createOwnerWithStore()).store);

    expect((await postDecision(suggestion, 'approve')).body.code).toBe('suggestion_awaits_owner');
  });

  it('can be decided after a week without an answer', async () => {
    await createEditSuggestion((await createOwnerWithStore()).store);
    setCurrentTime(new Date(Date.now() + EIGHT_DAYS_MS).toISOString());

    const [suggestion] = await listQueue();

    expect((await postDecision(suggestion, 'approve')).status).toBe(204);
  });
});

describe('the console', () => {
  it("shows the outcomes of an author's earlier suggestions", async () => {
    const suggestion = await createNewStoreSuggestion();
    await postDecision(suggestion, 'reject');

    await postNewStore(suggestion.author, { name: 'Cedar House' }).expect(201);

    expect(await listQueue()).toMatchObject([{ authorAcceptedCount: 0, authorRejectedCount: 1 }]);
  });

  it('records a repeated decision once', async () => {
    const suggestion = await createNewStoreSuggestion();

    await postDecision(suggestion, 'approve');
    await postDecision(suggestion, 'approve');

    expect(await listAdminEntries(await createAdmin(), 'actions')).toMatchObject([
      { action: 'approve', targetType: 'suggestion', targetTitle: NEW_STORE.name },
    ]);
  });

  it('counts only the suggestions that await an administrator', async () => {
    await createNewStoreSuggestion();
    await createEditSuggestion((await createOwnerWithStore()).store);

    const response = await (await createAdmin()).api.get('/admin/api/overview');

    expect(response.body.openSuggestionCount).toBe(1);
  });
});
