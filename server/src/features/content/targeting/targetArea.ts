import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../../../input/coordinates.ts';
import { createQueryNumberSchema } from '../../../input/queryParameters.ts';
import { EARTH_RADIUS_KM } from '../../discovery/storeSearch/distance.ts';

export const viewerPositionSchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema)
    .optional()
    .meta({ description: 'Without `lat` and `lng`, entries that are limited to an area are left out.' }),
  lng: createQueryNumberSchema(longitudeSchema).optional(),
});

type Degrees = number | Expression<unknown>;

/** Holds for a row that has no area, or whose area contains the position. An unknown position is in no area. */
export function buildTargetAreaCondition(
  tableName: 'banners' | 'newsPosts',
  { lat, lng }: { lat?: Degrees; lng?: Degrees },
): Expression<SqlBool> {
  const table = sql.table(tableName);
  const center = sql`compute_position(${table}.area_lat, ${table}.area_lng)`;
  const position = sql`compute_position(${lat ?? null}, ${lng ?? null})`;
  const maxChord = sql`2 * sin(${table}.area_radius_km / ${sql.lit(2 * EARTH_RADIUS_KM)})`;
  return sql`(${table}.area_radius_km IS NULL OR (${center} <-> ${position}) <= ${maxChord})`;
}
