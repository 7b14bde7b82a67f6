import { useAppSelector } from '../../../state/hooks';
import type { User } from './sessionSlices';

/** Returns `null` for a visitor. */
export function useCurrentUser(): User | null {
  return useAppSelector(state => state.currentUser);
}
