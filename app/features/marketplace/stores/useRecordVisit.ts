import { useCallback } from 'react';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useServices } from '../../../services/services';

/** Returns the function that reports a visit for the store's analytics. The server discards repeated visits. */
export function useRecordVisit(): (storeId: string, kind: Schemas['VisitKind']) => void {
  const api = useApi();
  const { deviceId } = useServices();

  return useCallback(
    (storeId, kind) => {
      deviceId
        .getDeviceId()
        .then(id => api.post('/stores/{id}/visit', { path: { id: storeId }, body: { deviceId: id, kind } }))
        // The user did not ask for this request, so its failure is not shown.
        .catch(() => undefined);
    },
    [api, deviceId],
  );
}
