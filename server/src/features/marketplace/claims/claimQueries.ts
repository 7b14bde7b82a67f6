import { createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type Page } from '../../../http/pagination.ts';
import { buildClaimStatus } from '../offers/claimStatus.ts';
import { getOfferResponses } from '../offers/offerResponses.ts';
import { getStoreForAction } from '../stores/storeRows.ts';
import { getClaimResponse, selectClaims, toClaimResponse } from './claimResponse.ts';
import { countOpenClaims } from './openClaims.ts';
import type { Claim, OpenClaimFilters, OwnClaimsQuery } from './schemas.ts';

export async function getOwnClaim(context: MemberContext, claimId: string): Promise<Claim> {
  const claim = await selectClaims(context)
    .where('claims.id', '=', claimId)
    .where('claims.userId', '=', context.user.id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Claim', claimId));
  return getClaimResponse(context, claim);
}

export async function listOwnClaims(
  context: MemberContext,
  { status, ...pageQuery }: OwnClaimsQuery,
): Promise<Page<Claim>> {
  let query = selectClaims(context).where('claims.userId', '=', context.user.id);
  if (status) {
    query = query.where(buildClaimStatus(context.now), '=', status);
  }
  const { data: claims, nextCursor } = await fetchNewestFirstPage(query, 'claims', pageQuery);
  const offerIds = claims.map(claim => claim.offerId);
  const offers = await getOfferResponses(context, offerIds);
  return { data: claims.map(claim => toClaimResponse(context, claim, offers)), nextCursor };
}

export async function getOpenClaimCount(
  { database, actor, now }: MemberContext,
  storeId: string,
  filters: OpenClaimFilters,
): Promise<{ openClaimCount: number }> {
  await getStoreForAction(database, storeId, actor, 'manageOffers');
  return { openClaimCount: await countOpenClaims(database, { storeId, ...filters }, now) };
}
