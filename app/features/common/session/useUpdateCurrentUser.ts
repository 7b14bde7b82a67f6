import { useQueryClient } from '@tanstack/react-query';

import { useAppDispatch } from '../../../state/hooks';
import { updateCurrentUser, type User } from './sessionSlices';

/** Returns the function that stores the user with which a write responded. */
export function useUpdateCurrentUser(): (user: User) => void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();

  return function storeUser(user) {
    // A reload that started before the write would restore the old values.
    queryClient.cancelQueries({ queryKey: ['/me'] });
    queryClient.setQueriesData<User>({ queryKey: ['/me'] }, cachedUser =>
      cachedUser?.id === user.id ? user : undefined,
    );
    dispatch(updateCurrentUser(user));
  };
}
