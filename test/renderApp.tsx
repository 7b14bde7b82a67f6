import { act, screen } from '@testing-library/react-native';

import { App } from '../App.tsx';
import { navigationRef } from '../app/navigation/navigationRef';
import { advanceTime, launchRoot } from './launch';

/** Renders the whole app, for a flow across screens. `options` are those of launchRoot. */
export function renderApp(options) {
  return launchRoot(services => <App services={services} />, options);
}

export async function navigateTo(routeName, params) {
  act(() => navigationRef.navigate(routeName, params));
  await advanceTime();
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute().name;
}

/** Ends the app after its pending writes to storage, and starts it again on the same device. */
export async function relaunchApp(services) {
  await advanceTime(2_000);
  screen.unmount();
  return renderApp({ services, keepsStorage: true });
}
