import { useLogoutIfAccessDenied, useNotify } from 'react-admin';

/** Returns the `onError` of a mutation. It signs out after an expired session, and shows any other error. */
export function useErrorNotification(): (error: Error) => Promise<void> {
  const notify = useNotify();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();

  return async function notifyError(error) {
    if (!(await logoutIfAccessDenied(error))) {
      notify(error.message, { type: 'error', messageArgs: { _: error.message } });
    }
  };
}
