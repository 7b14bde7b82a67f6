export const RADIUS_OPTIONS_KM = [1, 5, 10, 25];
export const DEFAULT_RADIUS_KM = 5;

/** Returns `undefined` when `radiusKm` is the widest option. */
export function findWiderRadius(radiusKm: number): number | undefined {
  return RADIUS_OPTIONS_KM.find(optionKm => optionKm > radiusKm);
}
