import { useApi } from '../../../../services/api/apiClient';
import type { RequestBody } from '../../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../../services/api/invalidation';
import { usePrimeQuery } from '../../../../services/api/queries';
import type { ItemImport } from '../itemImport';

export type ImportSettings = RequestBody<'updateItemImport'>;

interface ImportWrites {
  changeSettings: (settings: ImportSettings) => Promise<void>;
  correctRow: (correction: RequestBody<'correctItemImportRow'>) => Promise<void>;
  confirmImport: (confirmation: RequestBody<'confirmItemImport'>) => Promise<void>;
}

export function useImportWrites(importId: string): ImportWrites {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const invalidateImport = useInvalidateQueries('itemImport');
  const path = { id: importId };

  /** Also refetches after a failure, because only the response may have been lost. */
  async function cacheResponse(request: Promise<ItemImport>): Promise<void> {
    try {
      primeQuery('/item-imports/{id}', { path }, await request);
    } finally {
      invalidateImport();
    }
  }

  return {
    changeSettings: body => cacheResponse(api.patch('/item-imports/{id}', { path, body })),
    correctRow: body => cacheResponse(api.post('/item-imports/{id}/corrections', { path, body })),
    confirmImport: body => cacheResponse(api.post('/item-imports/{id}/confirm', { path, body })),
  };
}
