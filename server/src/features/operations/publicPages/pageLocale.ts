import type { Request } from 'express';

import { type Language, languageSchema } from '../../platform/users/schemas.ts';
import { ARABIC_LISTING_STRINGS, ENGLISH_LISTING_STRINGS } from './strings/listingStrings.ts';
import { ARABIC_SITE_STRINGS, ENGLISH_SITE_STRINGS } from './strings/siteStrings.ts';

const ENGLISH_STRINGS = {
  ...ENGLISH_LISTING_STRINGS,
  ...ENGLISH_SITE_STRINGS,
  appName: 'Qareeb',
  tagline: 'Arabic stores, offers and news near you',
  openInApp: 'Open in Qareeb',
  haveApp: 'Have the app?',
  otherLanguageName: 'العربية',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  accountDeletion: 'Account deletion',
  goToStartPage: 'Discover Qareeb',
  lastUpdated: 'Last updated',
  notFoundTitle: 'This page is not available',
  notFoundMessage: 'The link may be wrong, or the page was removed. Find more places in the app.',
};

const ARABIC_STRINGS: typeof ENGLISH_STRINGS = {
  ...ARABIC_LISTING_STRINGS,
  ...ARABIC_SITE_STRINGS,
  appName: 'قريب',
  tagline: 'متاجر وعروض وأخبار عربية قريبة منك',
  openInApp: 'افتح في تطبيق قريب',
  haveApp: 'لديك التطبيق؟',
  otherLanguageName: 'English',
  terms: 'شروط الاستخدام',
  privacy: 'سياسة الخصوصية',
  accountDeletion: 'حذف الحساب',
  goToStartPage: 'اكتشف قريب',
  lastUpdated: 'آخر تحديث',
  notFoundTitle: 'هذه الصفحة غير متاحة',
  notFoundMessage: 'ربما كان الرابط خاطئًا أو حُذفت الصفحة. اكتشف أماكن أخرى في التطبيق.',
};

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
