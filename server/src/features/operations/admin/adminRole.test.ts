import { expect, it } from 'vitest';

import { createUser } from '../../../../test/factories/users.ts';
import { database } from '../../../../test/testServer.ts';
import { grantAdminRole } from './adminRole.ts';

it('makes a verified account an administrator, however its address is capitalized', async () => {
  const user = await createUser({ email: 'reem@example.com' });

  await grantAdminRole(database, ' Reem@Example.com');

  const { body } = await user.api.get('/me');
  expect(body.role).toBe('admin');
});

it('refuses an unverified account', async () => {
  const user = await createUser({ emailVerified: false });

  await expect(grantAdminRole(database, user.email)).rejects.toThrow('No verified account');
});

it('names an address that has no account', async () => {
  await expect(grantAdminRole(database, 'nobody@example.com')).rejects.toThrow('nobody@example.com');
});
