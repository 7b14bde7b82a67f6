import BootSplash from 'react-native-bootsplash';

import type { Splash } from './splash';

export const nativeSplash: Splash = {
  hideSplash: () => BootSplash.hide({ fade: true }),
};
