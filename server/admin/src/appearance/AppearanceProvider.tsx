import createCache from '@emotion/cache';
import { CacheProvider } from '@emotion/react';
import { CssBaseline, ThemeProvider, useMediaQuery } from '@mui/material';
import rtlPlugin from '@mui/stylis-plugin-rtl';
import { type PropsWithChildren, type ReactElement, useLayoutEffect, useMemo, useState } from 'react';
import { I18nContextProvider } from 'react-admin';
import { prefixer } from 'stylis';

import { i18nProviders, type Language, LanguageContext, readLanguage, writeLanguage } from '../i18n/languages.ts';
import { createConsoleTheme } from './theme.ts';

const STYLE_CACHES = {
  ltr: createCache({ key: 'ltr' }),
  rtl: createCache({ key: 'rtl', stylisPlugins: [prefixer, rtlPlugin] }),
};

/** The language is not in react-admin's store, which is cleared on sign-out and remounts open forms on a change. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const [language, setLanguage] = useState(readLanguage);
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  const mode = useMediaQuery('(prefers-color-scheme: dark)', { noSsr: true }) ? 'dark' : 'light';
  const theme = useMemo(() => createConsoleTheme(mode, direction), [mode, direction]);

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.dir = direction;
    document.title = i18nProviders[language].translate('consoleName');
  }, [language, direction]);

  function changeLanguage(nextLanguage: Language): void {
    writeLanguage(nextLanguage);
    setLanguage(nextLanguage);
  }

  return (
    <LanguageContext value={{ language, changeLanguage }}>
      <CacheProvider value={STYLE_CACHES[direction]}>
        <ThemeProvider theme={theme}>
          <CssBaseline enableColorScheme />
          <I18nContextProvider value={i18nProviders[language]}>{children}</I18nContextProvider>
        </ThemeProvider>
      </CacheProvider>
    </LanguageContext>
  );
}
