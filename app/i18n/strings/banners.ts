import type { ArabicStrings } from '../stringTypes';

export const en = {
  ad: 'Ad',
  learnMore: 'Learn more',
  options: 'Ad options',
  hide: 'Hide this ad',
};

export const ar: ArabicStrings<typeof en> = {
  ad: 'إعلان',
  learnMore: 'اعرف المزيد',
  options: 'خيارات الإعلان',
  hide: 'أخفِ الإعلان',
};
