import { createContext, useContext } from 'react';

import type { Schemas } from '../services/api/apiTypes';

export type Language = Schemas['Language'];

export const DEFAULT_LANGUAGE: Language = 'ar';

/** Each language is named in itself, so that someone who cannot read the current one finds it. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export const LanguageContext = createContext<Language>(DEFAULT_LANGUAGE);

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function getLayoutDirection(language: Language): 'rtl' | 'ltr' {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function useLayoutDirection(): 'rtl' | 'ltr' {
  return getLayoutDirection(useLanguage());
}

export function useIsRtl(): boolean {
  return useLayoutDirection() === 'rtl';
}
