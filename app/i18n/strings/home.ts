import type { ArabicStrings } from '../stringTypes';

export const en = {
  promotedStores: 'Promoted stores',
  nearbyStores: 'Stores near you',
  moreStores: 'More stores nearby',
};

export const ar: ArabicStrings<typeof en> = {
  promotedStores: 'متاجر مُروَّجة',
  nearbyStores: 'متاجر قريبة منك',
  moreStores: 'متاجر أخرى قريبة',
};
