import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { sendRequest, TRANSFER_TIMEOUT_MS } from '../api/httpClient.ts';
import type { Schemas } from '../api/types.ts';
import { useErrorNotification } from '../api/useErrorNotification.ts';
import { useSignOutOnError } from '../api/useSignOutOnError.ts';

export const IMPORTS_PATH = '/admin/api/store-imports';

const POLL_INTERVAL_MS = 1000;

export type StoreImport = Schemas['StoreImport'];
export type ImportPhase = StoreImport['status'] | NonNullable<StoreImport['undoStatus']>;

export function getPhase({ status, undoStatus }: Schemas['StoreImportSummary']): ImportPhase {
  return undoStatus ?? status;
}

export function isRunning(storeImport: StoreImport): boolean {
  return ['analyzing', 'importing', 'undoing'].includes(getPhase(storeImport));
}

export function useStoreImport(importId: string): UseQueryResult<StoreImport> {
  const query = useQuery({
    queryKey: ['storeImport', importId],
    queryFn: () => sendRequest<StoreImport>('GET', `${IMPORTS_PATH}/${encodeURIComponent(importId)}?limit=1`),
    refetchInterval: ({ state }) => (state.data && isRunning(state.data) ? POLL_INTERVAL_MS : false),
  });
  useSignOutOnError(query.error);
  return query;
}

/** The mutation takes the request's body. It stays pending until the page shows its result. */
export function useImportAction(
  importId: string,
  action: 'analyze' | 'select' | 'confirm' | 'undo',
): UseMutationResult<StoreImport, Error, object> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      sendRequest<StoreImport>('POST', `${IMPORTS_PATH}/${importId}/${action}`, {
        body,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    onError: useErrorNotification(),
    // After a lost response the action may have been applied.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['storeImport', importId] }),
  });
}
