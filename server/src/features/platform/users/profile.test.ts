import { describe, expect, it } from 'vitest';

import { createUser } from '../../../../test/factories/users.ts';

describe('PATCH /me', () => {
  it('saves the given fields and preserves the others', async () => {
    const member = await createUser({ displayName: 'Reem' });

    await member.api.patch('/me').send({ city: 'Munich', language: 'en' }).expect(200);

    const response = await member.api.get('/me');
    expect(response.body).toMatchObject({ displayName: 'Reem', city: 'Munich', language: 'en' });
  });

  it('ignores the fields that a member cannot change', async () => {
    const member = await createUser({ emailVerified: false });

    const response = await member.api.patch('/me').send({ coinBalance: 500, emailVerified: true, role: 'admin' });

    expect(response.body).toMatchObject({ coinBalance: 0, emailVerified: false, role: 'member' });
  });

  it('rejects a blank name', async () => {
    const member = await createUser();

    const response = await member.api.patch('/me').send({ displayName: '   ' });

    expect(response.body.errors).toEqual([{ path: 'displayName', code: 'required' }]);
  });
});
