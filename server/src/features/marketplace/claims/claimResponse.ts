import type { Selectable, SelectQueryBuilder } from 'kysely';

import type { Claims, DB } from '../../../database/tables.js';
import type { RequestContext } from '../../../http/context.ts';
import type { Offer } from '../offers/schemas.ts';
import { formatLocalTime } from '../offers/storeLocalTime.ts';
import { buildClaimStatus } from './claimStatus.ts';
import type { Claim } from './schemas.ts';

type ClaimRow = Selectable<Claims> & Pick<Claim, 'status' | 'holderName'>;

export function selectClaims({ database, now }: RequestContext): SelectQueryBuilder<DB, 'claims' | 'offers', ClaimRow> {
  return database
    .selectFrom('claims')
    .innerJoin('offers', 'offers.id', 'claims.offerId')
    .selectAll('claims')
    .select(eb => [
      buildClaimStatus(now).as('status'),
      eb.selectFrom('users').select('displayName').whereRef('users.id', '=', 'claims.userId').as('holderName'),
    ]);
}

export function toClaimResponse(claim: Omit<ClaimRow, 'storeId' | 'redemptionKey'>, offer: Offer): Claim {
  const { redeemedAt } = claim;
  const localRedeemedAt = redeemedAt && formatLocalTime(redeemedAt, offer.store.timeZone, "yyyy-MM-dd'T'HH:mm");
  return { ...claim, offer, localRedeemedAt };
}
