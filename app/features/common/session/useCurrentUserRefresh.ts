import { useEffect } from 'react';

import { useApiQuery } from '../../../services/api/queries';
import { useAppDispatch } from '../../../state/hooks';
import { updateCurrentUser } from './sessionSlices';
import { useCurrentUser } from './useCurrentUser';

/** Reloads the signed-in user at launch, on return to the foreground and after a change of the balance. */
export function useCurrentUserRefresh(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useCurrentUser() !== null;
  const { data: user } = useApiQuery('/me', isSignedIn ? {} : null);

  useEffect(() => {
    if (user) {
      dispatch(updateCurrentUser(user));
    }
  }, [dispatch, user]);
}
