import type { ArabicStrings } from '../stringTypes';

export const en = {
  free: 'Free',
  onRequest: 'Price on request',
  fromPrice: 'From {{price}}',
  pricePer: {
    kg: '{{price}} / kg',
    l: '{{price}} / litre',
    hour: '{{price}} / hour',
    person: '{{price}} / person',
  },
  viewStore: 'View store',
  edit: 'Edit item',
};

export const ar: ArabicStrings<typeof en> = {
  free: 'مجانًا',
  onRequest: 'السعر عند الطلب',
  fromPrice: 'من {{price}}',
  pricePer: {
    kg: '{{price}} للكيلو',
    l: '{{price}} للّتر',
    hour: '{{price}} للساعة',
    person: '{{price}} للشخص',
  },
  viewStore: 'عرض المتجر',
  edit: 'عدّل المنتج',
};
