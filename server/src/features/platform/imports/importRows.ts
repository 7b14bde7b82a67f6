import { sql, type SqlBool } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { ImportOutcome } from '../../../database/tables.js';
import { createPage, type Page } from '../../../http/pagination.ts';
import { ROW_BATCH_SIZE } from './files/fileContent.ts';
import { type Import, type ImportRowsQuery, type ReviewSelection } from './schemas.ts';

const ROW_COLUMNS = ['rowNumber', 'outcome', 'sourceKey', 'targetId', 'fields', 'problems', 'isSelected'] as const;

/** A row of the file after its analysis. `fields` and `problems` are stored as JSON, and have camel-case keys. */
export interface AnalyzedRow<Fields = unknown, Problem = unknown> {
  rowNumber: number;
  outcome: ImportOutcome;
  sourceKey: string | null;
  targetId: string | null;
  fields: Fields;
  problems: Problem[];
  /** Whether a confirmation writes the row. */
  isSelected: boolean;
}

type RowCounts = Pick<Import, 'counts' | 'selectedCount'>;

interface OutcomeGroup {
  importId: string;
  outcome: ImportOutcome;
  rowCount: number;
  selectedCount: number;
}

/** Replaces the stored row of the same number, which keeps `isApplied`. */
export async function upsertRows(
  transaction: DatabaseTransaction,
  importId: string,
  rows: AnalyzedRow[],
): Promise<void> {
  const values = rows.map(row => ({
    ...row,
    importId,
    fields: JSON.stringify(row.fields),
    problems: JSON.stringify(row.problems),
  }));
  await transaction
    .insertInto('importRows')
    .values(values)
    .onConflict(conflict =>
      conflict
        .columns(['importId', 'rowNumber'])
        .doUpdateSet(eb => Object.fromEntries(ROW_COLUMNS.map(name => [name, eb.ref(`excluded.${name}`)]))),
    )
    .execute();
}

/** Marks the next batch of selected rows as applied, and returns it in the order of the file. */
export async function takePendingRows<Row extends AnalyzedRow>(
  transaction: DatabaseTransaction,
  importId: string,
): Promise<Row[]> {
  const rows = await transaction
    .selectFrom('importRows')
    .select(ROW_COLUMNS)
    .where('importId', '=', importId)
    .where(sql<SqlBool>`is_selected AND NOT is_applied`)
    .orderBy('rowNumber')
    .limit(ROW_BATCH_SIZE)
    .execute();
  await transaction
    .updateTable('importRows')
    .set({ isApplied: true })
    .where('importId', '=', importId)
    .where(sql<SqlBool>`row_number = ANY(${rows.map(row => row.rowNumber)})`)
    .execute();
  return rows as Row[];
}

/** Counts the rows of all `importIds` in one query, and returns a function that gives the counts of one of them. */
export async function loadRowCounts(database: Database, importIds: string[]): Promise<(importId: string) => RowCounts> {
  // Each group is one range of import_rows_outcome_index, which is counted faster than its rows are hashed.
  const { rows: groups } = await sql<OutcomeGroup>`
    SELECT * FROM unnest(${importIds}::uuid[]) AS imports (import_id),
      unnest(enum_range(NULL::import_outcome)) AS outcomes (outcome),
      LATERAL (
        SELECT count(*) AS row_count, count(*) FILTER (WHERE is_selected) AS selected_count
        FROM import_rows WHERE import_id = imports.import_id AND outcome = outcomes.outcome
      ) AS counts`.execute(database);

  return importId => {
    const importGroups = groups.filter(group => group.importId === importId.toLowerCase());
    return {
      counts: Object.fromEntries(importGroups.map(group => [group.outcome, group.rowCount])) as RowCounts['counts'],
      selectedCount: importGroups.reduce((sum, group) => sum + group.selectedCount, 0),
    };
  };
}

export async function countRows(database: Database, importId: string): Promise<RowCounts> {
  const getRowCounts = await loadRowCounts(database, [importId]);
  return getRowCounts(importId);
}

export async function listRows<Row extends AnalyzedRow>(
  database: Database,
  importId: string,
  { outcome, hasProblems, limit, cursor = 0 }: ImportRowsQuery,
): Promise<Page<Row>> {
  const rows = await database
    .selectFrom('importRows')
    .select(ROW_COLUMNS)
    .where(eb => eb.and({ importId, outcome }))
    .where('rowNumber', '>', cursor)
    .$if(hasProblems === true, query => query.where(sql<SqlBool>`problems <> '[]' AND outcome <> 'skipped'`))
    .orderBy('rowNumber')
    .limit(limit + 1)
    .execute();
  return createPage(rows as Row[], limit, row => row.rowNumber);
}

/** The caller has locked the import and checked it with assertReady. */
export async function selectReviewRows(
  transaction: DatabaseTransaction,
  importId: string,
  { isSelected, rowNumbers }: ReviewSelection,
): Promise<void> {
  await transaction
    .updateTable('importRows')
    .set({ isSelected })
    .where('importId', '=', importId)
    .where('outcome', '=', 'review')
    .$if(rowNumbers !== undefined, query => query.where(sql<SqlBool>`row_number = ANY(${rowNumbers})`))
    .execute();
}
