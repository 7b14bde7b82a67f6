import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

afterEach(() => {
  AppState.currentState = 'active';
});

/** Also notifies every listener that the test's components have added. */
export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
}
