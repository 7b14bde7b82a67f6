import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services/services';

interface PushPermission {
  isRefused: boolean;
  /** The system prompt has not been shown yet. */
  isUnanswered: boolean;
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

export function usePushPermission(): PushPermission {
  const { permissions, push } = useServices();
  const [isRefused, setIsRefused] = useState(false);
  const [isRequestable, setIsRequestable] = useState(false);

  useFocusEffect(
    useCallback(() => {
      async function refreshPermission(): Promise<void> {
        setIsRefused(await push.isPermissionRefused());
        setIsRequestable((await permissions.checkPermission('notifications')) === 'requestable');
      }

      refreshPermission();
      const subscription = AppState.addEventListener('change', refreshPermission);
      return () => subscription.remove();
    }, [permissions, push]),
  );

  async function requestPermission(): Promise<boolean> {
    const isGranted = await push.requestPermission();
    setIsRefused(!isGranted);
    setIsRequestable(false);
    return isGranted;
  }

  return { isRefused, isUnanswered: isRequestable && !isRefused, requestPermission };
}
