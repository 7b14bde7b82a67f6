import { z } from 'zod';

/** PostgreSQL raises an underflow error for arithmetic on a subnormal number such as 1e-321. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < Number.EPSILON ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);

export interface Coordinates {
  lat: number;
  lng: number;
}
