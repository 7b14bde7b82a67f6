import type { Database } from '../../../database/connection.ts';
import type { DailyCounts } from '../../../database/tables.js';
import { formatLocalDate } from '../../../localTime.ts';

/** Counts an event for Analytics on the store's local day, where it outlives the offer or member that caused it. */
export async function incrementDailyCount(
  database: Database,
  store: { id: string; timeZone: string },
  countName: Exclude<keyof DailyCounts, 'storeId' | 'date'>,
  time: Date,
): Promise<void> {
  await database
    .insertInto('dailyCounts')
    .values({ storeId: store.id, date: formatLocalDate(time, store.timeZone), [countName]: 1 })
    .onConflict(conflict =>
      conflict
        .columns(['storeId', 'date'])
        .doUpdateSet(eb => ({ [countName]: eb(`dailyCounts.${countName}`, '+', 1) })),
    )
    .execute();
}
