import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';

import { preferencesSlice } from '../app/features/common/session/preferencesSlice';
import { createFakeServices } from './fakes/fakeServices';
import './mockApi';

const RETURNING_USER_PREFERENCES = {
  ...preferencesSlice.getInitialState(),
  language: 'en',
  tutorialSeen: true,
  locationAsked: true,
};

/** Advances the fake timers, and settles the promises and renders that follow from them. */
export function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the element that `createRoot` returns for the fake services, on the device of a returning visitor who reads
 * English. `user` signs a member in, and `preferences` and `services` override entries.
 * With `keepsStorage`, the device's storage is left as it is: empty on a fresh install, or as the last launch left it.
 */
export async function launchRoot(createRoot, { user, preferences, services: serviceOverrides, keepsStorage } = {}) {
  const services = createFakeServices(serviceOverrides);
  if (!keepsStorage) {
    await AsyncStorage.setItem('state.preferences', JSON.stringify({ ...RETURNING_USER_PREFERENCES, ...preferences }));
  }
  if (user) {
    await AsyncStorage.setItem('state.currentUser', JSON.stringify(user));
    await services.tokenStorage.writeToken('test-token');
  }

  render(createRoot(services));
  // The first step loads the stored state, and the second runs the first screen's effects.
  await advanceTime();
  await advanceTime();
  return { services };
}
