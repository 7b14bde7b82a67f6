import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services/services';

interface PushPermission {
  isRefused: boolean;
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

export function usePushPermission(): PushPermission {
  const { push } = useServices();
  const [isRefused, setIsRefused] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const refreshRefusal = (): Promise<void> => push.isPermissionRefused().then(setIsRefused);

      refreshRefusal();
      const subscription = AppState.addEventListener('change', refreshRefusal);
      return () => subscription.remove();
    }, [push]),
  );

  async function requestPermission(): Promise<boolean> {
    const isGranted = await push.requestPermission();
    setIsRefused(!isGranted);
    return isGranted;
  }

  return { isRefused, requestPermission };
}
