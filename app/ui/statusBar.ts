// The status bar is styled through the stack's screen options, because React Native's StatusBar has no effect on iOS 27.
// This requires UIViewControllerBasedStatusBarAppearance in Info.plist.
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useIsOnline } from '../services/api/connectivity';
import { useTheme } from './theme';

/** The colour of the status bar's icons. */
type StatusBarStyle = 'light' | 'dark';

/** Without `screenStyle`, the style follows the theme. While offline, the dark offline bar lies under the status bar. */
export function useStatusBarStyle(screenStyle?: StatusBarStyle): StatusBarStyle {
  const isOnline = useIsOnline();
  const themeStyle = useTheme().colorScheme === 'dark' ? 'light' : 'dark';

  return isOnline ? (screenStyle ?? themeStyle) : 'light';
}

/** For a screen of the stack that draws its own background under the status bar. */
export function useStatusBarOverride(screenStyle: StatusBarStyle | undefined): void {
  const navigation = useNavigation();
  const statusBarStyle = useStatusBarStyle(screenStyle);

  useLayoutEffect(() => {
    navigation.setOptions({ statusBarStyle });
  }, [navigation, statusBarStyle]);
}
