import type { ReactElement } from 'react';

import { AppNavigation } from './app/navigation/AppNavigation';
import { AppProviders } from './app/providers/AppProviders';
import type { Services } from './app/services/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>
  );
}
