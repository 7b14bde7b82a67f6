import type { SelectQueryBuilder } from 'kysely';

import type { DB } from '../../../database/tables.js';
import type { RequestContext } from '../../../http/context.ts';
import { formatLocalDateTime } from '../../../localTime.ts';
import { buildClaimStatus } from '../offers/claimStatus.ts';
import { getOfferResponses } from '../offers/offerResponses.ts';
import { selectOfferStore } from '../offers/offerStore.ts';
import type { Offer } from '../offers/schemas.ts';
import { type ClaimRow, toClaimedOffer } from './claimedOffer.ts';
import type { Claim } from './schemas.ts';

export function selectClaims({ database, now }: RequestContext): SelectQueryBuilder<DB, 'claims', ClaimRow> {
  return database
    .selectFrom('claims')
    .selectAll('claims')
    .select(eb => [
      buildClaimStatus(now).as('status'),
      eb.selectFrom('users').select('displayName').whereRef('users.id', '=', 'claims.userId').as('holderName'),
      selectOfferStore(eb.ref('claims.storeId')).as('store'),
    ]);
}

export function toClaimResponse(context: RequestContext, claim: ClaimRow, offersById: Map<string, Offer>): Claim {
  const { redeemedAt } = claim;
  const offer = toClaimedOffer(context, claim, offersById.get(claim.offerId));
  const localRedeemedAt = redeemedAt && formatLocalDateTime(redeemedAt, offer.store.timeZone);
  return { ...claim, offer, isStoreAvailable: claim.store?.status === 'published', localRedeemedAt };
}

export async function getClaimResponse(context: RequestContext, claim: ClaimRow): Promise<Claim> {
  return toClaimResponse(context, claim, await getOfferResponses(context, [claim.offerId]));
}
