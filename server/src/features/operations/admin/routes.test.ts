import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import openApiDocument from '../../../../openapi.json' with { type: 'json' };
import { visitorApi } from '../../../../test/apiClient.ts';
import { createAdmin } from '../../../../test/factories/admins.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database } from '../../../../test/testServer.ts';

// An operation is selected by its path too, so that one which declares the wrong access level is tested and fails.
const adminOperations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem)
    .filter(([, operation]) => path.startsWith('/admin') || operation['x-access'] === 'admin')
    .map(([method]) => [method, path]),
);

it('finds admin operations in the OpenAPI file', () => {
  expect(adminOperations).toContainEqual(['post', '/admin/api/ratings/{id}/hide']);
});

describe.each(adminOperations)('%s %s', (method, pathTemplate) => {
  const path = pathTemplate.replaceAll(/{\w+}/g, randomUUID());

  it('refuses a visitor', async () => {
    const { body } = await visitorApi[method](path);

    expect(body).toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('refuses a member', async () => {
    const member = await createUser();

    const { body } = await member.api[method](path);

    expect(body).toMatchObject({ status: 403, code: 'forbidden' });
  });
});

it('refuses the token of an administrator who has lost the role', async () => {
  const admin = await createAdmin();
  await database.updateTable('users').set({ role: 'member' }).execute();

  const { status } = await admin.api.get('/admin/api/overview');

  expect(status).toBe(403);
});
