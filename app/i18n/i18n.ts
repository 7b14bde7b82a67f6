// Hermes has no Intl.PluralRules, which i18next needs to select among Arabic's six plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE, type Language } from './language';
import * as sections from './strings';

type Strings = { [Name in keyof typeof sections]: (typeof sections)[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

function collectStrings(language: Language): object {
  return Object.fromEntries(Object.entries(sections).map(([name, section]) => [name, section[language]]));
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: false,
  resources: { ar: { translation: collectStrings('ar') }, en: { translation: collectStrings('en') } },
  interpolation: { escapeValue: false },
});
