import type { Request } from 'express';

import { type Language, languageSchema } from '../../platform/users/schemas.ts';
import { ARABIC_LISTING_STRINGS, ENGLISH_LISTING_STRINGS } from './strings/listingStrings.ts';
import { ARABIC_SITE_STRINGS, ENGLISH_SITE_STRINGS } from './strings/siteStrings.ts';

const ENGLISH_STRINGS = { ...ENGLISH_LISTING_STRINGS, ...ENGLISH_SITE_STRINGS };

const ARABIC_STRINGS: typeof ENGLISH_STRINGS = { ...ARABIC_LISTING_STRINGS, ...ARABIC_SITE_STRINGS };

export type PageStrings = typeof ENGLISH_STRINGS;

export interface PageLocale {
  language: Language;
  otherLanguage: Language;
  direction: 'rtl' | 'ltr';
  strings: PageStrings;
}

/** The `lang` query parameter decides. Without it, pages are in Arabic unless the browser prefers English. */
export function getPageLocale(request: Request): PageLocale {
  const language = languageSchema.safeParse(request.query.lang).data ?? request.acceptsLanguages('ar', 'en');
  return language === 'en'
    ? { language: 'en', otherLanguage: 'ar', direction: 'ltr', strings: ENGLISH_STRINGS }
    : { language: 'ar', otherLanguage: 'en', direction: 'rtl', strings: ARABIC_STRINGS };
}
