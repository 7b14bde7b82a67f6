// No table may hold the exact position or the street address of a service-area store.
import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { getSavedListing, writeSavedListing } from './savedListing.ts';
import { roundPosition } from './serviceArea.ts';

const LOCATION_COLUMNS: (keyof StoreRow)[] = ['address', 'lat', 'lng', 'geohash'];
/** Omits the problems that quote a refused address or map link. */
const OTHER_PROBLEMS_PATH = '$[*] ? (!(@.field == "address" || @.code == "coordinates_invalid"))';

export const ABSENT_LOCATION = { address: undefined, lat: undefined, lng: undefined };

export async function eraseImportRowLocations(database: Database, condition: Expression<SqlBool>): Promise<void> {
  await database
    .updateTable('importRows')
    .set({
      fields: sql`fields - ${LOCATION_COLUMNS}::text[]`,
      previousValues: sql`previous_values - ${LOCATION_COLUMNS}::text[]`,
      problems: sql`jsonb_path_query_array(problems, ${OTHER_PROBLEMS_PATH})`,
    })
    .where(condition)
    .execute();
}

async function convertSavedListing(database: Database, { id, serviceRadiusKm }: StoreRow): Promise<void> {
  const listing = await getSavedListing(database, id);
  const { lat, lng, replacedValues } = listing;
  await writeSavedListing(database, id, {
    ...listing,
    ...(lat !== null && lng !== null && roundPosition(lat, lng)),
    address: '',
    serviceRadiusKm,
    replacedValues: { ...replacedValues, ...ABSENT_LOCATION },
  });
}

/** Removes every earlier position and street address of the service-area `store`. */
export async function eraseLocationHistory(database: Database, store: StoreRow): Promise<void> {
  await database
    .updateTable('storeRevisions')
    .set({ previousValues: sql`previous_values - ${LOCATION_COLUMNS}::text[]` })
    .where('storeId', '=', store.id)
    .execute();
  await database
    .updateTable('storeRequests')
    .set({ changes: sql`changes - ${[...LOCATION_COLUMNS, 'serviceRadiusKm']}::text[]` })
    .where('storeId', '=', store.id)
    .execute();
  await database
    .updateTable('suggestions')
    .set({ fields: {} })
    .where(eb => eb.and({ storeId: store.id, kind: 'position' }))
    .execute();
  await database
    .updateTable('hiddenListings')
    .set({ position: sql`compute_position(${store.lat}, ${store.lng})` })
    .where('id', '=', store.id)
    .execute();
  // source_key is indexed, and target_id is not.
  await eraseImportRowLocations(
    database,
    sql`target_id = ${store.id} AND source_key = (SELECT source_id FROM stores WHERE id = ${store.id})`,
  );
  if (store.ownedSince !== null) {
    await convertSavedListing(database, store);
  }
}
