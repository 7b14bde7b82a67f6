import { expect, it } from 'vitest';

import { createAdmin, listAdminEntries, postAdminAction } from '../../../../test/factories/admins.ts';
import { confirmItemImport, uploadItemFile } from '../../../../test/factories/itemImports.ts';
import { createItem } from '../../../../test/factories/items.ts';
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
