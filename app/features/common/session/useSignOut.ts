import { noop } from '@tanstack/react-query';

import { useApi } from '../../../services/api/apiClient';
import { useAppDispatch } from '../../../state/hooks';
import { endSession } from './sessionSlices';

export function useSignOut(): () => void {
  const api = useApi();
  const dispatch = useAppDispatch();

  return function signOut() {
    // The device deletes its token, the only copy, whether or not the server can be reached to revoke it.
    api.post('/auth/logout', {}).catch(noop);
    dispatch(endSession());
  };
}
