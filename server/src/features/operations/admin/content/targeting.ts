import type { Banners } from '../../../../database/tables.js';
import { createFieldError } from '../../../../http/apiError.ts';
import { formatCoordinates } from '../../../../input/pastedCoordinates.ts';
import type { TargetArea, TargetingInput } from './schemas.ts';

/** The columns that banners and news posts share. */
type TargetingColumns = Pick<Banners, 'advertiser' | 'areaLat' | 'areaLng' | 'areaRadiusKm'>;

export function toTargetingColumns({ advertiser, areaCenter, areaRadiusKm = null }: TargetingInput): TargetingColumns {
  if (areaCenter && !areaRadiusKm) {
    throw createFieldError('areaRadiusKm', 'required', 'areaCenter requires areaRadiusKm');
  }
  if (areaRadiusKm && !areaCenter) {
    throw createFieldError('areaCenter', 'required', 'areaRadiusKm requires areaCenter');
  }
  return {
    advertiser: advertiser || null,
    areaLat: areaCenter?.lat ?? null,
    areaLng: areaCenter?.lng ?? null,
    areaRadiusKm,
  };
}

export function toTargetArea({ areaLat: lat, areaLng: lng, areaRadiusKm }: TargetingColumns): TargetArea {
  return { areaCenter: lat === null || lng === null ? null : formatCoordinates({ lat, lng }), areaRadiusKm };
}
