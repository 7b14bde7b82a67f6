import { expect, it } from 'vitest';

import { createAdmin, listAdminEntries, postAdminAction } from '../../../../../test/factories/admins.ts';
import { createRatingTarget } from '../../../../../test/factories/ratings.ts';

it('shows the photos of a hidden store, which has no public page', async () => {
  const admin = await createAdmin();
  const { owner, store } = await createRatingTarget();
  await postAdminAction(admin, 'stores', store.id, 'hide', 'Stolen photo').expect(204);
  await owner.api.post('/me/appeals').send({ subjectType: 'store', subjectId: store.id, message: 'It is ours' });

  const appeals = await listAdminEntries(admin, 'appeals');

  expect(appeals).toMatchObject([{ subjectPhotos: [store.coverUrl] }]);
});
