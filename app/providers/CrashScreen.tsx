import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Screen } from '../ui/Screen';
import { ErrorState } from '../ui/states/ErrorState';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
