import { useEffect, useEffectEvent } from 'react';

import { useAppStore } from '../../../state/hooks';
import { subscribeToValue } from '../../../state/subscribeToValue';
import { useCurrentUser } from './useCurrentUser';

/** Calls `onSessionEnd` when the member is signed out, before a screen that exists for members only unmounts. */
export function useSessionEnd(onSessionEnd: (userId: string) => void): void {
  const store = useAppStore();
  const userId = useCurrentUser()?.id;
  // The store notifies before React renders, so userId is still that of the member who is leaving.
  const handleUserChange = useEffectEvent(() => userId && onSessionEnd(userId));

  useEffect(
    () =>
      subscribeToValue(
        store,
        state => state.currentUser?.id,
        () => handleUserChange(),
      ),
    [store],
  );
}
