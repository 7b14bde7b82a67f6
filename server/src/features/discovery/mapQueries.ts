import { type Expression, type ExpressionBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.js';
import { type Bounds, computeEnclosingArea, splitAtAntimeridian } from './bounds.ts';
import type { MapScale, StoreGroup } from './clustering.ts';
import { buildChord, convertKmToChord, isInBoundingCube, type SearchArea } from './distance.ts';
import { isCandidate, isInCoveringCells, isInTier, matchesRowFilters, type SearchCriteria } from './storeConditions.ts';

const MAX_PROMOTED_PIN_COUNT = 20;
/** The diagonal of a cell is below the marker spacing, so a cell groups only stores whose markers would overlap. */
const GRID_CELL_DP = 36;

type StoreQuery = SelectQueryBuilder<DB, 'stores', object>;

function isInView(eb: ExpressionBuilder<DB, 'stores'>, area: SearchArea, viewport: Bounds): Expression<SqlBool> {
  const condition = eb.and([
    eb.between('lat', viewport.south, viewport.north),
    eb.or(splitAtAntimeridian(viewport).map(({ west, east }) => eb.between('lng', west, east))),
    eb(buildChord('stores.position', area), '<=', convertKmToChord(area.radius)),
  ]);
  // coalesce hides these from the planner, which would take them as independent, expect one row and group by sorting.
  return eb.fn.coalesce(condition, eb.lit(false));
}

function selectVisibleStores(database: Database, criteria: SearchCriteria, viewport: Bounds): StoreQuery {
  const viewportArea = computeEnclosingArea(viewport);
  const scanArea = viewportArea.radius < criteria.radius ? viewportArea : criteria;

  return database
    .selectFrom('stores')
    .where(isCandidate(criteria))
    .where(criteria.tsquery ? isInCoveringCells(scanArea) : isInBoundingCube('stores.position', scanArea))
    .where(eb => isInView(eb, criteria, viewport))
    .where(matchesRowFilters(criteria));
}

function groupStores(stores: StoreQuery, groupKeys: Expression<unknown>[]): Promise<StoreGroup[]> {
  return stores
    .select(({ fn }) => [
      sql<string>`(array_agg(stores.id))[1]`.as('id'),
      fn.countAll<number>().as('count'),
      fn.avg<number>('lat').as('lat'),
      fn.avg<number>('lng').as('lng'),
      fn.min<number>('lat').as('south'),
      fn.min<number>('lng').as('west'),
      fn.max<number>('lat').as('north'),
      fn.max<number>('lng').as('east'),
    ])
    .groupBy(groupKeys)
    .execute();
}

/** Puts every matching store in `viewport` in one group: its own for some promoted stores, else its grid cell's. */
export async function findStoreGroups(
  database: Database,
  criteria: SearchCriteria,
  { viewport, scale }: { viewport: Bounds; scale: MapScale },
): Promise<StoreGroup[]> {
  const visibleStores = selectVisibleStores(database, criteria, viewport);
  const promotedStores = visibleStores.where(isInTier('promoted', criteria.queryTime));

  // Ids are random, so this order spreads the pins over the map. The nearest ones would all overlap.
  const pinnedStores = promotedStores.orderBy('stores.id').limit(MAX_PROMOTED_PIN_COUNT);
  const pins = await groupStores(pinnedStores, [sql.ref('stores.id')]);

  const otherStores = (criteria.promoted ? promotedStores : visibleStores)
    .where(sql<boolean>`stores.id <> ALL (${pins.map(pin => pin.id)})`)
    .orderBy(sql`count(*) DESC, min(lat), min(lng)`);
  const cells = await groupStores(otherStores, [
    sql`floor(stores.lat / ${scale.latPerDp * GRID_CELL_DP})`,
    sql`floor(stores.lng / ${scale.lngPerDp * GRID_CELL_DP})`,
  ]);
  return [...cells, ...pins.map(pin => ({ ...pin, isPromotedPin: true }))];
}
