import { randomUUID } from 'node:crypto';

import { createPhotoUrl } from './media.ts';
import { createUser } from './users.ts';

export function createAdmin() {
  return createUser({ role: 'admin' });
}

/** A valid request body for `resource`, with an image that `admin` uploaded. */
export async function buildContentInput(admin, resource, fields = {}) {
  const imageUrl = await createPhotoUrl(admin);
  const inputs = {
    news: { kind: 'article', title: 'The book fair returns', body: 'Forty publishers attend.', imageUrl },
    landmarks: {
      name: 'Brandenburg Gate',
      guide: 'Completed in 1791.',
      coordinates: '52.5163, 13.3777',
      photos: [imageUrl],
    },
    banners: { imageUrl, targetUrl: 'https://example.com/cargo', placement: 'home', endsAt: '2100-01-01T00:00:00Z' },
  };
  return { ...inputs[resource], ...fields };
}

export async function postContent(admin, resource, fields) {
  return admin.api.post(`/admin/api/${resource}`).send(await buildContentInput(admin, resource, fields));
}

export async function listAdminEntries(admin, resource, query = {}) {
  const { body } = await admin.api.get(`/admin/api/${resource}`).query(query).expect(200);
  return body.data;
}

export function postAdminAction(admin, resource, id, action, reason = 'Advertising') {
  return admin.api.post(`/admin/api/${resource}/${id}/${action}`).send({ reason });
}

export function postCoinAdjustment(admin, member, coins, idempotencyKey = randomUUID()) {
  return admin.api
    .post(`/admin/api/users/${member.id}/coin-adjustments`)
    .set('Idempotency-Key', idempotencyKey)
    .send({ coins, reason: 'Missing purchase' });
}

/** Returns the administrator who suspended `member`. */
export async function suspendMember(member) {
  const admin = await createAdmin();
  await postAdminAction(admin, 'users', member.id, 'suspend').expect(204);
  return admin;
}

export async function restoreMember(member) {
  await postAdminAction(await createAdmin(), 'users', member.id, 'restore').expect(204);
}
