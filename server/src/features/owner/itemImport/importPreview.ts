import type { Database } from '../../../database/connection.ts';
import type { MemberContext } from '../../../http/context.ts';
import { mapPage } from '../../../http/pagination.ts';
import { getStoreForAction } from '../../marketplace/stores/storeRows.ts';
import { getImport } from '../../platform/imports/importRecords.ts';
import { countRows, listRows } from '../../platform/imports/importRows.ts';
import { type ImportRowsQuery, importRowsQuerySchema } from '../../platform/imports/schemas.ts';
import { type ItemImportRecord, toItemImportRecord } from './itemImportRecord.ts';
import { countMissingItems } from './missingItems.ts';
import type { ItemImportRow } from './rows/rowAnalysis.ts';
import { getPriceSettings } from './rows/rowEvaluation.ts';
import type { ItemImport } from './schemas.ts';

const FIRST_PAGE_QUERY = importRowsQuerySchema.parse({});

export async function getAccessibleImport(
  { database, actor }: MemberContext,
  importId: string,
): Promise<ItemImportRecord> {
  const record = toItemImportRecord(await getImport(database, 'items', importId));
  await getStoreForAction(database, record.storeId, actor, 'manageItems');
  return record;
}

export async function listPreviewRows(
  database: Database,
  { id }: ItemImportRecord,
  query: ImportRowsQuery,
): Promise<ItemImport['rows']> {
  return mapPage(await listRows<ItemImportRow>(database, id, query), row => ({ ...row, id: String(row.rowNumber) }));
}

export async function getItemImport(
  context: MemberContext,
  importId: string,
  query = FIRST_PAGE_QUERY,
): Promise<ItemImport> {
  const { database } = context;
  const record = await getAccessibleImport(context, importId);
  return {
    ...record,
    ...record.options,
    ...(await countRows(database, importId)),
    currency: getPriceSettings(record).currency,
    missingCount: record.status === 'ready' ? await countMissingItems(database, record) : 0,
    rows: await listPreviewRows(database, record, query),
  };
}
