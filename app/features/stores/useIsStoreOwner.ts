import { useCurrentUser } from '../session/useCurrentUser';

export function useIsStoreOwner(store: { ownerId: string }): boolean {
  return useCurrentUser()?.id === store.ownerId;
}
