import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { useServices } from '../services';
import { useApi } from './apiClient';
import { useIsOnline } from './connectivity';

const OFFLINE_CHECK_INTERVAL_MS = 5_000;

/** Checks the connection at launch, when the phone's network changes, and repeatedly while offline. */
export function useConnectivitySync(): void {
  const { apiUrl } = useServices();
  const api = useApi();
  const isOnline = useIsOnline();

  useEffect(() => {
    // Without reachabilityUrl, NetInfo polls a Google address on iOS.
    NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });
    return NetInfo.addEventListener(() => api.checkConnection());
  }, [api, apiUrl]);

  useEffect(() => {
    if (isOnline) {
      return undefined;
    }
    const intervalId = setInterval(api.checkConnection, OFFLINE_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [api, isOnline]);
}
