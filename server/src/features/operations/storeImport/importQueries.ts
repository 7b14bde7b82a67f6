import type { Database } from '../../../database/connection.ts';
import { fetchNewestFirstPage, mapPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import { getImport } from '../../platform/imports/importRecords.ts';
import { countRows, listRows, loadRowCounts } from '../../platform/imports/importRows.ts';
import { importRowsQuerySchema } from '../../platform/imports/schemas.ts';
import { optionsSchema, type StoreImport, type StoreImportRow, type StoreImportSummary } from './schemas.ts';

async function countUnplacedRows(database: Database, importId: string): Promise<number> {
  const { rowCount } = await database
    .selectFrom('unplacedStores')
    .select(eb => eb.fn.countAll<number>().as('rowCount'))
    .where(eb => eb.and({ importId, isDismissed: false }))
    .executeTakeFirstOrThrow();
  return rowCount;
}

async function countCreatedStores(database: Database, importId: string): Promise<number> {
  const { storeCount } = await database
    .selectFrom('importRows')
    .innerJoin('stores', 'stores.id', 'importRows.targetId')
    .select(eb => eb.fn.countAll<number>().as('storeCount'))
    .where(eb => eb.and({ importId, outcome: 'new' }))
    .executeTakeFirstOrThrow();
  return storeCount;
}

export async function getStoreImport(
  database: Database,
  importId: string,
  rowsQuery = importRowsQuerySchema.parse({}),
): Promise<StoreImport> {
  const record = await getImport(database, 'stores', importId);
  return {
    ...record,
    ...optionsSchema.parse(record.options),
    ...(await countRows(database, importId)),
    unplacedCount: await countUnplacedRows(database, importId),
    retainedCount: record.undoStatus === 'undone' ? await countCreatedStores(database, importId) : null,
    rows: await listRows<StoreImportRow>(database, importId, rowsQuery),
  };
}

export async function listStoreImports(
  database: Database,
  pageQuery: NewestFirstQuery,
): Promise<Page<StoreImportSummary>> {
  const query = database.selectFrom('imports').selectAll().where('kind', '=', 'stores');
  const page = await fetchNewestFirstPage(query, 'imports', pageQuery);
  const importIds = page.data.map(record => record.id);
  const getRowCounts = await loadRowCounts(database, importIds);
  return mapPage(page, record => ({ ...record, ...getRowCounts(record.id) }));
}
