import { setImmediate } from 'node:timers/promises';

import { sql, type SqlBool } from 'kysely';

import { splitIntoBatches } from '../../../../batches.ts';
import type { Database } from '../../../../database/connection.ts';
import type { ImportOutcome } from '../../../../database/tables.js';
import type { FieldError } from '../../../../http/apiError.ts';
import type { AnalyzedRow } from '../../../platform/imports/importRows.ts';
import type { ItemColumns } from '../../itemManagement/itemColumns.ts';
import type { ItemImportRecord } from '../itemImportRecord.ts';
import type { ItemPrice, RowValues } from '../schemas.ts';
import {
  buildSourceKey,
  type Candidate,
  computeTitleKeys,
  type Identity,
  listBestMatches,
  listCandidates,
} from './itemMatching.ts';
import { getPriceSettings, hasColumns, mergeColumns, type ParsedRow, parseRow } from './rowEvaluation.ts';
import type { SourceRow } from './sourceRows.ts';

const ROWS_PER_TICK = 10;

export type ItemImportRow = AnalyzedRow<
  { values: RowValues; price: ItemPrice | null; previousPrice: ItemPrice | null },
  FieldError
>;

interface RowAnalysis {
  row: ItemImportRow;
  /** What a `new` or `changed` row writes. */
  columns?: ItemColumns;
}

type IdentifiedRow = SourceRow & ParsedRow & Identity;

function buildRow(
  { rowNumber, values }: SourceRow,
  outcome: ImportOutcome,
  overrides: Partial<ItemImportRow> = {},
): ItemImportRow {
  const fields = { values, price: null, previousPrice: null };
  return { rowNumber, outcome, sourceKey: null, targetId: null, fields, problems: [], isSelected: false, ...overrides };
}

function pickPrice({ price, currency, priceKind, priceUnit }: ItemPrice): ItemPrice {
  return { price, currency, priceKind, priceUnit };
}

function analyzeRow(row: IdentifiedRow, matches: Candidate[], usedKeys: Set<string | null>): RowAnalysis {
  const { price, values } = row;
  const problems: FieldError[] = row.hasExtraCells ? [{ path: 'price', code: 'row_shifted' }] : row.problems;
  if (!price || problems.length > 0) {
    // The target keeps the item from counting as missing.
    return { row: buildRow(row, 'invalid', { problems, targetId: matches[0]?.id ?? null }) };
  }

  const sourceKey = buildSourceKey(row);
  if (matches.length === 0 && usedKeys.has(sourceKey)) {
    const path = (['barcode', 'sku'] as const).find(field => row[field]) ?? 'title';
    return { row: buildRow(row, 'duplicate', { problems: [{ path, code: 'row_duplicate' }] }) };
  }

  const unchangedItem = matches.find(match => hasColumns(match, mergeColumns(row, price, match)));
  if (unchangedItem) {
    const fields = { values, price: pickPrice(unchangedItem), previousPrice: null };
    return { row: buildRow(row, 'unchanged', { sourceKey, targetId: unchangedItem.id, fields }) };
  }

  const [item] = matches;
  const columns = mergeColumns(row, price, item);
  const previousPrice = item && !hasColumns(item, pickPrice(columns)) ? pickPrice(item) : null;
  const fields = { values, price: pickPrice(columns), previousPrice };
  return {
    row: buildRow(row, item ? 'changed' : 'new', { sourceKey, targetId: item?.id ?? null, fields, isSelected: true }),
    columns,
  };
}

/** Yields to the event loop as it goes, so that other requests do not wait for a whole batch. */
async function mapRows<Row, Result>(rows: Row[], mapRow: (row: Row) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(rows, ROWS_PER_TICK)) {
    results.push(...batch.map(mapRow));
    await setImmediate();
  }
  return results;
}

async function identifyRows(
  database: Database,
  record: ItemImportRecord,
  sourceRows: SourceRow[],
): Promise<IdentifiedRow[]> {
  const priceSettings = getPriceSettings(record);
  const rows = await mapRows(sourceRows, row => ({ ...row, ...parseRow(row.values, record, priceSettings) }));
  const titles = rows.map(row => row.details.title);
  const titleKeys = await computeTitleKeys(database, titles);
  return rows.map(row => {
    const { title, barcode, sku } = row.details;
    return { ...row, barcode, sku, titleKey: titleKeys.get(title) ?? title };
  });
}

/** Returns the source keys of `rows` that other rows of the import have. */
async function listUsedKeys(database: Database, importId: string, rows: IdentifiedRow[]): Promise<Set<string | null>> {
  const otherRows = await database
    .selectFrom('importRows')
    .select('sourceKey')
    .where('importId', '=', importId)
    .where(sql<SqlBool>`source_key = ANY(${rows.map(buildSourceKey)})`)
    .where(sql<SqlBool>`row_number <> ALL(${rows.map(row => row.rowNumber)})`)
    .execute();
  return new Set(otherRows.map(row => row.sourceKey));
}

/** Compares `sourceRows` with the store's items and the import's other rows. An item matches at most one valid row. */
export async function analyzeRows(
  database: Database,
  record: ItemImportRecord,
  sourceRows: SourceRow[],
): Promise<RowAnalysis[]> {
  if (record.mapping.title === undefined || record.mapping.price === undefined) {
    return sourceRows.map(row => ({ row: buildRow(row, 'review') }));
  }
  const rows = await identifyRows(database, record, sourceRows);
  const usedKeys = await listUsedKeys(database, record.id, rows);
  let candidates = await listCandidates(database, record, rows);

  return mapRows(rows, row => {
    if (row.isSkipped) {
      return { row: buildRow(row, 'skipped') };
    }
    const analysis = analyzeRow(row, listBestMatches(row, candidates), usedKeys);
    if (analysis.row.outcome !== 'invalid') {
      usedKeys.add(analysis.row.sourceKey);
      candidates = candidates.filter(candidate => candidate.id !== analysis.row.targetId);
    }
    return analysis;
  });
}
