import { type ReactNode, useState } from 'react';

import { useIsInBackground } from '../services/useIsInBackground';

/**
 * Mounts `children` when the app first leaves the background. iOS launches the whole app for a background check, in
 * which screens would load their data, ask for the position and count views that nobody sees.
 */
export function ForegroundGate({ children }: { children: ReactNode }): ReactNode {
  const isInBackground = useIsInBackground();
  const [hasBeenInForeground, setHasBeenInForeground] = useState(!isInBackground);
  if (!isInBackground && !hasBeenInForeground) {
    setHasBeenInForeground(true);
  }

  return hasBeenInForeground ? children : null;
}
