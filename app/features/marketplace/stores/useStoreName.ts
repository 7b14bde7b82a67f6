import { useApiQuery } from '../../../services/api/queries';

/** Absent until the store has loaded. */
export function useStoreName(storeId: string): string | undefined {
  return useApiQuery('/stores/{id}', { path: { id: storeId } }).data?.name;
}
