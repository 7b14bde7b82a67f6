// The queue of imported rows that have no coordinates.
import { sql, type SqlBool } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import type { StoreSource } from '../../../database/tables.js';
import { runInTransaction } from '../../../database/transactions.ts';
import { createFieldError, createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { fetchNewestFirstPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import { parseCoordinates } from '../../../input/pastedCoordinates.ts';
import { findCountryCode } from '../../owner/storeManagement/storeColumns.ts';
import { applyStoreChanges, insertStore, writeStoreColumns } from '../../owner/storeManagement/storeWrites.ts';
import type { BatchContext } from '../../platform/imports/importJob.ts';
import { recordAction } from '../admin/auditLog.ts';
import { findStoresBySourceId, getSource } from './importedStores.ts';
import { cleanListing, deriveSourceId } from './listings.ts';
import { findKnownStores } from './rowDuplicates.ts';
import { type ImportedFields, importedFieldsSchema, type StoreImportRow, type UnplacedStore } from './schemas.ts';

/** Serializes the transactions that create imported stores, so that two of them cannot both add the same one. */
export async function lockStoreCreation(transaction: DatabaseTransaction): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended('storeImport', 0))`.execute(transaction);
}

function findMapLink(problems: StoreImportRow['problems']): string | undefined {
  return problems.find(({ code, value }) => code === 'coordinates_invalid' && value?.startsWith('https://'))?.value;
}

export async function enqueueRows({ transaction, record, now }: BatchContext, rows: StoreImportRow[]): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const origin = { importId: record.id, source: getSource(record), createdAt: now };
  await transaction
    .insertInto('unplacedStores')
    .values(
      rows.map(({ sourceKey, fields, problems }) => ({
        ...origin,
        mapLink: findMapLink(problems),
        sourceId: sourceKey,
        name: fields.name,
        fields: JSON.stringify(fields),
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['sourceId', 'source', 'name']).doUpdateSet(eb => ({ fields: eb.ref('excluded.fields') })),
    )
    .execute();
}

/** Removes the entries of `rows`, whose coordinates a later file has supplied. */
export async function dequeueRows(
  transaction: DatabaseTransaction,
  source: StoreSource,
  rows: StoreImportRow[],
): Promise<void> {
  const sourceIds = rows.flatMap(({ sourceKey, fields: { name, address } }) => [
    sourceKey,
    deriveSourceId({ name, address }),
  ]);
  const names = rows.map(row => row.fields.name);
  await transaction
    .deleteFrom('unplacedStores')
    .where(sql<SqlBool>`source = ${source} AND source_id = ANY(${sourceIds})`)
    // Unlike = ANY, it is no index condition, which would be tried with every source id.
    .where(sql<SqlBool>`ARRAY[name] <@ ${names}`)
    .execute();
}

export function listUnplacedStores(database: Database, pageQuery: NewestFirstQuery): Promise<Page<UnplacedStore>> {
  const query = database
    .selectFrom('unplacedStores')
    .select(['id', 'fields', 'mapLink', 'createdAt'])
    .where('isDismissed', '=', false)
    .$narrowType<{ fields: ImportedFields }>();
  return fetchNewestFirstPage(query, 'unplacedStores', pageQuery);
}

export async function dismissUnplacedStore(database: Database, id: string): Promise<void> {
  await database.updateTable('unplacedStores').set({ isDismissed: true }).where('id', '=', id).execute();
}

/** Publishes the entry at `coordinates`. The store takes the entry's `id`, so that a retry finds it and succeeds. */
export async function placeStore(context: MemberContext, id: string, coordinates: string): Promise<void> {
  const position = parseCoordinates(coordinates);
  const countryCode = position && findCountryCode(position.lat, position.lng);
  if (!position || !countryCode) {
    throw createFieldError('coordinates', 'coordinates_invalid', 'coordinates contains no position in a country');
  }

  await runInTransaction(context.database, async transaction => {
    await lockStoreCreation(transaction);
    const entry = await transaction.deleteFrom('unplacedStores').where('id', '=', id).returningAll().executeTakeFirst();
    if (!entry) {
      const storeQuery = transaction.selectFrom('stores').select('id').where('id', '=', id);
      await storeQuery.executeTakeFirstOrThrow(() => createNotFoundError('Unplaced store', id));
      return;
    }

    const listing = {
      rowNumber: 0,
      outcome: 'new' as const,
      fields: importedFieldsSchema.parse(entry.fields),
      problems: [],
    };
    const { fields } = cleanListing(listing, countryCode);
    const [duplicate] = await findKnownStores(transaction, [{ name: fields.name, ...position }]);
    if (duplicate) {
      throw createFieldError('coordinates', 'already_listed', `Store ${duplicate.id} has this name at coordinates`);
    }

    // A store of another list can have taken the entry's id.
    const sourceIds = [entry.sourceId, deriveSourceId(fields)];
    const storesBySourceId = await findStoresBySourceId(transaction, entry.source, sourceIds);
    const sourceId = sourceIds.find(candidateId => !storesBySourceId.has(candidateId));
    const draft = await insertStore(
      transaction,
      context,
      { id, ownerId: null, source: entry.source, sourceId },
      fields,
    );
    // As an administrator's change, the position is protected from later imports.
    const store = await applyStoreChanges(transaction, context, draft, position);
    await writeStoreColumns(transaction, context, store, { status: 'published' });
    await recordAction(transaction, context, { action: 'create', targetType: 'store', targetId: id });
  });
}
