import type { Request } from 'express';

import { type Language, languageSchema } from '../../platform/users/schemas.ts';

const ENGLISH_STRINGS = {
  appName: 'Qareeb',
  tagline: 'Arabic stores, offers and news near you',
  openInApp: 'Open in Qareeb',
  haveApp: 'Have the app?',
  otherLanguageName: 'العربية',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  accountDeletion: 'Account deletion',
  goToStartPage: 'Discover Qareeb',
  directions: 'Directions',
  call: 'Call',
  watchOnYouTube: 'Watch on YouTube',
  sponsoredBy: 'Sponsored by',
  offerEnded: 'This offer has ended.',
  priceOnRequest: 'Price on request',
  priceFrom: 'From',
  priceUnits: { kg: '/ kg', hour: '/ hour', person: '/ person' },
  itemUnavailable: 'Currently unavailable',
  lastUpdated: 'Last updated',
  notFoundTitle: 'This page is no longer available',
  notFoundMessage: 'It may have been removed. Find more places in the app.',
};

const ARABIC_STRINGS: typeof ENGLISH_STRINGS = {
  appName: 'قريب',
  tagline: 'متاجر وعروض وأخبار عربية قريبة منك',
  openInApp: 'افتح في تطبيق قريب',
  haveApp: 'لديك التطبيق؟',
  otherLanguageName: 'English',
  terms: 'شروط الاستخدام',
  privacy: 'سياسة الخصوصية',
  accountDeletion: 'حذف الحساب',
  goToStartPage: 'اكتشف قريب',
  directions: 'الاتجاهات',
  call: 'اتصل',
  watchOnYouTube: 'شاهد على يوتيوب',
  sponsoredBy: 'برعاية',
  offerEnded: 'انتهى هذا العرض.',
  priceOnRequest: 'السعر عند الطلب',
  priceFrom: 'من',
  priceUnits: { kg: 'للكيلو', hour: 'للساعة', person: 'للشخص' },
  itemUnavailable: 'غير متوفر حاليًا',
  lastUpdated: 'آخر تحديث',
  notFoundTitle: 'هذه الصفحة لم تعد متاحة',
  notFoundMessage: 'ربما حُذفت. اكتشف أماكن أخرى في التطبيق.',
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
