import { isDeepStrictEqual } from 'node:util';

import type { Actor } from '../../../actor.ts';
import type { Database } from '../../../database/connection.ts';
import { getStoreRole } from '../../marketplace/stores/storeAccess.ts';
import { type StoreRow, STORE_COLUMNS } from '../../marketplace/stores/storeRows.ts';

/** Records who changed the store and the values that they replaced, unless that is its owner. */
export async function recordStoreChange(
  database: Database,
  { actor, now }: { actor: Actor; now: Date },
  previousStore: StoreRow,
  store: StoreRow,
): Promise<void> {
  const actorRole = getStoreRole(actor, previousStore);
  const changedColumns = STORE_COLUMNS.filter(column => !isDeepStrictEqual(previousStore[column], store[column]));
  if (actorRole === 'owner' || changedColumns.length === 0) {
    return;
  }

  const previousValues = Object.fromEntries(changedColumns.map(column => [column, previousStore[column]]));
  await database
    .insertInto('storeRevisions')
    .values({
      storeId: store.id,
      actorRole,
      actorId: actor.userId,
      previousValues: JSON.stringify(previousValues),
      createdAt: now,
    })
    .execute();
}
