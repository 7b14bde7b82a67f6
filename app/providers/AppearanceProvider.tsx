import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { getLayoutDirection, LanguageContext } from '../i18n/language';
import { useServices } from '../services/services';
import { useIsInBackground } from '../services/useIsInBackground';
import { useAppSelector } from '../state/hooks';
import { ColorSchemeContext } from '../ui/theme';

/** Applies the preferred language, its layout direction and the colour scheme. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance, DirectionContainer } = useServices();
  const { language, theme } = useAppSelector(state => state.preferences);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const isInBackground = useIsInBackground();

  // iOS applies the scheme to the windows of connected scenes, and a launch in the background has none.
  useEffect(() => {
    if (!isInBackground) {
      appearance.setColorScheme(theme);
    }
  }, [appearance, isInBackground, theme]);

  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={colorScheme}>
        <DirectionContainer direction={getLayoutDirection(language)}>{children}</DirectionContainer>
      </ColorSchemeContext>
    </LanguageContext>
  );
}
