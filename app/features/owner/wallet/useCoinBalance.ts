import { useCurrentUser } from '../../common/session/useCurrentUser';
import { useCurrentUserRefresh } from '../../common/session/useCurrentUserRefresh';

/** Also reloads a stale balance when the screen opens, since a refund or another device can change it. */
export function useCoinBalance(): number {
  useCurrentUserRefresh();

  return useCurrentUser()?.coinBalance ?? 0;
}
