import { useProfileSync } from '../features/account/useProfileSync';
import { useDeviceLocationSync } from '../features/location/useDeviceLocationSync';
import { useCurrentUserRefresh } from '../features/session/useCurrentUserRefresh';
import { useQueryFocusSync } from '../services/api/useQueryFocusSync';

/** The work that runs whichever screen is open. */
export function RootEffects(): null {
  useQueryFocusSync();
  useCurrentUserRefresh();
  useProfileSync();
  useDeviceLocationSync();
  return null;
}
