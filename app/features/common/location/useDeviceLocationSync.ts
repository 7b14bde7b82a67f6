import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../../../services/api/connectivity';
import { useServices } from '../../../services/services';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { updatePreferences } from '../session/preferencesSlice';
import { useLocateDevice } from './useLocateDevice';

/**
 * Shows the one automatic location prompt. Once that is answered, it reads the permission and the position at launch,
 * on each return to the foreground, and when the connection changes.
 */
export function useDeviceLocationSync(): void {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const locateDevice = useLocateDevice();
  const isOnline = useIsOnline();
  const locationAsked = useAppSelector(state => state.preferences.locationAsked);

  useEffect(() => {
    if (!locationAsked) {
      // locationAsked is set after the answer, so an app that is terminated before it prompts at the next launch.
      permissions.requestPermission('location').finally(() => dispatch(updatePreferences({ locationAsked: true })));
    }
  }, [dispatch, permissions, locationAsked]);

  useEffect(() => {
    if (!locationAsked) {
      return undefined;
    }
    locateDevice();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        locateDevice();
      }
    });
    return () => subscription.remove();
  }, [locateDevice, locationAsked, isOnline]);
}
