import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getLayoutDirection, LanguageContext } from '../i18n/language';
import { useServices } from '../services/services';
import { useAppSelector } from '../state/hooks';
import { ColorSchemeContext } from '../ui/theme';

/** Applies the preferred language, its layout direction and the colour scheme. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { DirectionContainer } = useServices();
  const { language, theme } = useAppSelector(state => state.preferences);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={colorScheme}>
        <DirectionContainer direction={getLayoutDirection(language)}>{children}</DirectionContainer>
      </ColorSchemeContext>
    </LanguageContext>
  );
}
