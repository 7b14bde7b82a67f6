import { setImmediate } from 'node:timers/promises';

import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import {
  type Duplicate,
  type DuplicateCandidate,
  findDuplicates,
  isDuplicate,
  PUBLISHED_STORES,
} from '../../owner/storeManagement/duplicates.ts';
import { findListedStores } from '../../owner/storeManagement/listedStores.ts';
import { getPosition } from './listings.ts';
import type { RowProblem, StoreImportRow } from './schemas.ts';

/** A copy of a hidden, merged or closed store would revive it. Only a draft that its owner created does not count. */
const KNOWN_STORES = sql`
  ${PUBLISHED_STORES}
  UNION ALL
  SELECT id, name, position, service_radius_km FROM stores
  WHERE status <> 'published'
    AND (status <> 'draft' OR owner_id IS NULL OR closed_at IS NOT NULL OR owned_since IS NOT NULL)`;

export function findKnownStores(
  database: Database,
  candidates: DuplicateCandidate[],
): Promise<(Duplicate | undefined)[]> {
  return findListedStores(database, candidates, KNOWN_STORES);
}

/** As text the id matches no index. The planner has no statistics on a new import, and would read all of its rows. */
function buildImportCondition(importId: string): RawBuilder<SqlBool> {
  return sql`import_id::text = ${importId}`;
}

function markDuplicate(row: StoreImportRow, problem: RowProblem): StoreImportRow {
  return { ...row, outcome: 'duplicate', isSelected: false, problems: [problem] };
}

/** Returns undefined for a row that would create no store. */
function toCandidate({ outcome, fields }: StoreImportRow): DuplicateCandidate | undefined {
  const position = getPosition(fields);
  return position && (outcome === 'new' || outcome === 'review') ? { name: fields.name, ...position } : undefined;
}

async function markDuplicatesIn(
  rows: StoreImportRow[],
  findOriginals: (candidates: DuplicateCandidate[]) => Promise<(Duplicate | undefined)[]>,
  describeDuplicate: (duplicate: Duplicate) => RowProblem,
): Promise<StoreImportRow[]> {
  const candidateRows = rows.filter(toCandidate);
  const candidates = candidateRows.flatMap(row => toCandidate(row) ?? []);
  const duplicates = await findOriginals(candidates);
  return rows.map(row => {
    const duplicate = duplicates[candidateRows.indexOf(row)];
    return duplicate ? markDuplicate(row, describeDuplicate(duplicate)) : row;
  });
}

/** Marks each row that is a copy of a stored store, or of an earlier new row of `rows`. */
export async function markDuplicates(database: Database, rows: StoreImportRow[]): Promise<StoreImportRow[]> {
  const newStores: (DuplicateCandidate & { rowNumber: number })[] = [];
  const markedRows = [];
  const comparedRows = await markDuplicatesIn(
    rows,
    candidates => findKnownStores(database, candidates),
    ({ name }) => ({ code: 'duplicate_store', value: name }),
  );
  for (const row of comparedRows) {
    const candidate = toCandidate(row);
    const original = candidate && newStores.find(newStore => isDuplicate(newStore, candidate));
    markedRows.push(original ? markDuplicate(row, { code: 'duplicate_row', value: String(original.rowNumber) }) : row);
    if (candidate && !original && row.outcome === 'new') {
      newStores.push({ ...candidate, rowNumber: row.rowNumber });
    }
    await setImmediate();
  }
  return markedRows;
}

/** Marks each row that is a copy of a new row in an earlier batch of the import. */
export function markCopiesOfEarlierRows(
  database: Database,
  importId: string,
  rows: StoreImportRow[],
): Promise<StoreImportRow[]> {
  const earlierRows = sql`
    SELECT row_number AS id, fields ->> 'name' AS name,
      compute_position((fields ->> 'lat')::float, (fields ->> 'lng')::float) AS position
    FROM import_rows
    WHERE ${buildImportCondition(importId)} AND outcome = 'new' AND fields ->> 'lat' IS NOT NULL`;
  return markDuplicatesIn(
    rows,
    candidates => findDuplicates(database, candidates, earlierRows),
    ({ id }) => ({ code: 'duplicate_row', value: id }),
  );
}

/** Marks each row whose source id an earlier row of the import has. */
export async function markRepeatedIds(
  database: Database,
  importId: string,
  rows: StoreImportRow[],
): Promise<StoreImportRow[]> {
  const ignoredOutcomes: StoreImportRow['outcome'][] = ['invalid', 'skipped'];
  const earlierRows = await database
    .selectFrom('importRows')
    .select(['sourceKey', 'rowNumber'])
    .where(buildImportCondition(importId))
    .where(sql<SqlBool>`source_key = ANY(${rows.map(row => row.sourceKey)})`)
    .where('outcome', 'not in', ignoredOutcomes)
    .orderBy('rowNumber', 'desc')
    .execute();
  const firstRowNumbers = new Map(earlierRows.map(row => [row.sourceKey, row.rowNumber]));

  return rows.map(row => {
    if (ignoredOutcomes.includes(row.outcome)) {
      return row;
    }
    const firstRowNumber = firstRowNumbers.get(row.sourceKey) ?? row.rowNumber;
    firstRowNumbers.set(row.sourceKey, firstRowNumber);
    return firstRowNumber === row.rowNumber
      ? row
      : markDuplicate(row, { code: 'duplicate_row', value: String(firstRowNumber) });
  });
}
