import type { NotNull } from 'kysely';

import { compileOnce } from '../../../database/compiledQueries.ts';
import type { RequestContext } from '../../../http/context.ts';
import { parseInput } from '../../../http/validation.ts';
import { isPromoted } from '../../marketplace/stores/storeResponse.ts';
import { type Bounds, computeEnclosingArea, computeEnclosingBounds } from '../storeSearch/bounds.ts';
import type { SearchCriteria } from '../storeSearch/storeConditions.ts';
import { rankStores } from '../storeSearch/storeRanking.ts';
import { computeMapScale, mergeOverlappingGroups, type StoreGroup } from './clustering.ts';
import { computeCellSize } from './mapGrid.ts';
import { findStoreGroups } from './storeGroups.ts';
import { boundsSchema, type MapMarker, type MapSearch } from './schemas.ts';

/** The smallest diameter at which zooming to a cluster's bounds separates its stores. */
const MIN_SEPARABLE_DIAMETER_KM = 0.03;
const LIST_RADIUS_MARGIN_KM = 0.001;

type MapContext = Pick<RequestContext, 'database' | 'now'>;

function getViewport(search: MapSearch): Bounds {
  const hasViewport = [search.south, search.west, search.north, search.east].some(edge => edge !== undefined);
  return hasViewport ? parseInput(boundsSchema, search) : computeEnclosingBounds(search);
}

/** Returns `null` when the text matches nothing. The viewport plays no part, so the map shows what the list does. */
async function resolveCriteria({ database, now }: MapContext, search: MapSearch): Promise<SearchCriteria | null> {
  const criteria = { ...search, now, queryTime: now };
  if (!search.q) {
    return criteria;
  }
  const page = await rankStores(database, { ...search, limit: 1 }, now);
  return page.data.length > 0 ? page.criteria : null;
}

function toClusterMarker(group: StoreGroup): MapMarker {
  const { id, lat, lng, count, isPartial, hasPromotedStore = false, south, west, north, east } = group;
  const bounds = { south, west, north, east };
  const diameterKm = 2 * computeEnclosingArea(bounds).radius;
  const listRadius = diameterKm < MIN_SEPARABLE_DIAMETER_KM ? diameterKm + LIST_RADIUS_MARGIN_KM : null;
  return { kind: 'cluster', id, lat, lng, count, isCountExact: !isPartial, hasPromotedStore, bounds, listRadius };
}

const findMarkerRows = compileOnce((database, { storeIds }: { storeIds: string[] }) =>
  database
    .selectFrom('stores')
    .select(['id', 'name', 'lat', 'lng', 'promotedUntil', 'serviceRadiusKm'])
    .where(eb => eb('id', '=', eb.fn.any(eb.val(storeIds))))
    .where('status', '=', 'published')
    .$narrowType<{ lat: NotNull; lng: NotNull }>(),
);

async function getStoreMarkers({ database, now }: MapContext, storeIds: string[]): Promise<MapMarker[]> {
  const stores = await findMarkerRows(database, { storeIds });
  return stores.map(store => ({ kind: 'store', isPromoted: isPromoted(store, now), ...store }));
}

export async function listMapMarkers(context: MapContext, search: MapSearch): Promise<{ data: MapMarker[] }> {
  const viewport = getViewport(search);
  const criteria = await resolveCriteria(context, search);
  if (!criteria) {
    return { data: [] };
  }

  const scale = computeMapScale(viewport, search.lat);
  const storeGroups = await findStoreGroups(context.database, { criteria, viewport, cellSize: computeCellSize(scale) });
  const groups = mergeOverlappingGroups(storeGroups, scale);
  const storeIds = groups.filter(group => group.count === 1).map(group => group.id);
  const clusterMarkers = groups.filter(group => group.count > 1).map(toClusterMarker);
  return { data: [...clusterMarkers, ...(await getStoreMarkers(context, storeIds))] };
}
