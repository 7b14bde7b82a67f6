import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../../database/connection.ts';
import { ITEM_COLUMNS, type ItemRow } from '../../../marketplace/items/itemRows.ts';
import type { ItemImportRecord } from '../itemImportRecord.ts';

/** The letters and digits are replaced by FOLDED_CHARACTERS. The space, the tatweel and the vowel marks are removed. */
const VARIANT_CHARACTERS = 'أإآةى٠١٢٣٤٥٦٧٨٩ \u0640\u064B\u064E\u064F\u0650\u0651\u0652';
const FOLDED_CHARACTERS = 'اااهي0123456789';

export interface Identity {
  titleKey: string;
  barcode?: string | null;
  sku?: string | null;
}

export type Candidate = ItemRow & { titleKey: string; isMissingFromImport: boolean };

function buildTitleKey(title: Expression<unknown>): RawBuilder<string> {
  return sql`translate(lower(${title}), ${VARIANT_CHARACTERS}, ${FOLDED_CHARACTERS})`;
}

/** PostgreSQL computes the keys of both rows and items, because its lower() depends on the database's locale. */
export async function computeTitleKeys(database: Database, titles: string[]): Promise<Map<string, string>> {
  const { rows } = await sql<{ title: string; titleKey: string }>`
    SELECT title, ${buildTitleKey(sql.ref('title'))} AS title_key FROM unnest(${titles}::text[]) AS title
  `.execute(database);
  return new Map(rows.map(row => [row.title, row.titleKey]));
}

/** A spreadsheet drops the leading zeros of a barcode. */
function listCodes({ barcode, sku }: Identity): [string, string] {
  return [barcode?.replace(/^0+/, '') ?? '', sku ?? ''];
}

/** Two rows of one file with the same key are the same product. */
export function buildSourceKey(identity: Identity): string {
  const codes = listCodes(identity);
  return JSON.stringify(codes.some(code => code !== '') ? codes : identity.titleKey);
}

/** Holds for the items that none of the import's rows with `rowCondition` matches. */
export function buildUnmatchedCondition(importId: string, rowCondition = sql`true`): Expression<SqlBool> {
  return sql`items.id NOT IN (
    SELECT target_id FROM import_rows WHERE import_id = ${importId} AND target_id IS NOT NULL AND ${rowCondition}
  )`;
}

/** Lists the items that share a code or the title with one of `rows`, and that no other valid row matches. */
export function listCandidates(
  database: Database,
  record: ItemImportRecord,
  rows: (Identity & { rowNumber: number })[],
): Promise<Candidate[]> {
  const codes = rows.map(listCodes);
  const titleKey = buildTitleKey(sql.ref('title'));
  const rowNumbers = rows.map(row => row.rowNumber);
  return database
    .selectFrom('items')
    .select([...ITEM_COLUMNS, 'isMissingFromImport', titleKey.as('titleKey')])
    .where('storeId', '=', record.storeId)
    .where(buildUnmatchedCondition(record.id, sql`outcome <> 'invalid' AND row_number <> ALL(${rowNumbers})`))
    .where(
      sql<SqlBool>`(
        ltrim(barcode, '0') = ANY(${codes.map(([barcode]) => barcode)})
        OR sku = ANY(${codes.map(([, sku]) => sku)})
        OR ${titleKey} = ANY(${rows.map(row => row.titleKey)})
      )`,
    )
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/**
 * Returns 0 for different products. Otherwise an equal barcode outranks an equal SKU, and that an equal title.
 * Real lists repeat both titles and codes, so where one code differs, the other and the title must both be equal.
 */
function computeMatchRank(row: Identity, item: Identity): number {
  const itemCodes = listCodes(item);
  const comparisons = listCodes(row).map((code, index) =>
    code && itemCodes[index] ? code === itemCodes[index] : null,
  );
  const [isBarcodeEqual, isSkuEqual] = comparisons;
  const isTitleEqual = row.titleKey === item.titleKey;
  if (comparisons.includes(false) && !(comparisons.includes(true) && isTitleEqual)) {
    return 0;
  }
  return (isBarcodeEqual ? 4 : 0) + (isSkuEqual ? 2 : 0) + (isTitleEqual ? 1 : 0);
}

/** Returns several of `candidates` only if they match `row` equally well. Items without a further code come first. */
export function listBestMatches(row: Identity, candidates: Candidate[]): Candidate[] {
  const ranks = candidates.map(candidate => computeMatchRank(row, candidate));
  const bestRank = Math.max(1, ...ranks);
  const countCodes = (item: Identity): number => listCodes(item).filter(code => code !== '').length;
  return candidates
    .filter((_candidate, index) => ranks[index] === bestRank)
    .sort((first, second) => countCodes(first) - countCodes(second));
}
