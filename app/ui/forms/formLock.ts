// A change made during a save would be lost when the form closes, so the fields of the saving screen are locked.
import { NavigationRouteContext } from '@react-navigation/native';
import { type MutationKey, useIsMutating } from '@tanstack/react-query';
import { useContext } from 'react';

export function useSaveMutationKey(): MutationKey {
  return ['formSave', useContext(NavigationRouteContext)?.key];
}

export function useIsFormLocked(): boolean {
  return useIsMutating({ mutationKey: useSaveMutationKey() }) > 0;
}
