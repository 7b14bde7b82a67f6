import { describe, expect, it } from 'vitest';

import { createEntities } from '../test/contract/entities.ts';
import { operations, sendRequest } from '../test/contract/operations.ts';
import { buildValidRequest } from '../test/contract/validRequests.ts';
import { dependencies } from '../test/testServer.ts';

/** The operations on one user's row, with the status that any other user gets. */
const OWNER_OPERATION_STATUSES = {
  updateStore: 403,
  deleteStore: 403,
  publishStore: 403,
  unpublishStore: 403,
  requestDuplicateReview: 403,
  createItem: 403,
  copyItems: 403,
  updateItem: 403,
  deleteItem: 403,
  createItemImport: 403,
  getItemImport: 403,
  listItemImportRows: 403,
  updateItemImport: 403,
  correctItemImportRow: 403,
  confirmItemImport: 403,
  discardItemImport: 403,
  exportItems: 403,
  createOffer: 403,
  updateOffer: 403,
  endOffer: 403,
  deleteOffer: 403,
  getOpenClaimCount: 403,
  lookUpClaim: 403,
  redeemClaim: 403,
  saveReply: 403,
  deleteReply: 403,
  deleteRating: 403,
  acceptSuggestion: 403,
  rejectSuggestion: 403,
  getAnalytics: 403,
  getPromotionQuote: 403,
  createPromotion: 403,
  getStaff: 403,
  inviteStaffMember: 403,
  resendStaffInvitation: 403,
  revokeStaffInvitation: 403,
  changeStaffRole: 403,
  removeStaffMember: 403,
  getReceivedStaffInvitation: 404,
  acceptStaffInvitation: 404,
  declineStaffInvitation: 404,
  leaveStaff: 404,
  getOwnClaim: 404,
  submitAppeal: 404,
  cancelOrder: 404,
  markNotificationRead: 404,
  submitReceipt: 409,
  removeBlock: 204,
};

/** The operations that take the id of a row that anyone may use. */
const SHARED_OPERATION_IDS = [
  'getStore',
  'requestOwnership',
  'listStoreItems',
  'listItemSections',
  'getItem',
  'searchSameProduct',
  'listStoreOffers',
  'getOffer',
  'getStoreLocalDay',
  'claimOffer',
  'listRatings',
  'getRatingSummary',
  'getRating',
  'submitRating',
  'suggestEdit',
  'addFavorite',
  'removeFavorite',
  'recordVisit',
  'recordBannerEvent',
  'submitReport',
  'blockRatingAuthor',
  'blockStore',
  'getLandmark',
  'getPublishedPost',
];

const ownerOperations = operations.filter(({ operationId }) => operationId in OWNER_OPERATION_STATUSES);
const adminOperations = operations.filter(({ path }) => path.startsWith('/admin/'));

/** Omits rate_limits, in which a refused write is counted too. */
async function readAllRows() {
  const { rows } = await dependencies.pool.query(`
    SELECT table_to_xml(tablename::regclass, false, false, '')
    FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits' ORDER BY tablename`);
  return rows;
}

describe('an operation that takes an id', () => {
  it('is classified as an owner, a shared or an admin operation', () => {
    const operationIds = operations
      .filter(operation => !adminOperations.includes(operation))
      .filter(({ fields }) =>
        fields.some(field => field.in === 'path' || JSON.stringify(field.schema).includes('"uuid"')),
      )
      .map(({ operationId }) => operationId);

    expect(new Set(operationIds)).toEqual(new Set([...Object.keys(OWNER_OPERATION_STATUSES), ...SHARED_OPERATION_IDS]));
  });
});

describe('a request that is valid for one owner', () => {
  it.each(ownerOperations)('has no effect when another owner sends it to $operationId', async operation => {
    const entities = await createEntities();
    const { values } = await buildValidRequest(operation, entities);
    const initialRows = await readAllRows();

    const response = await sendRequest(operation, entities.other.owner, values);

    expect(response.status).toBe(OWNER_OPERATION_STATUSES[operation.operationId]);
    expect(await readAllRows()).toEqual(initialRows);
  });
});

describe('a request that is valid for an administrator', () => {
  it('is refused by every admin operation when an owner sends it', async () => {
    const entities = await createEntities();

    for (const operation of adminOperations) {
      const { values } = await buildValidRequest(operation, entities);
      const response = await sendRequest(operation, entities.other.owner, values);

      expect(response.status, operation.operationId).toBe(403);
    }
  });
});
