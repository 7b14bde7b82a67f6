import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { RequestContext } from '../../../http/context.ts';
import { createPage, mapPage, type Page } from '../../../http/pagination.ts';
import { buildChord, convertChordToKm, convertKmToChord } from '../../discovery/storeSearch/distance.ts';
import {
  combineConditions,
  buildCandidateCondition,
  buildRowFilterCondition,
  type SearchCriteria,
} from '../../discovery/storeSearch/storeConditions.ts';
import { rankStores } from '../../discovery/storeSearch/storeRanking.ts';
import { buildLimitWithTies } from '../../discovery/storeSearch/tierQueries.ts';
import { buildCoverUrls } from '../../platform/media/mediaUrls.ts';
import { listQueryTerms, matchAnyTerm } from '../../platform/textSearch/tsquery.ts';
import type { PromotedItem, PromotedItemSearch } from './schemas.ts';

type PromotedItemRow = Omit<PromotedItem, 'thumbnailUrl' | 'distanceKm'> & { photoIds: string[]; chord: number };

/** A random order of items that changes every hour. */
function buildRotationOrder(now: Date): Expression<string> {
  return sql`md5(items.id::text || date_trunc('hour', ${now}::timestamptz)::text)`;
}

/** Reads stores_promoted_items_index outwards, and returns the matches that follow the cursor: a page and one more. */
function findNearestItems(database: Database, search: PromotedItemSearch & SearchCriteria): Promise<PromotedItemRow[]> {
  const { tsquery, cursor, limit, perStoreLimit, now } = search;
  const chord = buildChord('stores.position', search);
  const maxChord = convertKmToChord(search.radius);
  // As in the store search, rows past the radius count towards the row limit, which is what ends the scan.
  const isPastRadius = sql<SqlBool>`${chord} > ${maxChord}`;
  const isItemMatch = combineConditions([
    // One term is enough, since the store's own text can hold the rest of the query.
    tsquery && sql<SqlBool>`items.text_terms @@ ${matchAnyTerm(listQueryTerms(tsquery))}::tsquery`,
  ]);
  const isMatch = combineConditions([
    buildRowFilterCondition(search),
    cursor && sql<SqlBool>`(${chord}, items.id) > (${cursor.chord}, ${cursor.id})`,
  ]);

  const nearestItems = database
    .selectFrom('stores')
    .crossJoinLateral(eb =>
      eb
        .selectFrom('items')
        .selectAll('items')
        .whereRef('items.storeId', '=', 'stores.id')
        .where('items.promotedUntil', '>', now)
        .where('items.hiddenReason', 'is', null)
        .where('items.isAvailable', '=', true)
        .where(eb.or([isPastRadius, isItemMatch]))
        .orderBy(buildRotationOrder(now))
        .limit(perStoreLimit ?? null)
        // Without OFFSET, the planner flattens this subquery into a hash join over all promoted items.
        .offset(sql.lit(0))
        .as('items'),
    )
    .select(['items.id', 'storeId', 'title', 'items.photoIds', 'name as storeName', 'source as storeSource'])
    .select(['price', 'currency', 'priceKind', 'priceUnit'])
    .select(['category as storeCategory', 'serviceRadiusKm as storeServiceRadiusKm', chord.as('chord')])
    .where(buildCandidateCondition(search))
    .where('stores.itemsPromotedUntil', '>', now)
    .where(eb => eb.or([isPastRadius, isMatch]))
    .orderBy('chord')
    .modifyEnd(buildLimitWithTies(limit + 1));
  return database
    .selectFrom(nearestItems.as('nearestItems'))
    .selectAll()
    .where('chord', '<=', maxChord)
    .orderBy('chord')
    .orderBy('id')
    .execute();
}

export async function searchPromotedItems(
  { database, now, baseUrl }: RequestContext,
  search: PromotedItemSearch,
): Promise<Page<PromotedItem>> {
  // The stores decide the match level, so that a promoted item never matches more loosely than the results below it.
  const storePage = search.q ? await rankStores(database, { ...search, limit: 1, cursor: undefined }, now) : undefined;
  if (storePage?.data.length === 0) {
    return { data: [], nextCursor: null };
  }

  const rows = await findNearestItems(database, {
    ...search,
    now,
    queryTime: now,
    ...storePage?.criteria,
    limit: search.limit,
    cursor: search.cursor,
  });
  const page = createPage(rows, search.limit, ({ chord, id }) => ({ chord, id }));
  return mapPage(page, row => ({
    ...row,
    ...buildCoverUrls(baseUrl, row.photoIds),
    distanceKm: convertChordToKm(row.chord),
  }));
}
