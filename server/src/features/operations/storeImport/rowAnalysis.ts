import { setImmediate } from 'node:timers/promises';

import { formatCoordinates } from '../../../input/pastedCoordinates.ts';
import { isSameName, parseName } from '../../owner/storeManagement/duplicateNames.ts';
import { isWithinDuplicateRadius } from '../../owner/storeManagement/duplicates.ts';
import { ABSENT_LOCATION } from '../../owner/storeManagement/locationErasure.ts';
import { findCountryCode } from '../../owner/storeManagement/storeColumns.ts';
import type { TableRow } from '../../platform/imports/files/tableParsing.ts';
import type { BatchContext } from '../../platform/imports/importJob.ts';
import { findStoresBySourceId, getSource, type ImportedStore, isFieldProtected, planUpdate } from './importedStores.ts';
import { readListRow } from './list/listRows.ts';
import { cleanListing, deriveSourceId, getPosition, type Listing } from './listings.ts';
import type { OsmRow } from './osm/osmParsing.ts';
import { readOsmRow } from './osm/osmRows.ts';
import { markCopiesOfEarlierRows, markDuplicates, markRepeatedIds } from './rowDuplicates.ts';
import { type ImportedFields, optionsSchema, type StoreImportRow } from './schemas.ts';

/** A position in no country is a mistake, such as 0, 0 or exchanged columns. */
function removePositionAtSea(listing: Listing): Listing {
  const position = getPosition(listing.fields);
  if (!position || findCountryCode(position.lat, position.lng) !== null) {
    return listing;
  }
  return {
    ...listing,
    fields: { ...listing.fields, lat: undefined, lng: undefined },
    problems: [...listing.problems, { code: 'coordinates_invalid', value: formatCoordinates(position) }],
  };
}

/** Two lists can both number their rows from 1, so an id is not trusted when both the name and the position differ. */
function isIdOfOtherList(store: ImportedStore, fields: ImportedFields): boolean {
  const [position, storePosition] = [fields, store].map(getPosition);
  const isNearby = position && storePosition && isWithinDuplicateRadius(position, storePosition);
  const isEdited = isFieldProtected(store, 'name') && isFieldProtected(store, 'lat');
  return (
    store.source === 'operator' && !isNearby && !isEdited && !isSameName(parseName(fields.name), parseName(store.name))
  );
}

function analyzeListing(listing: Listing, storesBySourceId: Map<string | null, ImportedStore>): StoreImportRow {
  const { sourceId = deriveSourceId(listing.fields) } = listing;
  const storeWithId = storesBySourceId.get(sourceId);
  const sourceKey =
    storeWithId && isIdOfOtherList(storeWithId, listing.fields) ? deriveSourceId(listing.fields) : sourceId;
  const store = storesBySourceId.get(sourceKey);

  const position = getPosition(listing.fields);
  const countryCode = position ? findCountryCode(position.lat, position.lng) : (store?.countryCode ?? null);
  const { rowNumber, outcome, fields, problems } =
    listing.outcome === 'skipped' ? listing : cleanListing(listing, countryCode);
  const row = { rowNumber, outcome, sourceKey, targetId: null, fields, problems, isSelected: outcome === 'new' };
  if (outcome === 'skipped' || outcome === 'invalid') {
    return row;
  }

  if (store) {
    const retainedFields = store.serviceRadiusKm === null ? fields : { ...fields, ...ABSENT_LOCATION };
    const update = planUpdate(store, retainedFields);
    const valueProblems = problems.filter(({ field, code }) => field !== undefined || code === 'coordinates_invalid');
    return {
      ...row,
      fields: retainedFields,
      outcome: update.outcome,
      targetId: store.id,
      problems: [...valueProblems, ...update.problems],
      isSelected: update.outcome === 'changed',
    };
  }
  if (!position) {
    const isExplained = problems.some(({ code }) => code === 'coordinates_invalid');
    return {
      ...row,
      outcome: 'review',
      problems: isExplained ? problems : [...problems, { code: 'coordinates_missing' }],
    };
  }
  return row;
}

/** Lets requests run between the calls of `mapValue`. */
async function mapYielding<Value, Result>(values: Value[], mapValue: (value: Value) => Result): Promise<Result[]> {
  const results = [];
  for (const value of values) {
    results.push(mapValue(value));
    await setImmediate();
  }
  return results;
}

export async function analyzeRows(
  { transaction, record }: BatchContext,
  sourceRows: (TableRow | OsmRow)[],
): Promise<StoreImportRow[]> {
  const defaultCategory = optionsSchema.parse(record.options).category ?? undefined;
  const listings = await mapYielding(sourceRows, row =>
    removePositionAtSea('tags' in row ? readOsmRow(row) : readListRow(row, record.mapping, defaultCategory)),
  );
  const sourceIds = listings.flatMap(({ sourceId, fields }) => [sourceId ?? [], deriveSourceId(fields)].flat());
  const storesBySourceId = await findStoresBySourceId(transaction, getSource(record), sourceIds);

  const rows = await mapYielding(listings, listing => analyzeListing(listing, storesBySourceId));
  const distinctRows = await markRepeatedIds(transaction, record.id, rows);
  return markDuplicates(transaction, await markCopiesOfEarlierRows(transaction, record.id, distinctRows));
}
