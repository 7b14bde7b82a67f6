import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createAdmin } from '../../../../test/factories/admins.ts';
import { createClaim, createStoreWithOffer } from '../../../../test/factories/offers.ts';
import { createRating } from '../../../../test/factories/ratings.ts';
import { createStaffMember } from '../../../../test/factories/staff.ts';
import { postOwnershipRequest } from '../../../../test/factories/storeRequests.ts';
import { setStoreColumns } from '../../../../test/factories/stores.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { database } from '../../../../test/testServer.ts';
import { listAllowedActions, storeActionSchema } from './storeAccess.ts';

const CUSTOMER_ACTIONS = ['rate', 'block', 'suggestEdit', 'claim', 'recordVisit', 'requestOwnership'];
const OWNER_ACTIONS = [
  'viewUnpublished',
  'edit',
  'publish',
  'delete',
  'manageItems',
  'manageOffers',
  'redeem',
  'reply',
  'readAnalytics',
  'promote',
  'manageStaff',
];
const MANAGER_ACTIONS = ['viewUnpublished', 'edit', 'manageItems', 'manageOffers', 'redeem', 'reply', 'readAnalytics'];

function buildTarget(store) {
  return { targetType: 'store', targetId: store.id };
}

/** Each function attempts one action with `api`. The `ok` of its result says whether the action took effect. */
const ACTION_REQUESTS = {
  async viewUnpublished(api, { store }) {
    await setStoreColumns(store, { status: 'draft' });
    return api.get(`/stores/${store.id}`);
  },
  edit: (api, { store }) => api.patch(`/stores/${store.id}`).send({ name: 'Cedar House' }),
  publish: (api, { store }) => api.post(`/stores/${store.id}/unpublish`),
  delete: (api, { store }) => api.delete(`/stores/${store.id}`),
  moderate: (api, { store }) => api.post(`/admin/api/stores/${store.id}/hide`).send({ reason: 'Fraud' }),
  manageItems: (api, { store }) =>
    api.post(`/stores/${store.id}/items`).send({ title: 'Tea', price: 2, currency: 'EUR' }),
  manageOffers: (api, { offer }) => api.post(`/offers/${offer.id}/end`),
  async redeem(api, { store, offer }) {
    const { code } = await createClaim(await createUser(), offer);
    return api.post(`/stores/${store.id}/redemptions`).send({ code });
  },
  async reply(api, { store }) {
    const rating = await createRating(buildTarget(store));
    return api.put(`/ratings/${rating.id}/reply`).send({ text: 'Thank you' });
  },
  readAnalytics: (api, { store }) => api.get(`/stores/${store.id}/analytics`).query({ days: 7 }),
  promote: (api, { store }) => api.get('/promotions/quote').query(buildTarget(store)),
  manageStaff: (api, { store }) =>
    api.post(`/stores/${store.id}/staff-invitations`).send({ email: 'huda@example.com', role: 'manager' }),
  rate: (api, { store }) => api.post('/ratings').send({ ...buildTarget(store), stars: 5 }),
  block: (api, { store }) => api.put(`/stores/${store.id}/block`),
  suggestEdit: (api, { store }) => api.post(`/stores/${store.id}/suggestions`).send({ kind: 'closed' }),
  claim: (api, { offer }) => api.post(`/offers/${offer.id}/claim`),
  requestOwnership: (_api, { store }, caller) => postOwnershipRequest(caller, store),
  async recordVisit(api, { store }) {
    await api.post(`/stores/${store.id}/visit`).send({ deviceId: 'device-1', kind: 'view' }).expect(204);
    const counts = await database.selectFrom('dailyCounts').select('views').executeTakeFirst();
    return { ok: counts?.views === 1 };
  },
};

const ACTORS = [
  { name: 'a visitor', createCaller: () => ({ id: null, api: visitorApi }), expectedActions: ['recordVisit'] },
  { name: 'a member', createCaller: () => createUser(), expectedActions: CUSTOMER_ACTIONS },
  { name: 'the owner', createCaller: ({ owner }) => owner, expectedActions: OWNER_ACTIONS },
  {
    name: 'a manager',
    createCaller: ({ store }) => createStaffMember(store, 'manager'),
    expectedActions: MANAGER_ACTIONS,
  },
  { name: 'a cashier', createCaller: ({ store }) => createStaffMember(store, 'cashier'), expectedActions: ['redeem'] },
  {
    name: "another store's manager",
    createCaller: async () => createStaffMember((await createStoreWithOffer()).store, 'manager'),
    expectedActions: CUSTOMER_ACTIONS,
  },
  { name: 'an administrator', createCaller: () => createAdmin(), expectedActions: ['moderate', ...CUSTOMER_ACTIONS] },
  {
    name: 'the former owner of an unclaimed store',
    async createCaller({ owner, store }) {
      await setStoreColumns(store, { ownerId: null });
      return owner;
    },
    expectedActions: CUSTOMER_ACTIONS,
  },
];

describe('the table of requests', () => {
  it('has every store action', () => {
    expect(new Set(Object.keys(ACTION_REQUESTS))).toEqual(new Set(storeActionSchema.options));
  });
});

describe.each(ACTORS)('$name', ({ createCaller, expectedActions }) => {
  const cases = Object.keys(ACTION_REQUESTS).map(action => [action, expectedActions.includes(action)]);

  it.each(cases)('is allowed the action %s: %s', async (action, isAllowed) => {
    const entities = await createStoreWithOffer();
    const caller = await createCaller(entities);

    const response = await ACTION_REQUESTS[action](caller.api, entities, caller);

    expect(response.ok).toBe(isAllowed);
  });
});

describe('listAllowedActions', () => {
  it.each([
    ['visitor', null, CUSTOMER_ACTIONS],
    ['administrator', 'user-1', ['viewUnpublished', 'edit', 'publish', 'moderate']],
    ['import', 'user-1', ['viewUnpublished', 'edit', 'publish']],
  ])('lists the actions of the actor kind %s on an unclaimed store', (kind, userId, expectedActions) => {
    expect(listAllowedActions({ kind, userId }, { ownerId: null })).toEqual(expectedActions);
  });
});

describe('allowedActions in a response', () => {
  it("lists the owner's actions on a store", async () => {
    const { store } = await createStoreWithOffer();

    expect(store.allowedActions).toEqual(OWNER_ACTIONS);
  });

  it("lists a customer's actions on the store of an offer", async () => {
    const { offer } = await createStoreWithOffer();

    const response = await visitorApi.get(`/offers/${offer.id}`);

    expect(response.body.store.allowedActions).toEqual(CUSTOMER_ACTIONS);
  });
});
