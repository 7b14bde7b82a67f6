import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';

import type { DB } from '../../../database/tables.js';
import {
  type Bounds,
  computeEnclosingArea,
  computeEnclosingBounds,
  intersectBounds,
  splitAtAntimeridian,
} from '../storeSearch/bounds.ts';
import { buildChord, convertKmToChord } from '../storeSearch/distance.ts';
import {
  buildFilterIndexCondition,
  buildPromotedIndexCondition,
  hasFilterIndex,
  omitIndexedFilter,
  omitTermFilters,
} from '../storeSearch/indexConditions.ts';
import {
  buildCandidateCondition,
  buildRowFilterCondition,
  buildTierCondition,
  combineConditions,
  type SearchCriteria,
} from '../storeSearch/storeConditions.ts';
import type { CellSize } from './mapGrid.ts';

export interface MapQuery {
  criteria: SearchCriteria;
  viewport: Bounds;
  cellSize: CellSize;
  /** The stores that have their own pin. */
  excludedIds?: string[];
}

const eb = expressionBuilder<DB, 'stores'>();

export function buildBoxCondition(edges: Record<keyof Bounds, number | Expression<unknown>>): Expression<SqlBool> {
  return sql`point(lng, lat) <@ box(point(${edges.west}, ${edges.south}), point(${edges.east}, ${edges.north}))`;
}

/** Holds for the published stores of the category in view, and some around it. stores_map_index serves it. */
export function buildViewCondition({ criteria, viewport }: MapQuery): Expression<SqlBool> {
  const boxes = intersectBounds(computeEnclosingBounds(criteria), viewport);
  return eb.and([buildCandidateCondition(criteria), eb.or(boxes.map(buildBoxCondition))]);
}

/** The stores that one index finds, and the filters that they must still pass. */
interface ViewCandidates {
  isCandidate: Expression<SqlBool>;
  isMatch: Expression<SqlBool>;
}

export function buildViewCandidates(query: MapQuery): ViewCandidates {
  const { criteria, viewport } = query;
  const viewportArea = computeEnclosingArea(viewport);
  const scanArea = viewportArea.radius < criteria.radius ? viewportArea : criteria;
  if (criteria.promoted) {
    return {
      isCandidate: buildPromotedIndexCondition(criteria, scanArea),
      isMatch: buildMatchCondition({ ...query, criteria: omitTermFilters(criteria) }),
    };
  }
  if (hasFilterIndex(criteria)) {
    return {
      isCandidate: buildFilterIndexCondition(criteria, scanArea),
      isMatch: buildMatchCondition({ ...query, criteria: omitIndexedFilter(criteria) }),
    };
  }
  return { isCandidate: buildViewCondition(query), isMatch: buildMatchCondition(query) };
}

export function buildMatchCondition({ criteria, viewport, excludedIds = [] }: MapQuery): Expression<SqlBool> {
  return combineConditions([
    eb.between('lat', viewport.south, viewport.north),
    eb.or(splitAtAntimeridian(viewport).map(({ west, east }) => eb.between('lng', west, east))),
    eb(buildChord('stores.position', criteria), '<=', convertKmToChord(criteria.radius)),
    criteria.promoted && buildTierCondition('promoted', criteria.queryTime),
    buildRowFilterCondition(criteria),
    sql`stores.id <> ALL (${excludedIds})`,
  ]);
}

/** The planner would take the parts of `condition` as independent, expect no rows, and choose the wrong index. */
export function hideFromPlanner(condition: Expression<SqlBool>): Expression<SqlBool> {
  return eb.fn.coalesce(condition, eb.lit(false));
}
