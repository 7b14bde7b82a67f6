import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime } from './launch';

/** Delivers `url` to the running app. */
export async function receiveLink(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, handleUrl]) => handleUrl({ url })));
  await advanceTime();
}
