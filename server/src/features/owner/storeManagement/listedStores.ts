import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { type Duplicate, type DuplicateCandidate, findDuplicates, PUBLISHED_STORES } from './duplicates.ts';
import { roundPosition } from './serviceArea.ts';

/**
 * Returns the one of `stores` that each of `candidates` duplicates. A service-area store is compared at its rounded
 * position, or a neighbour or an import could list a home business again with its exact one.
 */
export async function findListedStores(
  database: Database,
  candidates: DuplicateCandidate[],
  stores: RawBuilder<unknown> = PUBLISHED_STORES,
): Promise<(Duplicate | undefined)[]> {
  const roundedCandidates = candidates.map(({ name, lat, lng }) => ({ name, ...roundPosition(lat, lng) }));
  const serviceAreaStores = sql`SELECT * FROM (${stores}) AS store WHERE service_radius_km IS NOT NULL`;
  const duplicates = await findDuplicates(database, candidates, stores);
  const serviceAreaDuplicates = await findDuplicates(database, roundedCandidates, serviceAreaStores);
  return duplicates.map((duplicate, index) => duplicate ?? serviceAreaDuplicates[index]);
}
