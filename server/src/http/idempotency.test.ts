import { describe, expect, it } from 'vitest';

import { createDraftStore } from '../../test/factories/stores.ts';
import { createUser } from '../../test/factories/users.ts';
import { database } from '../../test/testServer.ts';

function postWithKey(member, path, body) {
  return member.api.post(path).set('Idempotency-Key', 'form-1').send(body).expect(201);
}

describe.each([
  ['/stores', 'name', {}],
  ['/stores/:id/items', 'title', { price: 3.5, currency: 'EUR' }],
  ['/stores/:id/offers', 'title', { discountType: 'percent', value: 20, startsAt: '2020-01-01', endsAt: '2099-01-01' }],
])('POST %s with an Idempotency-Key', (pathTemplate, fieldName, otherFields) => {
  async function createPostFunction() {
    const owner = await createUser();
    const path = pathTemplate.replace(':id', (await createDraftStore(owner)).id);
    return text => postWithKey(owner, path, { ...otherFields, [fieldName]: text });
  }

  it('creates one entity from concurrent requests', async () => {
    const postEntity = await createPostFunction();

    const responses = await Promise.all(Array.from({ length: 5 }, () => postEntity('Mint tea')));

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  });

  it('applies the changed body of a retry', async () => {
    const postEntity = await createPostFunction();
    const { body: entity } = await postEntity('Mint tea');

    const response = await postEntity('Sage tea');

    expect(response.body).toMatchObject({ id: entity.id, [fieldName]: 'Sage tea' });
  });

  it('creates separate entities for two owners who use the same key', async () => {
    const postFunctions = await Promise.all([createPostFunction(), createPostFunction()]);

    const [firstResponse, secondResponse] = await Promise.all(postFunctions.map(postEntity => postEntity('Mint tea')));

    expect(firstResponse.body.id).not.toBe(secondResponse.body.id);
  });
});

describe('a retry of the request that reached a limit', () => {
  it("returns the owner's 50th store", async () => {
    const owner = await createUser();
    await database
      .insertInto('stores')
      .values(Array(49).fill({ ownerId: owner.id, name: 'Branch' }))
      .execute();
    const { body: store } = await postWithKey(owner, '/stores', { name: 'Last branch' });

    const response = await postWithKey(owner, '/stores', { name: 'Last branch' });

    expect(response.body.id).toBe(store.id);
  });
});

describe("another member's request with the owner's Idempotency-Key", () => {
  it('does not update the item that the key created', async () => {
    const owner = await createUser();
    const path = `/stores/${(await createDraftStore(owner)).id}/items`;
    const input = { title: 'Mint tea', price: 3.5, currency: 'EUR' };
    const { body: item } = await postWithKey(owner, path, input);
    const otherMember = await createUser();

    await otherMember.api
      .post(path)
      .set('Idempotency-Key', 'form-1')
      .send({ ...input, title: 'Sage tea' });

    expect((await owner.api.get(`/items/${item.id}`)).body.title).toBe('Mint tea');
  });
});
