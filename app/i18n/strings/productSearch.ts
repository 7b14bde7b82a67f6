import type { ArabicStrings } from '../stringTypes';

export const en = {
  segments: { stores: 'Stores', products: 'Products' },
  sortTitle: 'Sort products',
  sortLabel: 'Sort:',
  sorts: { distance: 'Nearest', price: 'Lowest price', unitPrice: 'Price per kg or litre' },
  cheapest: { item: 'Cheapest', kg: 'Cheapest per kg', l: 'Cheapest per litre' },
  ignoredWords: 'No product matches every word. Searched without “{{words}}”.',
  relatedTitle: 'Related products',
  noResultsTitle: 'No such product nearby',
  storesHint: 'Not every store lists its products. Ask one that matches your search.',
  showStores: 'Show matching stores',
  otherMatchCount_one: '{{count}} more match',
  otherMatchCount_other: '{{count}} more matches',
  sameProductTitle: 'The same product nearby',
  saving: 'Save {{amount}}',
};

export const ar: ArabicStrings<typeof en> = {
  segments: { stores: 'المتاجر', products: 'المنتجات' },
  sortTitle: 'ترتيب المنتجات',
  sortLabel: 'الترتيب:',
  sorts: { distance: 'الأقرب', price: 'الأقل سعرًا', unitPrice: 'سعر الكيلو أو اللتر' },
  cheapest: { item: 'الأرخص', kg: 'الأرخص للكيلو', l: 'الأرخص للّتر' },
  ignoredWords: 'لا منتج يطابق كل الكلمات. بحثنا من دون «{{words}}».',
  relatedTitle: 'منتجات ذات صلة',
  noResultsTitle: 'لم نجد هذا المنتج بالقرب منك',
  storesHint: 'لا تعرض كل المتاجر منتجاتها. اسأل متجرًا يطابق بحثك.',
  showStores: 'اعرض المتاجر المطابقة',
  otherMatchCount_zero: 'لا نتائج أخرى',
  otherMatchCount_one: 'ونتيجة أخرى',
  otherMatchCount_two: 'ونتيجتان أخريان',
  otherMatchCount_few: 'و{{count}} نتائج أخرى',
  otherMatchCount_many: 'و{{count}} نتيجة أخرى',
  otherMatchCount_other: 'و{{count}} نتيجة أخرى',
  sameProductTitle: 'المنتج نفسه بالقرب منك',
  saving: 'وفّر {{amount}}',
};
