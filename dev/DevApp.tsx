import { type ReactElement, useMemo } from 'react';

import { App } from '../App.tsx';
import type { Services } from '../app/services/services';
import { FakePaymentSheet } from './billing/FakePaymentSheet';
import { createFakePush } from './push/fakePush';

/** The app with the stand-ins that both development entry points add to their `services`. */
export function DevApp({ services }: { services: Services }): ReactElement {
  const devServices = useMemo(() => ({ ...services, push: createFakePush(services.push) }), [services]);

  return (
    <>
      <App services={devServices} />
      <FakePaymentSheet />
    </>
  );
}
