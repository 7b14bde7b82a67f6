import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

// Each of these is the mock that the library itself publishes.
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(async () => {
  // A Friday.
  jest.setSystemTime(new Date('2027-02-12T12:00:00Z'));
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(() => {
  if (consoleSpies.some(spy => spy.mock.calls.length > 0)) {
    throw new Error('The test wrote to console.error or console.warn');
  }
});
