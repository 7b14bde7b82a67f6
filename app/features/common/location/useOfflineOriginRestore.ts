import { useEffect } from 'react';

import { useApi } from '../../../services/api/apiClient';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { restorePickedOrigin } from './locationSlice';

/** Lists are cached by origin, so an offline launch returns to the city or map area that was viewed last. */
export function useOfflineOriginRestore(): void {
  const api = useApi();
  const dispatch = useAppDispatch();
  const hasPreviousOrigin = useAppSelector(state => state.location.previousLaunchOrigin !== null);

  useEffect(() => {
    async function restoreIfOffline(): Promise<void> {
      if (hasPreviousOrigin && !(await api.checkConnection())) {
        dispatch(restorePickedOrigin());
      }
    }
    restoreIfOffline();
  }, [api, dispatch, hasPreviousOrigin]);
}
