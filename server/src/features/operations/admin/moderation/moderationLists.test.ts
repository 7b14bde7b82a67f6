import { beforeEach, describe, expect, it } from 'vitest';

import { createAdmin, listAdminEntries } from '../../../../../test/factories/admins.ts';
import { createRating, createRatingTarget, hideRating } from '../../../../../test/factories/ratings.ts';
import { insertUnindexedStores } from '../../../../../test/factories/storeRows.ts';
import { createDraftStore, createPublishedStore } from '../../../../../test/factories/stores.ts';
import { createUser } from '../../../../../test/factories/users.ts';
import { MAX_LISTED_MATCH_COUNT } from '../listSearch.ts';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

async function listIds(resource, query) {
  const entries = await listAdminEntries(admin, resource, query);
  return entries.map(entry => entry.id);
}

describe('stores', () => {
  it.each([
    ['مطعم بيت الياسمين', 'ياسم مطعم'],
    ['بقالة الأَقصى', 'بقاله اقصي'],
    ['Café Übersetzungsbüro', 'CAFE ubersetzungsburo'],
    ["Abu Ali's 100% Halal", "ali's 100%"],
  ])('finds %s by %s', async (name, q) => {
    const store = await createDraftStore(admin, { name });
    await createDraftStore(admin, { name: 'مطعم الشام' });

    expect(await listIds('stores', { q })).toEqual([store.id]);
  });

  it('finds no store by two words of different names', async () => {
    await insertUnindexedStores([{ name: 'مطعم الشام' }, { name: 'صالون حلب' }]);

    expect(await listIds('stores', { q: 'مطعم صالون' })).toEqual([]);
  });

  it('finds the newest store by two words that very many names have', async () => {
    const olderStore = { name: 'مطعم الشام', createdAt: '2020-01-01' };
    await insertUnindexedStores(Array(MAX_LISTED_MATCH_COUNT + 1).fill(olderStore));
    const newestStore = await createDraftStore(admin, { name: 'مطعم الشام' });

    expect(await listIds('stores', { q: 'مطعم شام', limit: 1 })).toEqual([newestStore.id]);
  });

  it("finds a store by its owner's address", async () => {
    const store = await createDraftStore(await createUser({ email: 'reem@example.com' }));
    await createDraftStore(admin);

    expect(await listIds('stores', { q: 'Reem@example.com' })).toEqual([store.id]);
  });

  it('finds a store by its shared link', async () => {
    const store = await createPublishedStore(admin);
    await createDraftStore(admin);

    expect(await listIds('stores', { q: store.shareUrl })).toEqual([store.id]);
  });

  it('filters by status', async () => {
    const draft = await createDraftStore(admin);
    await createPublishedStore(admin);

    expect(await listIds('stores', { status: 'draft' })).toEqual([draft.id]);
  });

  it('continues after the cursor', async () => {
    const olderStore = await createDraftStore(admin);
    await createDraftStore(admin);
    const { body: firstPage } = await admin.api.get('/admin/api/stores?limit=1');

    expect(await listIds('stores', { cursor: firstPage.nextCursor })).toEqual([olderStore.id]);
  });
});

describe('ratings', () => {
  it('finds a rating by a word of its text', async () => {
    const { target } = await createRatingTarget();
    const rating = await createRating(target, { text: 'الخدمة سيئة،والأسعار غالية' });
    await createRating(target, { text: 'ممتاز' });

    expect(await listIds('ratings', { q: 'خدمه' })).toEqual([rating.id]);
  });

  it("finds the ratings of a store's items by the store's id", async () => {
    const { store, target } = await createRatingTarget('item');
    const { target: otherTarget } = await createRatingTarget('item');
    const rating = await createRating(target);
    await createRating(otherTarget);

    expect(await listIds('ratings', { q: store.id })).toEqual([rating.id]);
  });

  it("finds a store's ratings by its id", async () => {
    const { target } = await createRatingTarget();
    const { target: otherTarget } = await createRatingTarget();
    const rating = await createRating(target);
    await createRating(otherTarget);

    expect(await listIds('ratings', { q: target.targetId })).toEqual([rating.id]);
  });

  it('filters by status', async () => {
    const { target } = await createRatingTarget('item');
    const rating = await createRating(target);
    await createRating(target);
    await hideRating(rating);

    expect(await listIds('ratings', { status: 'hidden' })).toEqual([rating.id]);
  });
});
