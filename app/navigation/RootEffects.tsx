import { useProfileSync } from '../features/account/useProfileSync';
import { useClaims } from '../features/claims/useClaims';
import { useFavoriteStores } from '../features/favorites/useFavoriteStores';
import { useDeviceLocationSync } from '../features/location/useDeviceLocationSync';
import { useCurrentUserRefresh } from '../features/session/useCurrentUserRefresh';
import { useReceiptQueueSync } from '../features/wallet/useReceiptQueueSync';
import { useConnectivitySync } from '../services/api/useConnectivitySync';
import { useQueryFocusSync } from '../services/api/useQueryFocusSync';

/** The work that runs whichever screen is open. */
export function RootEffects(): null {
  useConnectivitySync();
  useQueryFocusSync();
  useCurrentUserRefresh();
  useProfileSync();
  useDeviceLocationSync();
  useReceiptQueueSync();
  // Loaded before their screens open, so that a new voucher or favourite is cached when the connection is lost.
  useClaims('active');
  useFavoriteStores();
  return null;
}
