import { useProfileSync } from '../features/account/settings/useProfileSync';
import { useDeviceLocationSync } from '../features/common/location/useDeviceLocationSync';
import { useCurrentUserRefresh } from '../features/common/session/useCurrentUserRefresh';
import { useClaims } from '../features/marketplace/claims/useClaims';
import { useFavoriteStores } from '../features/marketplace/stores/useFavoriteStores';
import { useReceiptQueueSync } from '../features/owner/wallet/useReceiptQueueSync';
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
  // Loaded before their screens open, so that a new claim or favourite is cached when the connection is lost.
  useClaims('active');
  useFavoriteStores();
  return null;
}
