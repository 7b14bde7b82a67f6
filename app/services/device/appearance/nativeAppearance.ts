import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from './appearance';

export const nativeAppearance: Appearance = {
  setColorScheme: colorScheme =>
    NativeAppearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
