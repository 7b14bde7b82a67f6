import { useProfileSync } from '../features/account/settings/useProfileSync';
import { useDeviceLocationSync } from '../features/common/location/useDeviceLocationSync';
import { useOfflineOriginRestore } from '../features/common/location/useOfflineOriginRestore';
import { useInbox } from '../features/common/notifications/useInbox';
import { useCurrentUserRefresh } from '../features/common/session/useCurrentUserRefresh';
import { useSignOutQueueSync } from '../features/common/session/useSignOut';
import { useClaims } from '../features/marketplace/claims/useClaims';
import { useFavoritesPrefetch } from '../features/marketplace/stores/useFavoritesPrefetch';
import { useCancellationQueueSync } from '../features/owner/wallet/useCancellationQueue';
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
  useOfflineOriginRestore();
  useReceiptQueueSync();
  useCancellationQueueSync();
  useSignOutQueueSync();
  // Loaded before their screens open, so that they are cached when the connection is lost.
  useClaims('active');
  useFavoritesPrefetch();
  useInbox();
  return null;
}
