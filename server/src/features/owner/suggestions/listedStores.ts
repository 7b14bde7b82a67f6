import { sql } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import { type Duplicate, type DuplicateCandidate, findDuplicates } from '../storeManagement/duplicates.ts';
import { roundPosition } from '../storeManagement/serviceArea.ts';

const SERVICE_AREA_STORES = sql`
  SELECT id, name, position FROM stores WHERE status = 'published' AND service_radius_km IS NOT NULL`;

/**
 * Returns the published store that each of `candidates` duplicates. A service-area store is compared at its rounded
 * position, or a neighbour could list a home business again with its exact one.
 */
export async function findListedStores(
  database: Database,
  candidates: DuplicateCandidate[],
): Promise<(Duplicate | undefined)[]> {
  const roundedCandidates = candidates.map(({ name, lat, lng }) => ({ name, ...roundPosition(lat, lng) }));
  const duplicates = await findDuplicates(database, candidates);
  const serviceAreaDuplicates = await findDuplicates(database, roundedCandidates, SERVICE_AREA_STORES);
  return duplicates.map((duplicate, index) => duplicate ?? serviceAreaDuplicates[index]);
}
