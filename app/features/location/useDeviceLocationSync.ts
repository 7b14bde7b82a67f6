import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLocateDevice } from './useLocateDevice';

/** Reads the permission and the position at launch, and again on each return to the foreground. */
export function useDeviceLocationSync(): void {
  const locateDevice = useLocateDevice();

  useEffect(() => {
    locateDevice();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        locateDevice();
      }
    });
    return () => subscription.remove();
  }, [locateDevice]);
}
