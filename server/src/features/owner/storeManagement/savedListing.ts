// A listing that existed before its owner belongs to the directory, so a copy of it is kept while the store is owned.
import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../../database/connection.ts';
import { storeInputSchema } from '../../marketplace/stores/schemas.ts';
import type { StoreRow } from '../../marketplace/stores/storeRows.ts';
import { computeFactSources } from './factSources.ts';

const FIELD_COLUMNS = storeInputSchema.omit({ photos: true }).keyof().options;
const LISTING_COLUMNS = [...FIELD_COLUMNS, 'photoIds', 'source', 'halalSource', 'attributesSource'] as const;

type ListingColumn = (typeof LISTING_COLUMNS)[number];
type ListingValues = Pick<StoreRow, ListingColumn>;

interface SavedListing extends ListingValues {
  /** The values that administrators have corrected since the listing was saved. */
  replacedValues?: Partial<ListingValues>;
}

function pickColumns(store: ListingValues, columns: readonly ListingColumn[]): Partial<ListingValues> {
  return Object.fromEntries(columns.map(column => [column, store[column]]));
}

/** The JSON of the columns that an edit can change. */
export function serializeListing(store: StoreRow): string {
  return JSON.stringify(pickColumns(store, LISTING_COLUMNS));
}

export async function saveUnclaimedListing(
  database: Database,
  storeId: string,
  unclaimedStore: StoreRow,
  ownedSince: Date,
): Promise<void> {
  await database
    .updateTable('stores')
    .set({ unclaimedListing: serializeListing(unclaimedStore), ownedSince })
    .where('id', '=', storeId)
    .execute();
}

/** A store has one exactly while its `ownedSince` is set. */
export async function getSavedListing(database: Database, storeId: string): Promise<SavedListing> {
  const { unclaimedListing } = await database
    .selectFrom('stores')
    .select('unclaimedListing')
    .where('id', '=', storeId)
    .$castTo<{ unclaimedListing: SavedListing }>()
    .executeTakeFirstOrThrow();
  return unclaimedListing;
}

export async function writeSavedListing(database: Database, storeId: string, listing: SavedListing): Promise<void> {
  await database
    .updateTable('stores')
    .set({ unclaimedListing: JSON.stringify(listing) })
    .where('id', '=', storeId)
    .execute();
}

/**
 * Repeats an administrator's edit of `previousStore` in its saved listing. An edit of a value that the owner wrote is
 * left out, because the result can still contain the owner's text.
 */
export async function correctSavedListing(database: Database, previousStore: StoreRow, store: StoreRow): Promise<void> {
  if (store.ownedSince === null) {
    return;
  }
  const listing = await getSavedListing(database, store.id);
  const correctedColumns = FIELD_COLUMNS.filter(
    column =>
      isDeepStrictEqual(listing[column], previousStore[column]) && !isDeepStrictEqual(listing[column], store[column]),
  );
  const corrections = pickColumns(store, correctedColumns);
  await writeSavedListing(database, store.id, {
    ...listing,
    ...corrections,
    ...computeFactSources(corrections, 'operator'),
    replacedValues: { ...pickColumns(listing, correctedColumns), ...listing.replacedValues },
  });
}
