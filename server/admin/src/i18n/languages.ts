import polyglotI18nProvider from 'ra-i18n-polyglot';
import { createContext } from 'react';
import type { I18nProvider, TranslationMessages } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { arabicFrameworkMessages } from './arabicFrameworkMessages.ts';
import { arabicMessages } from './arabicMessages.ts';
import { englishFrameworkMessages } from './englishFrameworkMessages.ts';
import { englishMessages } from './englishMessages.ts';

export type Language = Schemas['Language'];

const STORAGE_KEY = 'admin.language';

function createProvider(language: Language, messages: object): I18nProvider {
  return polyglotI18nProvider(() => messages as TranslationMessages, language);
}

export const i18nProviders = {
  ar: createProvider('ar', { ...arabicFrameworkMessages, ...arabicMessages }),
  en: createProvider('en', { ...englishFrameworkMessages, ...englishMessages }),
};

export function readLanguage(): Language {
  return localStorage.getItem(STORAGE_KEY) === 'en' ? 'en' : 'ar';
}

export function writeLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
}

interface LanguageState {
  language: Language;
  changeLanguage: (language: Language) => void;
}

export const LanguageContext = createContext<LanguageState>({ language: 'ar', changeLanguage: writeLanguage });
