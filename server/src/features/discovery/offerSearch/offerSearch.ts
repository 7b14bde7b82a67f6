import { expressionBuilder, sql, type SqlBool } from 'kysely';

import type { DB, DiscountType } from '../../../database/tables.js';
import type { RequestContext } from '../../../http/context.ts';
import { createPage, type Page } from '../../../http/pagination.ts';
import { buildActiveOfferCondition } from '../../marketplace/offers/offerActivity.ts';
import { getOfferResponses } from '../../marketplace/offers/offerResponses.ts';
import { buildChord, convertChordToKm, convertKmToChord } from '../storeSearch/distance.ts';
import { combineConditions } from '../storeSearch/storeConditions.ts';
import type { NearbyOffer, OfferSearch } from './schemas.ts';

type SortKey = NonNullable<OfferSearch['cursor']>;

const REDUCED_TYPES: DiscountType[] = ['percent', 'fixed'];

const eb = expressionBuilder<DB, 'offers'>();

/** Reads offers_position_index outwards, and returns the matches that follow the cursor: a page and one more. */
function findNearestOffers({ database, now }: RequestContext, search: OfferSearch): Promise<SortKey[]> {
  const { category, discountType, cursor, limit } = search;
  const chord = buildChord('offers.storePosition', search);
  const maxChord = convertKmToChord(search.radius);

  const matchesIndexedColumns = combineConditions([
    eb('storePosition', 'is not', null),
    eb('endsAt', '>', now),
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

export async function searchOffers(context: RequestContext, search: OfferSearch): Promise<Page<NearbyOffer>> {
  const sortKeys = await findNearestOffers(context, search);
  const page = createPage(sortKeys, search.limit, sortKey => sortKey);
  const offerIds = page.data.map(sortKey => sortKey.id);
  const offers = await getOfferResponses(context, offerIds);

  const data = page.data.flatMap(({ id, chord }) => {
    const offer = offers.get(id);
    return offer ? { ...offer, distanceKm: convertChordToKm(chord) } : [];
  });
  return { data, nextCursor: page.nextCursor };
}
