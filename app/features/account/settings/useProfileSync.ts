import { noop, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApi } from '../../../services/api/apiClient';
import { useApiQuery } from '../../../services/api/queries';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { updatePreferences } from '../../common/session/preferencesSlice';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { useUpdateCurrentUser } from '../../common/session/useUpdateCurrentUser';
import { computePreferenceChanges, computeProfileChanges, type ProfileChanges } from './profileSyncRules';

const SAVE_MUTATION_KEY = ['saveProfile'];

/** Reconciles the device's preferences with the member's profile. A failed save is repeated after the next reload. */
export function useProfileSync(): void {
  const api = useApi();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const preferences = useAppSelector(state => state.preferences);
  const user = useCurrentUser();
  const storeUser = useUpdateCurrentUser();
  const previousUserRef = useRef(user);
  const { dataUpdatedAt: reloadTime } = useApiQuery('/me', user && {});

  const { mutate: saveProfile } = useMutation({
    mutationKey: SAVE_MUTATION_KEY,
    mutationFn: (body: ProfileChanges) => api.patch('/me', { body }),
    onSuccess: savedUser => {
      previousUserRef.current = savedUser;
      storeUser(savedUser);
    },
    onError: noop,
  });

  useEffect(() => {
    const previousUser = previousUserRef.current;
    previousUserRef.current = user;
    if (!user) {
      return;
    }

    const preferenceChanges = computePreferenceChanges(preferences, user, previousUser);
    const profileChanges = computeProfileChanges(preferences, user);
    if (Object.keys(preferenceChanges).length > 0) {
      dispatch(updatePreferences(preferenceChanges));
    } else if (Object.keys(profileChanges).length > 0 && !queryClient.isMutating({ mutationKey: SAVE_MUTATION_KEY })) {
      saveProfile(profileChanges);
    }
  }, [dispatch, preferences, queryClient, reloadTime, saveProfile, user]);
}
