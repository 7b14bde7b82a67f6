import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Makes stale queries refetch when the app returns to the foreground. */
export function useQueryFocusSync(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
