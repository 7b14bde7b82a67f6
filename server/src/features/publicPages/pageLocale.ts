import type { Request } from 'express';

import type { Language } from '../users/schemas.ts';

const ENGLISH_STRINGS = {
  appName: 'Qareeb',
  tagline: 'Arabic stores, offers and news near you',
  openInApp: 'Open in Qareeb',
  directions: 'Directions',
  call: 'Call',
  notFoundTitle: 'This page is no longer available',
  notFoundMessage: 'It may have been removed. Find more places in the app.',
};

const ARABIC_STRINGS: typeof ENGLISH_STRINGS = {
  appName: 'قريب',
  tagline: 'متاجر وعروض وأخبار عربية قريبة منك',
  openInApp: 'افتح في تطبيق قريب',
  directions: 'الاتجاهات',
  call: 'اتصل',
  notFoundTitle: 'هذه الصفحة لم تعد متاحة',
  notFoundMessage: 'ربما حُذفت. اكتشف أماكن أخرى في التطبيق.',
};

interface PageLocale {
  language: Language;
  direction: 'rtl' | 'ltr';
  strings: typeof ENGLISH_STRINGS;
}

/** Pages are in Arabic unless the browser prefers English to Arabic. */
export function getPageLocale(request: Request): PageLocale {
  return request.acceptsLanguages('ar', 'en') === 'en'
    ? { language: 'en', direction: 'ltr', strings: ENGLISH_STRINGS }
    : { language: 'ar', direction: 'rtl', strings: ARABIC_STRINGS };
}
