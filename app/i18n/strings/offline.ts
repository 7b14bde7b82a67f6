import type { ArabicStrings } from '../stringTypes';

export const en = {
  bar: 'You are offline',
  reconnect: 'Reconnect',
  recentlyViewed: 'Recently viewed',
  savedCopy: 'Saved · {{age}}',
};

export const ar: ArabicStrings<typeof en> = {
  bar: 'لا يوجد اتصال بالإنترنت',
  reconnect: 'أعد الاتصال',
  recentlyViewed: 'شاهدتها مؤخرًا',
  savedCopy: 'نسخة محفوظة · {{age}}',
};
