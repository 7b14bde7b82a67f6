import type { Database } from '../../../database/connection.ts';
import { buildChord, convertChordToKm, type SearchArea } from '../storeSearch/distance.ts';

export async function hasOpenStreetMapStore(database: Database, area: SearchArea): Promise<boolean> {
  const nearestStore = await database
    .selectFrom('stores')
    .select(buildChord('stores.position', area).as('chord'))
    .where(eb => eb.and({ status: 'published', source: 'openstreetmap' }))
    .orderBy('chord')
    .limit(1)
    .executeTakeFirst();
  return nearestStore !== undefined && convertChordToKm(nearestStore.chord) <= area.radius;
}
