import type { ArabicStrings } from '../stringTypes';

export const en = {
  promotedStores: 'Promoted stores',
  nearbyStores: 'Stores near you',
};

export const ar: ArabicStrings<typeof en> = {
  promotedStores: 'متاجر مُروَّجة',
  nearbyStores: 'متاجر قريبة منك',
};
