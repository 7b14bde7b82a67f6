import { hash as hashPassword } from '@node-rs/argon2';

import { createBanner, createLandmark, createNewsPost, insertRow } from '../factories/content.ts';
import { uploadItemFile } from '../factories/itemImports.ts';
import { createItem } from '../factories/items.ts';
import { createNotification } from '../factories/notifications.ts';
import { createClaim, createOffer } from '../factories/offers.ts';
import { createOwnerWithStore, createPromotion } from '../factories/promotions.ts';
import { createInvitation, createStaffMember } from '../factories/staff.ts';
import { insertImport, insertUnplacedStore } from '../factories/storeImports.ts';
import { createPublishedStore, createUnclaimedStore } from '../factories/stores.ts';
import { createUser } from '../factories/users.ts';
import { createVisit } from '../factories/visits.ts';
import { createOrder, grantCoins } from '../factories/wallet.ts';
import { restoreSnapshot, saveSnapshot } from './snapshot.ts';

export const PRICE_LIST = 'Name,Price\nFreekeh,4.49';
export const PASSWORD = 'correct horse';
const passwordHash = await hashPassword(PASSWORD);

/** Adds an offer to `store`, which `customer` claims and rates. */
async function createStoreActivity(owner, store, customer) {
  const offer = await createOffer(owner, store);
  const ratingInput = { targetType: 'store', targetId: store.id, stars: 4 };
  const { body: rating } = await customer.api.post('/ratings').send(ratingInput).expect(200);
  return { owner, store, offer, rating, claim: await createClaim(customer, offer) };
}

/** Creates a row of every kind. `owner` is also an administrator, and a customer of `other`, an ordinary owner. */
async function insertEntities() {
  const owner = await createUser({ role: 'admin', passwordHash });
  const store = await createPublishedStore(owner, { phone: '030 1234567', hours: { mon: '09:00-18:00' } });
  const item = await createItem(owner, store);
  const other = await createOwnerWithStore();
  const unclaimedStore = await createUnclaimedStore();
  const blockedUser = await createUser();
  const invitee = await createUser();
  await grantCoins(owner, 100_000);
  await createPromotion(owner, item);
  await createVisit(store);
  await insertRow('favorites', { userId: owner.id, storeId: other.store.id });
  await insertRow('feedback', { message: 'Please add a wish list' });
  await insertRow('adminActions', {
    adminEmail: owner.email,
    action: 'restore',
    targetType: 'store',
    targetId: store.id,
  });

  return {
    ...(await createStoreActivity(owner, store, other.owner)),
    other: await createStoreActivity(other.owner, other.store, owner),
    item,
    itemImport: await uploadItemFile(owner, store, PRICE_LIST),
    unclaimedOffer: await createOffer(owner, store, { itemId: item.id }),
    order: await createOrder(owner),
    notification: await createNotification(owner),
    block: await insertRow('blocks', { blockerId: owner.id, blockedId: blockedUser.id }),
    report: await insertRow('reports', { targetType: 'store', targetId: store.id, reason: 'closed' }),
    appeal: await insertRow('appeals', {
      userId: owner.id,
      subjectType: 'store',
      subjectId: store.id,
      subjectTitle: store.name,
      message: 'The photos are ours',
    }),
    cashier: await createStaffMember(store, 'cashier'),
    invitee,
    staffInvitation: await createInvitation(owner, store, { email: invitee.email }),
    unclaimedStore,
    ownershipRequest: await insertRow('storeRequests', {
      kind: 'ownership',
      storeId: unclaimedStore.id,
      userId: owner.id,
    }),
    duplicateReview: await insertRow('storeRequests', {
      kind: 'duplicate_review',
      storeId: store.id,
      userId: owner.id,
    }),
    storeImport: await insertImport(),
    completedImport: await insertImport({ status: 'completed', confirmedAt: new Date() }),
    unplacedStore: await insertUnplacedStore(),
    landmark: await createLandmark(),
    // Its owner's deadline has passed, so that an administrator can decide it too.
    suggestion: await insertRow('suggestions', {
      userId: other.owner.id,
      storeId: store.id,
      kind: 'phone',
      fields: { phone: '+493023125290' },
      createdAt: '2020-01-01T00:00:00Z',
    }),
    post: await createNewsPost(),
    banner: await createBanner(),
    unverifiedUser: await createUser({ emailVerified: false }),
  };
}

let savedEntities;

/** Only the first call of a test file sends requests. Later ones copy its rows, which is many times faster. */
export async function createEntities() {
  if (savedEntities) {
    await restoreSnapshot();
  } else {
    savedEntities = await insertEntities();
    await saveSnapshot();
  }
  return savedEntities;
}
