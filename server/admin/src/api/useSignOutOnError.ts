import { useEffect } from 'react';
import { useLogoutIfAccessDenied } from 'react-admin';

/** Signs out if `error` is from an expired session. react-admin does so only for the queries of its data provider. */
export function useSignOutOnError(error: Error | null): void {
  const logoutIfAccessDenied = useLogoutIfAccessDenied();

  useEffect(() => {
    if (error) {
      logoutIfAccessDenied(error);
    }
  }, [error, logoutIfAccessDenied]);
}
