import type { ArabicStrings } from '../stringTypes';

export const en = {
  free: 'Free',
  soldBy: 'Available at',
  edit: 'Edit item',
};

export const ar: ArabicStrings<typeof en> = {
  free: 'مجانًا',
  soldBy: 'متوفر لدى',
  edit: 'عدّل المنتج',
};
