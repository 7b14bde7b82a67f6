import { describe, expect, it } from 'vitest';

import { createActiveMember, TYPED_VALUES } from '../../../../test/factories/accountData.ts';
import { insertUnindexedItems } from '../../../../test/factories/items.ts';
import { createDraftStore } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { dependencies, server } from '../../../../test/testServer.ts';

function getExport(member) {
  return member.api.get('/me/export').expect(200);
}

function listNonEmptyKinds(records) {
  return Object.keys(records).filter(kind => records[kind].length > 0);
}

describe('GET /me/export', () => {
  it('contains everything that the member typed', async () => {
    const { member } = await createActiveMember();

    const { text } = await getExport(member);

    expect(Object.values(TYPED_VALUES).filter(value => !text.includes(value))).toEqual([]);
  });

  it('has records of every kind for a member who used every feature', async () => {
    const { member } = await createActiveMember();

    const { body } = await getExport(member);

    expect(listNonEmptyKinds(body.records)).toEqual(Object.keys(body.records));
  });

  it('lists each of 400 items once although they have the same creation time', async () => {
    const owner = await createUser();
    const items = await insertUnindexedItems(await createDraftStore(owner), Array(400).fill({}));

    const { body } = await getExport(owner);

    expect(body.records.items.map(item => item.id)).toEqual(items.map(item => item.id).sort());
  });

  it('holds no database connection while its reader is paused', async () => {
    const owner = await createUser();
    await insertUnindexedItems(await createDraftStore(owner), Array(3000).fill({ description: '🥙'.repeat(2000) }));

    const response = await fetch(`${server.url}/me/export`, {
      headers: { authorization: `Bearer ${owner.token}`, 'accept-encoding': 'identity' },
    });

    await expect.poll(() => dependencies.pool.totalCount - dependencies.pool.idleCount).toBe(0);
    expect((await response.json()).records.items).toHaveLength(3000);
  });

  it('contains no credential', async () => {
    const { member } = await createActiveMember();

    const { text } = await getExport(member);

    expect(text).not.toMatch(/Hash|Token|argon2/);
  });

  it("contains neither a customer's id nor their address", async () => {
    const { member, customer } = await createActiveMember();

    const { text } = await getExport(member);

    expect(text).not.toContain(customer.id);
    expect(text).not.toContain(customer.email);
  });

  it("gives a new member none of another member's records", async () => {
    await createActiveMember();

    const { body } = await getExport(await createUser());

    expect(listNonEmptyKinds(body.records)).toEqual(['signedInDevices']);
  });
});
