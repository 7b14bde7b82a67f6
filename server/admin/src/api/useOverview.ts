import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sendRequest } from './httpClient.ts';
import type { Schemas } from './types.ts';

export function useOverview(): UseQueryResult<Schemas['AdminOverview']> {
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => sendRequest<Schemas['AdminOverview']>('GET', '/admin/api/overview'),
  });
}
