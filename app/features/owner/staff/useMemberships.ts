import type { UseQueryResult } from '@tanstack/react-query';

import type { ApiResult } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { useCurrentUser } from '../../common/session/useCurrentUser';

/** The stores at which the member is staff. It sends no request for a visitor or an unverified member, who has none. */
export function useMemberships(): UseQueryResult<ApiResult<'get', '/me/staff-memberships'>> {
  return useApiQuery('/me/staff-memberships', useCurrentUser()?.emailVerified ? {} : null);
}
