import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services/services';

interface SpeechPermission {
  isDenied: boolean;
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

export function useSpeechPermission(): SpeechPermission {
  const { permissions } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useFocusEffect(
    useCallback(() => {
      async function refreshStatus(): Promise<void> {
        const status = await permissions.checkPermission('speech');
        // Android reports a denied permission as 'requestable', so that status does not lift a denial.
        if (status !== 'requestable') {
          setIsDenied(status === 'blocked');
        }
      }

      refreshStatus();
      const subscription = AppState.addEventListener('change', refreshStatus);
      return () => subscription.remove();
    }, [permissions]),
  );

  async function requestPermission(): Promise<boolean> {
    const isGranted = (await permissions.requestPermission('speech')) === 'granted';
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestPermission };
}
