import type { MemberContext } from '../../../http/context.ts';
import { buildCoverUrls } from '../../platform/media/mediaUrls.ts';
import { isStoreVisible, listAllowedActions } from '../stores/storeAccess.ts';
import type { StaffStore } from './schemas.ts';

/** Adds its store to each of `rows`, and omits a row whose store has just been deleted. */
export async function attachStores<Row extends { storeId: string }>(
  { database, actor, baseUrl }: MemberContext,
  rows: Row[],
): Promise<(Row & { store: StaffStore })[]> {
  if (rows.length === 0) {
    return [];
  }
  const storeIds = rows.map(row => row.storeId);
  const stores = await database
    .selectFrom('stores')
    .select(['id', 'ownerId', 'name', 'category', 'address', 'status', 'photoIds'])
    .where('id', 'in', storeIds)
    .execute();

  return rows.flatMap(row => {
    const store = stores.find(({ id }) => id === row.storeId);
    if (!store) {
      return [];
    }
    const allowedActions = isStoreVisible(actor, store) ? listAllowedActions(actor, store) : [];
    return { ...row, store: { ...store, ...buildCoverUrls(baseUrl, store.photoIds), allowedActions } };
  });
}
