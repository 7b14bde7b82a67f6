// The one duplicate rule of imports, suggestions and publishing: within 50 m, and the names match.
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { Coordinates } from '../../../input/coordinates.ts';
import { memoizeByText } from '../../../memoization.ts';
import { convertKmToChord, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../../discovery/storeSearch/distance.ts';
import { isSameName, parseName } from './duplicateNames.ts';

const RADIUS_KM = 0.05;
const MAX_CHORD = convertKmToChord(RADIUS_KM);
/** Bounds the work for a file that gives thousands of rows the same position. */
const MAX_NEIGHBOR_COUNT = 200;

export interface DuplicateCandidate extends Coordinates {
  /** Set for a stored store, which is not its own duplicate. */
  id?: string;
  name: string;
}

export interface Duplicate {
  id: string;
  name: string;
}

/** Over 50 m the Earth is flat enough. */
export function isWithinDuplicateRadius(first: Coordinates, second: Coordinates): boolean {
  const lngDifference = (first.lng - second.lng) * Math.cos(first.lat * RADIANS_PER_DEGREE);
  return Math.hypot(first.lat - second.lat, lngDifference) * KM_PER_DEGREE <= RADIUS_KM;
}

/** For two candidates that are not stored yet. */
export function isDuplicate(first: DuplicateCandidate, second: DuplicateCandidate): boolean {
  return isWithinDuplicateRadius(first, second) && isSameName(parseName(first.name), parseName(second.name));
}

export const PUBLISHED_STORES = sql`SELECT id, name, position, service_radius_km FROM stores WHERE status = 'published'`;

/**
 * Returns the nearest duplicate of each of `candidates`, in their order, with one query.
 * `listings` selects the `id`, `name` and `position` of the rows to compare with, and can refer to `candidate`.
 */
export async function findDuplicates(
  database: Database,
  candidates: DuplicateCandidate[],
  listings: RawBuilder<unknown> = PUBLISHED_STORES,
): Promise<(Duplicate | undefined)[]> {
  const positions = candidates.map(({ id, lat, lng }, index) => ({ index, id, lat, lng }));
  const { rows } = await sql<{ neighbors: Duplicate[] | null }>`
    SELECT (
      SELECT json_agg(neighbor) FROM (
        SELECT listing.id::text, listing.name FROM (${listings}) AS listing
        WHERE listing.position <@ cube_enlarge(origin, ${MAX_CHORD}, 3)
          AND cube_distance(listing.position, origin) <= ${MAX_CHORD}
          AND listing.id::text IS DISTINCT FROM candidate.id
        ORDER BY cube_distance(listing.position, origin), listing.id
        LIMIT ${MAX_NEIGHBOR_COUNT}
      ) AS neighbor
    ) AS neighbors
    FROM json_to_recordset(${JSON.stringify(positions)}) AS candidate (index integer, id text, lat float, lng float),
      compute_position(candidate.lat, candidate.lng) AS origin
    ORDER BY candidate.index`.execute(database);

  const getParsedName = memoizeByText(parseName);
  return candidates.map(({ name }, index) =>
    rows[index]?.neighbors?.find(neighbor => isSameName(getParsedName(name), getParsedName(neighbor.name))),
  );
}

/** Returns the nearest published store of which `candidate` is a copy. */
export async function findDuplicate(
  database: Database,
  candidate: DuplicateCandidate,
  listings?: RawBuilder<unknown>,
): Promise<Duplicate | undefined> {
  const [duplicate] = await findDuplicates(database, [candidate], listings);
  return duplicate;
}
