import { noop, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../../services/api/apiClient';
import { useApiQuery } from '../../../services/api/queries';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import { adoptPreferences } from '../../common/session/preferencesSlice';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { useUpdateCurrentUser } from '../../common/session/useUpdateCurrentUser';
import { computePreferenceChanges, computeProfileChanges } from './profileSyncRules';
import { markPreferencesSaved } from './unsavedPreferencesSlice';

/** Returns the function that sends the unsaved changes, if there are any. */
function useSaveProfile(): () => void {
  const api = useApi();
  const store = useAppStore();
  const storeUser = useUpdateCurrentUser();

  // The state is read when the request starts, so a queued save cannot send one member's change as another's.
  async function saveProfile(): Promise<void> {
    const { preferences, unsavedPreferences, currentUser } = store.getState();
    const body = currentUser ? computeProfileChanges(preferences, unsavedPreferences, currentUser) : {};
    if (Object.keys(body).length > 0) {
      storeUser(await api.patch('/me', { body }));
      store.dispatch(markPreferencesSaved(unsavedPreferences));
    }
  }

  // Mutations of one scope run in order, so the last change determines the stored value.
  return useMutation({ scope: { id: 'profile' }, mutationFn: saveProfile, onError: noop }).mutate;
}

/** Reconciles the device's preferences with the member's profile. A failed save is repeated after the next reload. */
export function useProfileSync(): void {
  const { dispatch } = useAppStore();
  const preferences = useAppSelector(state => state.preferences);
  const unsavedPreferences = useAppSelector(state => state.unsavedPreferences);
  const user = useCurrentUser();
  const saveProfile = useSaveProfile();
  const { dataUpdatedAt: reloadTime } = useApiQuery('/me', user && {});

  useEffect(() => {
    if (!user) {
      return;
    }

    const preferenceChanges = computePreferenceChanges(preferences, unsavedPreferences, user);
    if (Object.keys(preferenceChanges).length > 0) {
      dispatch(adoptPreferences(preferenceChanges));
    } else {
      saveProfile();
    }
  }, [dispatch, preferences, reloadTime, saveProfile, unsavedPreferences, user]);
}
