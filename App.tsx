import type { ReactElement } from 'react';

import { AppNavigation } from './app/navigation/AppNavigation';
import { useLinking } from './app/navigation/useLinking';
import { AppProviders } from './app/providers/AppProviders';
import type { Services } from './app/services/services';

export function App({ services }: { services: Services }): ReactElement {
  const linking = useLinking(services.apiUrl);

  return (
    <AppProviders services={services}>
      <AppNavigation linking={linking} />
    </AppProviders>
  );
}
