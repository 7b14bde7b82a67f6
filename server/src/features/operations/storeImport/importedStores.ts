// What an import, or its undo, may change in a store that already exists.
import { isDeepStrictEqual } from 'node:util';

import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../../database/connection.ts';
import type { ImportFormat, StoreSource } from '../../../database/tables.js';
import { STORE_COLUMNS, type StoreRow } from '../../marketplace/stores/storeRows.ts';
import { type ImportedFields, importedFieldsSchema, type RowProblem } from './schemas.ts';

type FieldName = keyof ImportedFields;

export const FIELD_NAMES = importedFieldsSchema.keyof().options;

export interface ImportedStore extends StoreRow {
  sourceId: string | null;
  /** The columns that anyone but an import has changed. */
  editedColumns: string[];
}

export function getSource({ format }: { format: ImportFormat }): StoreSource {
  return format === 'openstreetmap' ? 'openstreetmap' : 'operator';
}

export function listImportedStores(database: Database, condition: Expression<SqlBool>): Promise<ImportedStore[]> {
  const editedColumns = sql<string[]>`ARRAY(
    SELECT DISTINCT jsonb_object_keys(previous_values) FROM store_revisions
    WHERE store_id = stores.id AND actor_role <> 'import'
  )`;
  return database
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .select(['sourceId', editedColumns.as('editedColumns')])
    .where(condition)
    .execute();
}

export function buildSourceCondition(source: StoreSource, sourceIds: string[]): Expression<SqlBool> {
  // As a semi-join it is one index lookup for each id, also while the planner has no statistics on a new source.
  return sql`stores.id = ANY(ARRAY(
    SELECT (SELECT id FROM stores WHERE source = ${source} AND source_id = requested_id)
    FROM unnest(${sourceIds}::text[]) AS requested_id
  ))`;
}

export async function findStoresBySourceId(
  database: Database,
  source: StoreSource,
  sourceIds: string[],
): Promise<Map<string | null, ImportedStore>> {
  const stores = await listImportedStores(database, buildSourceCondition(source, sourceIds));
  return new Map(stores.map(store => [store.sourceId, store]));
}

/** An owner's changes leave no revision, so all values count as theirs until the unclaimed listing is restored. */
export function hasHadOwner(store: ImportedStore): boolean {
  return store.ownerId !== null || store.editedColumns.includes('ownerId');
}

export function isFieldProtected(store: ImportedStore, field: FieldName): boolean {
  const columns = field === 'lat' || field === 'lng' ? ['lat', 'lng'] : [field];
  return hasHadOwner(store) || columns.some(column => store.editedColumns.includes(column));
}

export function pickFields(values: Partial<Record<FieldName, unknown>>, fields: FieldName[]): Partial<ImportedFields> {
  return Object.fromEntries(fields.map(field => [field, values[field]]));
}

interface StoreUpdate {
  outcome: 'changed' | 'unchanged' | 'skipped';
  changedFields: FieldName[];
  problems: RowProblem[];
}

/** Compares a repeated row with its store. It never changes the store's status. */
export function planUpdate(store: ImportedStore, fields: ImportedFields): StoreUpdate {
  if (store.status !== 'published') {
    return { outcome: 'skipped', changedFields: [], problems: [{ code: 'store_unlisted' }] };
  }
  if (hasHadOwner(store)) {
    return { outcome: 'unchanged', changedFields: [], problems: [{ code: 'store_owned' }] };
  }

  const differingFields = FIELD_NAMES.filter(
    field => fields[field] !== undefined && !isDeepStrictEqual(fields[field], store[field]),
  );
  const changedFields = differingFields.filter(field => !isFieldProtected(store, field));
  const problems = differingFields
    .filter(field => isFieldProtected(store, field))
    .map(field => ({ code: 'field_protected' as const, field }));
  return { outcome: changedFields.length > 0 ? 'changed' : 'unchanged', changedFields, problems };
}
