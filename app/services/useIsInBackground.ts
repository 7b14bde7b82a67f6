import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInBackground);
}
