import type { ArabicStrings } from '../stringTypes';

export const en = {
  free: 'Free',
  viewStore: 'View store',
  edit: 'Edit item',
};

export const ar: ArabicStrings<typeof en> = {
  free: 'مجانًا',
  viewStore: 'عرض المتجر',
  edit: 'عدّل المنتج',
};
