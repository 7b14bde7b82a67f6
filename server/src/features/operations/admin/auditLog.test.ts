import { expect, it } from 'vitest';

import { createAdmin, listAdminEntries, postAdminAction, postContent } from '../../../../test/factories/admins.ts';
import { createLandmark } from '../../../../test/factories/content.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { createRating, createRatingTarget } from '../../../../test/factories/ratings.ts';
import { database, setCurrentTime } from '../../../../test/testServer.ts';

it('records who hid a store, when and why', async () => {
  const admin = await createAdmin();
  const { store } = await createRatingTarget();
  setCurrentTime('2030-05-01T10:00:00Z');

  await postAdminAction(admin, 'stores', store.id, 'hide', 'Counterfeit goods');

  expect(await listAdminEntries(admin, 'actions')).toMatchObject([
    {
      adminEmail: admin.email,
      action: 'hide',
      targetTitle: store.name,
      reason: 'Counterfeit goods',
      createdAt: '2030-05-01T10:00:00.000Z',
    },
  ]);
});

it('keeps the title of deleted content', async () => {
  const admin = await createAdmin();
  const landmark = await createLandmark();

  await admin.api.delete(`/admin/api/landmarks/${landmark.id}`);

  expect(await listAdminEntries(admin, 'actions')).toMatchObject([{ action: 'delete', targetTitle: landmark.name }]);
});

it('still names an administrator whose account is deleted', async () => {
  const formerAdmin = await createAdmin();
  await postContent(formerAdmin, 'news');

  await formerAdmin.api.delete('/me').expect(204);

  expect(await listAdminEntries(await createAdmin(), 'actions')).toMatchObject([
    { action: 'create', adminEmail: formerAdmin.email },
  ]);
});

it("keeps no text of a hidden rating after its author's account is deleted", async () => {
  const admin = await createAdmin();
  const { target } = await createRatingTarget();
  const rating = await createRating(target, { text: 'Call me' });
  await postAdminAction(admin, 'ratings', rating.id, 'hide');

  await rating.author.api.delete('/me').expect(204);

  expect(await listAdminEntries(admin, 'actions')).toMatchObject([{ action: 'hide', targetTitle: null }]);
});

it("keeps no description of a hidden item after its owner's account is deleted", async () => {
  const { owner, store } = await createRatingTarget();
  const item = await createItem(owner, store, { description: 'Call me' });
  await postAdminAction(await createAdmin(), 'items', item.id, 'hide').expect(204);

  await owner.api.delete('/me').expect(204);

  expect(await database.selectFrom('adminActions').select('targetDescription').execute()).toEqual([
    { targetDescription: null },
  ]);
});
