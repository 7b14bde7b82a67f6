import { issueEmailCode } from '../../src/features/platform/auth/emailCodes.ts';
import { postAdminAction } from '../factories/admins.ts';
import { generateTotpCode, insertTotpSecret } from '../factories/secondFactors.ts';
import { BERLIN } from '../factories/stores.ts';
import { createJpeg } from '../factories/uploads.ts';
import { createDevReceipt } from '../factories/wallet.ts';
import { dependencies } from '../testServer.ts';
import { PASSWORD, PRICE_LIST } from './entities.ts';

const file = new Blob([await createJpeg()]);

function findPathEntity({ path }, entities) {
  const collectionName = /([\w-]+)\/{id}/.exec(path)?.[1];
  const entitiesByCollection = {
    stores: entities.store,
    users: entities.other.owner,
    'ownership-requests': entities.ownershipRequest,
    'duplicate-reviews': entities.duplicateReview,
    'staff-invitations': entities.staffInvitation,
    'staff-members': { id: entities.cashier.staffId },
    items: entities.item,
    'item-imports': entities.itemImport,
    offers: entities.unclaimedOffer,
    claims: entities.other.claim,
    ratings: entities.rating,
    orders: entities.order,
    notifications: entities.notification,
    blocks: entities.block,
    reports: entities.report,
    replies: entities.rating,
    appeals: entities.appeal,
    'store-imports': entities.storeImport,
    'unplaced-stores': entities.unplacedStore,
    landmarks: entities.landmark,
    suggestions: entities.suggestion,
    news: entities.post,
    banners: entities.banner,
  };
  return entitiesByCollection[collectionName];
}

/** Keyed by field name. */
function buildCommonValues({ owner, store, item, rating, claim, order }) {
  return {
    ...BERLIN,
    profileCity: { city: 'Berlin', ...BERLIN },
    email: owner.email,
    password: PASSWORD,
    currentPassword: PASSWORD,
    newPassword: PASSWORD,
    idToken: 'dev:samer@example.com',
    file,
    photos: store.photos,
    imageUrl: store.photos[0],
    phone: '030 1234567',
    whatsapp: '0171 3920012',
    website: 'example.com',
    instagram: '@jasmine',
    facebook: 'jasmine',
    attributes: ['delivery'],
    hours: { mon: '09:00-18:00' },
    price: 3.5,
    value: 10,
    currency: 'EUR',
    startsAt: '2020-01-01T00:00:00Z',
    endsAt: '2100-01-01T00:00:00Z',
    until: '2100-01-01T00:00:00Z',
    specialHours: [{ startDate: '2027-02-08', endDate: '2027-03-08', label: 'Ramadan', hours: '17:00-04:00' }],
    openAt: '2027-02-09T02:30:00Z',
    attribute: ['delivery'],
    targetId: store.id,
    targetStoreId: store.id,
    itemId: item.id,
    ratingId: rating.id,
    orderId: order.id,
    code: claim.code,
    stars: 5,
    receipt: createDevReceipt(owner),
    coordinates: '52.5163, 13.3777',
    targetUrl: 'https://example.com/cargo',
    videoUrl: 'https://youtu.be/abcdefghijk',
  };
}

async function createReply({ owner, rating }) {
  await owner.api.put(`/ratings/${rating.id}/reply`).send({ text: 'Thank you' }).expect(200);
}

/** Keyed by operationId. `caller` replaces the owner as the sender of the request. */
const OVERRIDES = {
  signUp: () => ({ email: 'samer@example.com' }),
  correctEmail: ({ unverifiedUser }) => ({ caller: unverifiedUser, email: 'samer@example.com' }),
  resendVerificationCode: ({ unverifiedUser }) => ({ caller: unverifiedUser }),
  verifyEmail: async ({ owner }) => ({ code: await issueEmailCode(dependencies, owner, 'verify') }),
  resetPassword: async ({ other }) => ({
    email: other.owner.email,
    code: await issueEmailCode(dependencies, other.owner, 'reset'),
  }),
  verifySecondFactor: async ({ owner }) => ({ code: generateTotpCode(await insertTotpSecret(owner)) }),
  adjustCoins: () => ({ coins: 100 }),
  uploadStoreImport: () => ({ file: new Blob(['name\nCedar']) }),
  analyzeStoreImport: () => ({ mapping: { name: 0 } }),
  selectStoreImportRows: () => ({ isSelected: true }),
  undoStoreImport: ({ completedImport }) => ({ id: completedImport.id }),
  listMapMarkers: () => ({ south: 52.4, west: 13.3, north: 52.6, east: 13.5 }),
  requestOwnership: ({ unclaimedStore }) => ({ id: unclaimedStore.id }),
  releaseStore: ({ unclaimedStore }) => ({ id: unclaimedStore.id }),
  mergeStore: ({ unclaimedStore }) => ({ id: unclaimedStore.id }),
  inviteStaffMember: () => ({ email: 'huda@example.com' }),
  getReceivedStaffInvitation: ({ invitee }) => ({ caller: invitee }),
  acceptStaffInvitation: ({ invitee }) => ({ caller: invitee }),
  declineStaffInvitation: ({ invitee }) => ({ caller: invitee }),
  leaveStaff: ({ cashier }) => ({ caller: cashier, id: cashier.staffId }),
  createItemImport: () => ({ file: new Blob([PRICE_LIST]) }),
  updateItemImport: () => ({ mapping: { title: 0, price: 1 } }),
  correctItemImportRow: () => ({ rowNumber: 2, price: '3.50' }),
  submitAppeal: async ({ owner, item }) => {
    await postAdminAction(owner, 'items', item.id, 'hide').expect(204);
    return { subjectType: 'item', subjectId: item.id };
  },
  approveReply: createReply,
  hideReply: createReply,
  restoreReply: createReply,
  blockStore: ({ other }) => ({ id: other.store.id }),
  claimOffer: ({ other }) => ({ id: other.offer.id }),
  recordVisit: ({ other }) => ({ id: other.store.id }),
  submitRating: ({ other }) => ({ targetId: other.store.id }),
  suggestEdit: ({ other }) => ({ id: other.store.id, lat: 52.5 }),
  suggestNewStore: () => ({ name: 'Cedar Roastery' }),
  deleteRating: ({ other }) => ({ id: other.rating.id }),
  createOrder: () => ({ price: { amount: 4.99, currency: 'EUR' } }),
};

function getDefaultValue({ required, schema }) {
  return required ? (schema.const ?? schema.enum?.[0] ?? 'Jasmine') : undefined;
}

/** Returns a caller and field values with which `operation` succeeds on `entities`. */
export async function buildValidRequest(operation, entities) {
  const { caller = entities.owner, ...overrides } = (await OVERRIDES[operation.operationId]?.(entities)) ?? {};
  const knownValues = { ...buildCommonValues(entities), id: findPathEntity(operation, entities)?.id, ...overrides };
  const entries = operation.fields.map(field => [field.name, knownValues[field.name] ?? getDefaultValue(field)]);
  return { caller, values: Object.fromEntries(entries) };
}
