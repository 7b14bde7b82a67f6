import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';

/** When the last running promotion of `store` or of its items ends. It sends no request while `store` is `null`. */
export function useLastPromotionEnd(store: Schemas['Store'] | null): string | null {
  // Promoted items are listed first.
  const items = usePagedApiQuery('/stores/{id}/items', store && { path: { id: store.id } }).data ?? [];
  const endTimestamps = [store, ...items].flatMap(listing => (listing?.isPromoted ? [listing.promotedUntil] : []));

  // ISO 8601 timestamps in UTC sort as text.
  return endTimestamps.sort().at(-1) ?? null;
}
