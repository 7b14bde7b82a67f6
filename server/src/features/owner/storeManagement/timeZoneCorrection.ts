import type { NotNull } from 'kysely';
import { z } from 'zod';

import type { Actor } from '../../../actor.ts';
import type { Database } from '../../../database/connection.ts';
import { runInTransaction } from '../../../database/transactions.ts';
import type { Coordinates } from '../../../input/coordinates.ts';
import { enqueueJob, type Job } from '../../../jobs/job.ts';
import { STORE_COLUMNS } from '../../marketplace/stores/storeRows.ts';
import { moveOffersToTimeZone } from '../offerManagement/offerTimeZone.ts';
import { writeStoreColumns } from './storeWrites.ts';
import { BORDER_DATA_VERSION, lookUpTimeZone } from './timeZoneLookup.ts';

export const CORRECTION_BATCH_SIZE = 200;
const OPERATOR: Actor = { kind: 'administrator', userId: null };

type StorePin = Coordinates & { id: string; timeZone: string };

function listPinBatch(database: Database, afterStoreId?: string): Promise<StorePin[]> {
  const query = database
    .selectFrom('stores')
    .select(['id', 'lat', 'lng', 'timeZone'])
    .where('lat', 'is not', null)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .orderBy('id')
    .limit(CORRECTION_BATCH_SIZE);
  return (afterStoreId ? query.where('id', '>', afterStoreId) : query).execute();
}

async function correctTimeZone(database: Database, pin: StorePin, now: Date): Promise<void> {
  const timeZone = lookUpTimeZone(pin.lat, pin.lng);
  if (timeZone === pin.timeZone) {
    return;
  }

  await runInTransaction(database, async transaction => {
    // No row matches if the store was moved or deleted after the batch was read.
    const store = await transaction
      .selectFrom('stores')
      .select(STORE_COLUMNS)
      .where(eb => eb.and(pin))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (store) {
      await writeStoreColumns(transaction, { actor: OPERATOR, now }, store, { timeZone });
      await moveOffersToTimeZone(transaction, store, timeZone, now);
    }
  });
}

/** Checks one batch, and enqueues itself for the next, so that it continues after a restart. */
export const timeZoneCorrectionJob: Job<{ afterStoreId?: string }> = {
  // An instance that has other borders does not know this name, and therefore does not run the job.
  name: `correctTimeZones_${BORDER_DATA_VERSION}`,
  payloadSchema: z.object({ afterStoreId: z.uuid().optional() }),
  async runJob({ database, getCurrentTime }, { afterStoreId }) {
    const pins = await listPinBatch(database, afterStoreId);
    for (const pin of pins) {
      await correctTimeZone(database, pin, getCurrentTime());
    }
    if (pins.length === CORRECTION_BATCH_SIZE) {
      await enqueueJob(database, timeZoneCorrectionJob, { afterStoreId: pins.at(-1)?.id });
    }
  },
};

/** Of several instances that start with changed borders, only the first enqueues the job. */
export function enqueueTimeZoneCorrectionIfOutdated(database: Database): Promise<void> {
  return runInTransaction(database, async transaction => {
    await transaction.deleteFrom('timeZoneBorderVersion').where('version', '!=', BORDER_DATA_VERSION).execute();
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('timeZoneBorderVersion')
      .values({ version: BORDER_DATA_VERSION })
      .onConflict(conflict => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows === 1n) {
      await enqueueJob(transaction, timeZoneCorrectionJob, {});
    }
  });
}
