import type { QueryState } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Schemas } from './apiTypes';

const CLOCK_SKEW_MARGIN_MS = 500;
const RETRY_INTERVAL_MS = 15_000;
const OPEN_NOW_INTERVAL_MS = 5 * millisecondsInMinute;

/** Returns the timestamp of the next opening, closing or midnight of the store. */
export function getStatusExpiry({ nextChange, dayEndsAt }: Schemas['OpenStatus']): string {
  return nextChange && Date.parse(nextChange.at) < Date.parse(dayEndsAt) ? nextChange.at : dayEndsAt;
}

/** A store, an item with its store, a page of entries, or the pages of a list. */
interface StatusContainer {
  openStatus?: Schemas['OpenStatus'] | null;
  store?: StatusContainer;
  data?: StatusContainer[];
  pages?: StatusContainer[];
}

function findEarliestExpiryMs({ openStatus, store, data, pages }: StatusContainer): number {
  if (openStatus) {
    return Date.parse(getStatusExpiry(openStatus));
  }
  if (store) {
    return findEarliestExpiryMs(store);
  }
  return (pages ?? data ?? []).reduce((expiryMs, entry) => Math.min(expiryMs, findEarliestExpiryMs(entry)), Infinity);
}

/** The `refetchInterval` of a query whose result has open statuses, or whose `input` filters by them. */
export function computeStatusRefetchInterval(
  input: { query?: object } | null,
  { data, dataUpdatedAt, errorUpdatedAt }: QueryState,
): number | false {
  if (!data) {
    return false;
  }

  // No result says when a store that the filter omits will open, or when a marker's store will close.
  const hasOpenNowFilter = input?.query && 'openNow' in input.query && input.query.openNow;
  const filterExpiryMs = dataUpdatedAt - (dataUpdatedAt % OPEN_NOW_INTERVAL_MS) + OPEN_NOW_INTERVAL_MS;
  const expiryMs = Math.min(findEarliestExpiryMs(data), hasOpenNowFilter ? filterExpiryMs : Infinity);
  if (!Number.isFinite(expiryMs)) {
    return false;
  }

  // Either the refetch failed, or the phone's clock is ahead of the server's.
  const wasRefetched = Math.max(dataUpdatedAt, errorUpdatedAt) >= expiryMs;
  return wasRefetched ? RETRY_INTERVAL_MS : Math.max(expiryMs - Date.now(), 0) + CLOCK_SKEW_MARGIN_MS;
}
