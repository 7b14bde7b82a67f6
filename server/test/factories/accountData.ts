import { database, runQueuedJobs } from '../testServer.ts';
import { createAdmin, postAdminAction } from './admins.ts';
import { postSignIn } from './credentials.ts';
import { createItem } from './items.ts';
import { createClaim, createOffer, createStoreWithOffer } from './offers.ts';
import { createPromotion } from './promotions.ts';
import { createRating } from './ratings.ts';
import { createInvitation, createStaffMember } from './staff.ts';
import { postOwnershipRequest } from './storeRequests.ts';
import { createPublishedStore } from './stores.ts';
import { receiveMailedCode, signUpUser } from './users.ts';
import { createUser } from './users.ts';
import { createVisit } from './visits.ts';
import { createDevReceipt, postReceipt } from './wallet.ts';

/** What the member of createActiveMember types. No other test data contains these values. */
export const TYPED_VALUES = {
  email: 'zaynab.qasem@example.com',
  displayName: 'زينب القاسم',
  city: 'Eisenhüttenstadt',
  storeName: 'Zaynab’s Kitchen',
  address: 'Lindenallee 71',
  phone: '+493023125771',
  requestPhone: '+493023125772',
  requestNote: 'Zaynab bought this shop',
  itemTitle: 'Zaynab’s kibbeh',
  offerTitle: 'Zaynab’s birthday offer',
  review: 'Zaynab came with her sons',
  reply: 'Zaynab thanks you',
  appeal: 'I really ate there',
  hiddenStoreName: 'Bargain Phones',
  reportNote: 'Zaynab saw it closed',
  feedback: 'Zaynab wants a wish list',
};

/** What that member types into a store and an item, and then removes. */
export const REMOVED_VALUES = { description: 'Zubayda 01713920077', itemTitle: 'Qasemiyya' };

async function createVerifiedAccount() {
  const { email, displayName, city } = TYPED_VALUES;
  const member = await signUpUser({ email, displayName });
  const code = await receiveMailedCode(email);
  await member.api.post('/auth/verify').send({ code }).expect(200);
  await member.api.patch('/me').send({ city }).expect(200);
  await member.api.put('/me/push-token').send({ token: 'push-token' }).expect(204);
  await member.api.post('/auth/forgot').send({ email }).expect(204);
  await postSignIn(email, 'wrong password').expect(422);
  await database.insertInto('identities').values({ provider: 'google', subject: email, userId: member.id }).execute();
  return member;
}

async function addAndRemoveText(member, store) {
  await member.api.patch(`/stores/${store.id}`).send({ description: REMOVED_VALUES.description }).expect(200);
  await member.api.patch(`/stores/${store.id}`).send({ description: store.description }).expect(200);
  const item = await createItem(member, store, { title: REMOVED_VALUES.itemTitle });
  await member.api.delete(`/items/${item.id}`).expect(204);
}

async function addOwnerActivity(member) {
  const { storeName: name, address, phone, itemTitle, offerTitle, reply } = TYPED_VALUES;
  const store = await createPublishedStore(member, { name, address, phone });
  await createItem(member, store, { title: itemTitle });
  await addAndRemoveText(member, store);
  await createOffer(member, store, { title: offerTitle });
  await postReceipt(member, createDevReceipt(member));
  await createPromotion(member, store);

  const rating = await createRating({ targetType: 'store', targetId: store.id });
  await member.api.put(`/ratings/${rating.id}/reply`).send({ text: reply }).expect(200);
  return rating;
}

async function addCustomerActivity(member) {
  const { store, offer } = await createStoreWithOffer();
  const target = { targetType: 'store', targetId: store.id };
  await createClaim(member, offer);
  await createVisit(store, { member });
  await postOwnershipRequest(member, store, { phone: TYPED_VALUES.requestPhone, note: TYPED_VALUES.requestNote });
  await member.api.post(`/stores/${store.id}/suggestions`).send({ kind: 'closed' }).expect(201);
  await member.api.put(`/stores/${store.id}/favorite`).expect(204);
  await member.api.post('/feedback').send({ message: TYPED_VALUES.feedback }).expect(204);

  const report = { ...target, reason: 'closed', note: TYPED_VALUES.reportNote };
  await member.api.post('/reports').send(report).expect(204);
  const review = { ...target, stars: 5, text: TYPED_VALUES.review };
  const { body: rating } = await member.api.post('/ratings').send(review).expect(200);
  return rating;
}

async function addAppeal(member, { id: ratingId }) {
  const admin = await createAdmin();
  await admin.api.post('/reports').send({ targetType: 'rating', targetId: ratingId, reason: 'spam' }).expect(204);
  await postAdminAction(admin, 'ratings', ratingId, 'hide').expect(204);
  const appeal = { subjectType: 'rating', subjectId: ratingId, message: TYPED_VALUES.appeal };
  await member.api.post('/me/appeals').send(appeal).expect(204);
  await postAdminAction(admin, 'ratings', ratingId, 'restore').expect(204);
}

async function addHiddenListing(member) {
  const store = await createPublishedStore(member, { name: TYPED_VALUES.hiddenStoreName });
  await postAdminAction(await createAdmin(), 'stores', store.id, 'hide').expect(204);
  await member.api.delete(`/stores/${store.id}`).expect(204);
}

async function addStaffActivity(member) {
  const employer = await createUser();
  await createInvitation(employer, await createPublishedStore(employer), { email: member.email });
  const store = await createPublishedStore(employer);
  await createStaffMember(store, 'manager', member);
  await member.api.patch(`/stores/${store.id}`).send({ description: 'Open on Sundays' }).expect(200);
}

/** Creates a member who has used every feature, and a `customer` who has rated that member's store. */
export async function createActiveMember() {
  const member = await createVerifiedAccount();
  const { author: customer, id: receivedRatingId } = await addOwnerActivity(member);
  const ownRating = await addCustomerActivity(member);
  await addAppeal(member, ownRating);
  await addHiddenListing(member);
  await addStaffActivity(member);
  // Before the blocks, which would suppress the notifications.
  await runQueuedJobs();

  await member.api.post('/me/blocks').send({ ratingId: receivedRatingId }).expect(204);
  await customer.api.post('/me/blocks').send({ ratingId: ownRating.id }).expect(204);
  const blockedStore = await createPublishedStore(await createUser());
  await member.api.put(`/stores/${blockedStore.id}/block`).expect(204);
  // Leaves a job for the member in the queue.
  await member.api.post('/auth/forgot').send({ email: member.email }).expect(204);
  return { member, customer };
}
