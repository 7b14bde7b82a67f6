import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';

import { compileOnce } from '../../../database/compiledQueries.ts';
import type { DB, DiscountType } from '../../../database/tables.js';
import type { RequestContext } from '../../../http/context.ts';
import { createPage, type Page } from '../../../http/pagination.ts';
import { buildActiveOfferCondition } from '../../marketplace/offers/offerActivity.ts';
import { buildChord, convertChordToKm, convertKmToChord } from '../storeSearch/distance.ts';
import { combineConditions } from '../storeSearch/storeConditions.ts';
import type { OfferSearch } from './schemas.ts';

type Cursor = NonNullable<OfferSearch['cursor']>;
type SortKey = Pick<Cursor, 'chord' | 'endsAt' | 'id'>;

const REDUCED_TYPES: DiscountType[] = ['percent', 'fixed'];

const eb = expressionBuilder<DB, 'offers'>();

/** Reads offers_position_index outwards, and returns the matches that follow the cursor: a page and one more. */
function findNearestOffers(
  { database, now }: RequestContext,
  search: OfferSearch,
  idCondition?: Expression<SqlBool>,
): Promise<SortKey[]> {
  const { category, discountType, cursor, limit } = search;
  const chord = buildChord('offers.storePosition', search);
  const maxChord = convertKmToChord(search.radius);

  const matchesIndexedColumns = combineConditions([
    eb('storePosition', 'is not', null),
    eb('endsAt', '>', now),
    idCondition,
    category && eb('storeCategory', '=', category),
    discountType && discountType !== 'reduced' && eb('discountType', '=', discountType),
  ]);
  const matchesOtherColumns = combineConditions([
    buildActiveOfferCondition(now),
    search.blockedStoreIds && sql`offers.store_id <> ALL (${search.blockedStoreIds})`,
    discountType === 'reduced' && eb('discountType', 'in', REDUCED_TYPES),
    cursor && sql<SqlBool>`(${chord}, ends_at, id) > (${cursor.chord}, ${cursor.endsAt}, ${cursor.id})`,
  ]);

  const nearestOffers = database
    .selectFrom('offers')
    .select([chord.as('chord'), 'endsAt', 'id'])
    .where(matchesIndexedColumns)
    // As in the store search, rows past the radius count towards the row limit, which is what ends the scan.
    .where(eb.or([eb(chord, '>', maxChord), matchesOtherColumns]))
    .orderBy('chord')
    .modifyEnd(sql`FETCH FIRST ${sql.lit(limit + 1)} ROWS WITH TIES`);
  return database
    .selectFrom(nearestOffers.as('nearestOffers'))
    .selectAll()
    .where('chord', '<=', maxChord)
    .orderBy(sql`chord, ends_at, id`)
    .execute();
}

const findRedeemedClaims = compileOnce((database, { userId, rankedAt }: { userId: string; rankedAt: Date }) =>
  database
    .selectFrom('claims')
    .innerJoin('offers', 'offers.id', 'claims.offerId')
    .select('offerId')
    .where('userId', '=', userId)
    .where('redeemedAt', '<=', rankedAt)
    .where('offers.endsAt', '>', rankedAt),
);

async function listRedeemedOfferIds({ database, user }: RequestContext, rankedAt: Date): Promise<string[]> {
  if (!user) {
    return [];
  }
  const claims = await findRedeemedClaims(database, { userId: user.id, rankedAt });
  return claims.map(claim => claim.offerId);
}

/** The offers that the caller had redeemed at `rankedAt` follow all others. A later redemption moves none between pages. */
async function rankOffers(context: RequestContext, search: OfferSearch): Promise<Cursor[]> {
  const rankedAt = search.cursor?.rankedAt ?? context.now;
  const redeemedIds = await listRedeemedOfferIds(context, rankedAt);
  const isAmongRedeemed = search.cursor?.isRedeemed;

  const unredeemedCondition = redeemedIds.length > 0 ? sql<SqlBool>`id <> ALL (${redeemedIds})` : undefined;
  const unredeemedKeys = isAmongRedeemed ? [] : await findNearestOffers(context, search, unredeemedCondition);
  const redeemedSearch = isAmongRedeemed ? search : { ...search, cursor: undefined };
  const redeemedKeys =
    redeemedIds.length > 0 && unredeemedKeys.length <= search.limit
      ? await findNearestOffers(context, redeemedSearch, sql`id = ANY (${redeemedIds})`)
      : [];

  return [
    ...unredeemedKeys.map(sortKey => ({ ...sortKey, isRedeemed: false, rankedAt })),
    ...redeemedKeys.map(sortKey => ({ ...sortKey, isRedeemed: true, rankedAt })),
  ];
}

export async function searchOffers<Entry extends object>(
  context: RequestContext,
  search: OfferSearch,
  getOffers: (context: RequestContext, offerIds: string[]) => Promise<Map<string, Entry>>,
): Promise<Page<Entry & { distanceKm: number }>> {
  const sortKeys = await rankOffers(context, search);
  const page = createPage(sortKeys, search.limit, sortKey => sortKey);
  const offerIds = page.data.map(sortKey => sortKey.id);
  const offers = await getOffers(context, offerIds);

  const data = page.data.flatMap(({ id, chord }) => {
    const offer = offers.get(id);
    return offer ? { ...offer, distanceKm: convertChordToKm(chord) } : [];
  });
  return { data, nextCursor: page.nextCursor };
}
