import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../../test/apiClient.ts';
import { buildContentInput, createAdmin, listAdminEntries, postContent } from '../../../../../test/factories/admins.ts';
import { createUser } from '../../../../../test/factories/users.ts';

describe.each([
  { resource: 'news', publicPath: '/news', titleField: 'title', imageField: 'imageUrl' },
  { resource: 'landmarks', publicPath: '/landmarks?lat=52.5&lng=13.4', titleField: 'name', imageField: 'photos' },
  { resource: 'banners', publicPath: '/banners?placement=home', titleField: 'title', imageField: 'imageUrl' },
])('$resource', ({ resource, publicPath, titleField, imageField }) => {
  it('serves a new entry to visitors', async () => {
    const { body: entry } = await postContent(await createAdmin(), resource);

    const { body } = await visitorApi.get(publicPath);

    expect(body.data).toMatchObject([{ id: entry.id }]);
  });

  it("lets another administrator edit an entry and keep the first one's images", async () => {
    const { body: entry } = await postContent(await createAdmin(), resource);
    const editor = await createAdmin();
    const editedEntry = { ...entry, [titleField]: 'Edited' };

    await editor.api.put(`/admin/api/${resource}/${entry.id}`).send(editedEntry).expect(200);

    expect(await listAdminEntries(editor, resource)).toEqual([{ ...editedEntry, version: expect.any(String) }]);
  });

  it('creates one entry from requests with the same Idempotency-Key', async () => {
    const admin = await createAdmin();
    const input = await buildContentInput(admin, resource);
    const postEntry = () =>
      admin.api.post(`/admin/api/${resource}`).set('Idempotency-Key', 'form-1').send(input).expect(201);

    await Promise.all([postEntry(), postEntry()]);

    expect(await listAdminEntries(admin, resource)).toHaveLength(1);
  });

  it('refuses the second of two edits of the same version', async () => {
    const admin = await createAdmin();
    const { body: entry } = await postContent(admin, resource);
    const putTitle = title =>
      admin.api
        .put(`/admin/api/${resource}/${entry.id}`)
        .query({ version: entry.version })
        .send({ ...entry, [titleField]: title });
    await putTitle('First edit').expect(200);

    const response = await putTitle('Second edit');

    expect(response.body).toMatchObject({ status: 409, code: 'version_outdated' });
    expect(await listAdminEntries(admin, resource)).toMatchObject([{ [titleField]: 'First edit' }]);
  });

  it("rejects a member's upload as the image", async () => {
    const admin = await createAdmin();
    const input = await buildContentInput(await createUser(), resource);

    const { body } = await admin.api.post(`/admin/api/${resource}`).send(input);

    expect(body.errors).toEqual([{ path: imageField, code: 'photo_unknown' }]);
  });

  it('stops serving a deleted entry', async () => {
    const admin = await createAdmin();
    const { body: entry } = await postContent(admin, resource);

    await admin.api.delete(`/admin/api/${resource}/${entry.id}`).expect(204);

    const { body } = await visitorApi.get(publicPath);
    expect(body.data).toEqual([]);
  });

  it('answers 404 to an edit of an entry that does not exist', async () => {
    const admin = await createAdmin();

    const { status } = await admin.api
      .put(`/admin/api/${resource}/${randomUUID()}`)
      .send(await buildContentInput(admin, resource));

    expect(status).toBe(404);
  });
});
