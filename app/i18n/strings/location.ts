import type { ArabicStrings } from '../stringTypes';

export const en = {
  distance: 'Distance',
  withinRadius: 'Within {{radiusKm}} km',
};

export const ar: ArabicStrings<typeof en> = {
  distance: 'المسافة',
  withinRadius: 'ضمن {{radiusKm}} كم',
};
