import { noop, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useApi } from '../../services/api/apiClient';
import { useApiQuery } from '../../services/api/queries';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { updatePreferences } from '../preferences/preferencesSlice';
import { useCurrentUser } from '../session/useCurrentUser';
import { useUpdateCurrentUser } from '../session/useUpdateCurrentUser';
import { computePreferenceChanges, computeProfileChanges, type ProfileChanges } from './profileSyncRules';

/** Reconciles the device's preferences with the member's profile. A failed save is repeated after the next reload. */
export function useProfileSync(): void {
  const api = useApi();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const user = useCurrentUser();
  const storeUser = useUpdateCurrentUser();
  const previousUserRef = useRef(user);
  const { dataUpdatedAt: reloadTime } = useApiQuery('/me', user && {});

  const { mutate: saveProfile } = useMutation({
    mutationFn: (body: ProfileChanges) => api.patch('/me', { body }),
    onSuccess: storeUser,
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
    } else if (Object.keys(profileChanges).length > 0) {
      saveProfile(profileChanges);
    }
  }, [dispatch, preferences, reloadTime, saveProfile, user]);
}
