import type { ArabicStrings } from '../stringTypes';

export const en = {
  title: 'Favourites',
  add: 'Add to favourites',
  remove: 'Remove from favourites',
  signInReason: 'Save the stores you love and find them again in one tap.',
  emptyTitle: 'No favourites yet',
  emptyMessage: 'Tap the heart on any store to keep it here.',
};

export const ar: ArabicStrings<typeof en> = {
  title: 'المفضلة',
  add: 'أضف إلى المفضلة',
  remove: 'أزل من المفضلة',
  signInReason: 'احفظ المتاجر التي تحبها وعُد إليها بلمسة واحدة.',
  emptyTitle: 'لا توجد متاجر مفضلة بعد',
  emptyMessage: 'اضغط على القلب في أي متجر لتجده هنا.',
};
