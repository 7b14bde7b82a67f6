import { beforeEach, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createAdmin, listAdminEntries, postAdminAction } from '../../../../test/factories/admins.ts';
import { receiveNotifications } from '../../../../test/factories/notifications.ts';
import { createRatingTarget } from '../../../../test/factories/ratings.ts';

let admin, owner, store;

beforeEach(async () => {
  admin = await createAdmin();
  ({ owner, store } = await createRatingTarget());
  await postAdminAction(admin, 'stores', store.id, 'hide', 'Copied photos').expect(204);
});

function postAppeal(fields = {}) {
  return owner.api
    .post('/me/appeals')
    .send({ subjectType: 'store', subjectId: store.id, message: 'They are ours', ...fields });
}

async function createAppeal() {
  await postAppeal().expect(204);
  const [appeal] = await listAdminEntries(admin, 'appeals');
  return appeal;
}

function postAnswer(appeal, action, answer = 'We checked again') {
  return admin.api.post(`/admin/api/appeals/${appeal.id}/${action}`).send({ answer }).expect(204);
}

it('names its subject and the contested reason', async () => {
  expect(await createAppeal()).toMatchObject({
    subjectType: 'store',
    subjectTitle: store.name,
    decisionReason: 'Copied photos',
    message: 'They are ours',
    senderEmail: owner.email,
  });
});

it('replaces the open appeal of the same subject', async () => {
  await createAppeal();

  await postAppeal({ message: 'We replaced them' }).expect(204);

  expect(await listAdminEntries(admin, 'appeals')).toMatchObject([{ message: 'We replaced them' }]);
});

it('refuses an appeal for a subject that is not hidden', async () => {
  await postAdminAction(admin, 'stores', store.id, 'restore');

  expect((await postAppeal()).body.code).toBe('nothing_to_appeal');
});

it("refuses an appeal for another member's account", async () => {
  await postAppeal({ subjectType: 'account', subjectId: admin.id }).expect(404);
});

it.each([
  ['approve', 200],
  ['reject', 404],
])('after %s, a visitor gets %i for the store', async (action, expectedStatus) => {
  await postAnswer(await createAppeal(), action);

  await visitorApi.get(`/stores/${store.id}`).expect(expectedStatus);
});

it('notifies the member of the answer', async () => {
  await postAnswer(await createAppeal(), 'reject');

  expect(await receiveNotifications(owner)).toContainEqual(
    expect.objectContaining({ kind: 'appeal_rejected', body: 'We checked again' }),
  );
});

it('keeps the first answer', async () => {
  const appeal = await createAppeal();
  await postAnswer(appeal, 'reject');

  await postAnswer(appeal, 'approve', 'Restored');

  expect((await owner.api.get('/me/appeals')).body.data).toMatchObject([
    { status: 'rejected', answer: 'We checked again' },
  ]);
});

it('can be answered after its subject is deleted', async () => {
  const appeal = await createAppeal();
  await owner.api.delete(`/stores/${store.id}`).expect(204);

  await postAnswer(appeal, 'approve');

  expect(await listAdminEntries(admin, 'appeals', { status: 'closed' })).toMatchObject([{ status: 'approved' }]);
});
