import { beforeEach, describe, expect, it } from 'vitest';

import { createAdmin, listAdminEntries, postAdminAction } from '../../../../test/factories/admins.ts';
import { confirmItemImport, uploadItemFile } from '../../../../test/factories/itemImports.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { createOffer } from '../../../../test/factories/offers.ts';
import { createRatingTarget } from '../../../../test/factories/ratings.ts';

async function listOpenReports() {
  return listAdminEntries(await createAdmin(), 'reports');
}

it('reports a store with a link and leaves it published', async () => {
  const { owner, store } = await createRatingTarget();

  const { body } = await owner.api.patch(`/stores/${store.id}`).send({ description: 'Order at example.com' });

  expect(body.status).toBe('published');
  expect(await listOpenReports()).toMatchObject([{ targetId: store.id, reason: 'link', note: 'example.com' }]);
});

it('reports an item with a listed word', async () => {
  const { owner, store } = await createRatingTarget();

  const item = await createItem(owner, store, { title: 'Cheap Viagra' });

  expect(await listOpenReports()).toMatchObject([{ targetId: item.id, reason: 'listed_word' }]);
});

it('does not repeat a dismissed report after a change of price', async () => {
  const { owner, store } = await createRatingTarget();
  const item = await createItem(owner, store, { description: 'See example.com' });
  const [report] = await listOpenReports();
  await postAdminAction(await createAdmin(), 'reports', report.id, 'dismiss');

  await owner.api.patch(`/items/${item.id}`).send({ price: 9 }).expect(200);

  expect(await listOpenReports()).toEqual([]);
});

it('raises five reports for an import of 30 items with links', async () => {
  const { owner, store } = await createRatingTarget();
  const lines = Array.from({ length: 30 }, (_, index) => `Tea ${index},2.50,See example.com/${index}`);

  await confirmItemImport(owner, await uploadItemFile(owner, store, ['Name,Price,Description', ...lines].join('\n')));

  expect(await listOpenReports()).toHaveLength(5);
});

describe.each([
  ['items', createItem],
  ['offers', createOffer],
])('after one of its %s was hidden, a store', (resource, createListing) => {
  let admin, owner, store, hiddenListing;

  beforeEach(async () => {
    admin = await createAdmin();
    ({ owner, store } = await createRatingTarget());
    hiddenListing = await createListing(owner, store, { title: 'Miracle honey' });
    await postAdminAction(admin, resource, hiddenListing.id, 'hide', 'Health claim').expect(204);
  });

  it('is reported with the earlier reason when it deletes and recreates it', async () => {
    await owner.api.delete(`/${resource}/${hiddenListing.id}`).expect(204);

    const copy = await createListing(owner, store, { title: 'MIRACLE Honey!' });

    expect(await listOpenReports()).toMatchObject([{ targetId: copy.id, reason: 'hidden_copy', note: 'Health claim' }]);
  });

  it.each(['Miracle honey 500 g', 'Honey, a miracle'])('is reported for the title "%s"', async title => {
    await createListing(owner, store, { title });

    expect(await listOpenReports()).toMatchObject([{ reason: 'hidden_copy' }]);
  });

  it('is not reported for another title', async () => {
    await createListing(owner, store, { title: 'Sidr honey' });

    expect(await listOpenReports()).toEqual([]);
  });

  it('is not reported for an edit of the hidden one', async () => {
    await owner.api.patch(`/${resource}/${hiddenListing.id}`).send({ title: 'Miracle Honey' }).expect(200);

    expect(await listOpenReports()).toEqual([]);
  });

  it('is not reported for a copy once the original is restored', async () => {
    await postAdminAction(admin, resource, hiddenListing.id, 'restore').expect(204);

    await createListing(owner, store, { title: 'Miracle honey' });

    expect(await listOpenReports()).toEqual([]);
  });
});

describe('an item that follows a hidden one', () => {
  const DESCRIPTION = 'Cures diabetes within two weeks';

  async function createStoreWithHiddenItem(fields) {
    const { owner, store } = await createRatingTarget();
    const item = await createItem(owner, store, fields);
    await postAdminAction(await createAdmin(), 'items', item.id, 'hide').expect(204);
    await owner.api.delete(`/items/${item.id}`).expect(204);
    return { owner, store };
  }

  it('is reported for its description under another title', async () => {
    const { owner, store } = await createStoreWithHiddenItem({ title: 'Miracle honey', description: DESCRIPTION });

    await createItem(owner, store, { title: 'Golden syrup', description: `New! ${DESCRIPTION}.` });

    expect(await listOpenReports()).toMatchObject([{ reason: 'hidden_copy' }]);
  });

  it('is not reported for sharing a short description', async () => {
    const { owner, store } = await createStoreWithHiddenItem({ title: 'Miracle honey', description: 'From Yemen' });

    await createItem(owner, store, { title: 'Coffee', description: 'From Yemen' });

    expect(await listOpenReports()).toEqual([]);
  });

  it.each([
    ['honey', 1],
    ['Honey cake', 0],
  ])('with the title "%s" gets %i reports after "Honey"', async (title, expectedCount) => {
    const { owner, store } = await createStoreWithHiddenItem({ title: 'Honey' });

    await createItem(owner, store, { title });

    expect(await listOpenReports()).toHaveLength(expectedCount);
  });
});
