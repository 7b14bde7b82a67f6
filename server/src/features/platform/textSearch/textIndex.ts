import { z } from 'zod';

import { splitIntoBatches } from '../../../batches.ts';
import type { Database, DatabaseTransaction } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import { defineJob, enqueueJob } from '../../../jobs/job.ts';
import { type ItemKey, listOutdatedItems, writeItemTerms } from './itemTerms.ts';
import { writeStoreTerms } from './storeTerms.ts';

const ITEM_BATCH_SIZE = 200;
/** Writing a store's terms takes time in proportion to its items, so a job does it for a store that has more. */
const MAX_INLINE_ITEM_COUNT = 100;
/** Each write postpones the job, so that a series of writes shares one run and does not wait for its lock. */
const INDEXING_DELAY_MS = 2000;

/** Text is read only under its store's lock, so that concurrent writes cannot drop each other's terms. */
function runWithLockedStores(
  database: Database,
  storeIds: string[],
  writeTerms: (transaction: DatabaseTransaction) => Promise<unknown>,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const stores = transaction.selectFrom('stores').select('id').where('id', 'in', storeIds);
    await stores.orderBy('id').forNoKeyUpdate().execute();
    await writeTerms(transaction);
  });
}

async function listLargeStoreIds(database: Database, storeIds: string[]): Promise<string[]> {
  const stores = await database
    .selectFrom('stores')
    .select('id')
    .where('id', 'in', storeIds)
    .where(eb =>
      eb.exists(
        eb.selectFrom('items').select('storeId').whereRef('storeId', '=', 'stores.id').offset(MAX_INLINE_ITEM_COUNT),
      ),
    )
    .execute();
  return stores.map(store => store.id);
}

/**
 * Brings the terms of `storeIds` and of all their items up to date, as after an import. Only changed text is analyzed.
 * Unless `database` is a transaction, each batch has its own, so that no store stays locked for long.
 */
export async function indexStores(database: Database, storeIds: string[]): Promise<void> {
  for (const items of splitIntoBatches(await listOutdatedItems(database, storeIds), ITEM_BATCH_SIZE)) {
    const itemIds = items.map(item => item.id);
    const itemStoreIds = items.map(item => item.storeId);
    await runWithLockedStores(database, itemStoreIds, transaction => writeItemTerms(transaction, itemIds));
  }

  const largeStoreIds = await listLargeStoreIds(database, storeIds);
  const smallStoreIds = storeIds.filter(storeId => !largeStoreIds.includes(storeId));
  const batches = [smallStoreIds, ...largeStoreIds.map(storeId => [storeId])].filter(batch => batch.length > 0);
  for (const batchIds of batches) {
    await runWithLockedStores(database, batchIds, transaction => writeStoreTerms(transaction, batchIds));
  }
}

export const storeIndexingJob = defineJob({
  name: 'indexStore',
  payloadSchema: z.object({ storeId: z.uuid() }),
  runJob: ({ database }, { storeId }) => indexStores(database, [storeId]),
});

/** Call it in the transaction that changes a store's text or deletes its items. */
export async function indexStoreText(transaction: DatabaseTransaction, storeId: string): Promise<void> {
  const largeStoreIds = await listLargeStoreIds(transaction, [storeId]);
  if (largeStoreIds.includes(storeId)) {
    const runAt = new Date(Date.now() + INDEXING_DELAY_MS);
    await enqueueJob(transaction, storeIndexingJob, { storeId }, { runAt, jobKey: `indexStore:${storeId}` });
  } else {
    await indexStores(transaction, [storeId]);
  }
}

/** Call it in the transaction that inserts or updates `item`, with its store locked. */
export async function indexItemText(transaction: DatabaseTransaction, item: ItemKey): Promise<void> {
  const analyzedCount = await writeItemTerms(transaction, [item.id]);
  if (analyzedCount > 0) {
    await indexStoreText(transaction, item.storeId);
  }
}
