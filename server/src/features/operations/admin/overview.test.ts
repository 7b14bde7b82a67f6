import { expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries, postAdminAction } from '../../../../test/factories/admins.ts';
import { createRatingTarget } from '../../../../test/factories/ratings.ts';
import { createDraftStore, setStoreColumns } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { setCurrentTime } from '../../../../test/testServer.ts';

it('counts the stores and members of the last 7 days', async () => {
  setCurrentTime('2030-05-08T12:00:00Z');
  const admin = await createUser({ role: 'admin', createdAt: '2030-05-01T11:00:00Z' });
  const owner = await createUser({ createdAt: '2030-05-01T13:00:00Z' });
  await createDraftStore(owner);
  await setStoreColumns(await createDraftStore(owner), { createdAt: '2030-05-01T11:00:00Z' });

  const { body } = await admin.api.get('/admin/api/overview');

  expect(body).toMatchObject({ newStoreCount: 1, newMemberCount: 1 });
});

it('counts only the reports that are open', async () => {
  const admin = await createAdmin();
  const { target } = await createRatingTarget();
  await visitorApi.post('/reports').send({ ...target, reason: 'spam' });
  await admin.api.post('/reports').send({ ...target, reason: 'fraud' });
  const [report] = await listAdminEntries(admin, 'reports');
  await postAdminAction(admin, 'reports', report.id, 'dismiss');

  const { body } = await admin.api.get('/admin/api/overview');

  expect(body.openReportCount).toBe(1);
});
