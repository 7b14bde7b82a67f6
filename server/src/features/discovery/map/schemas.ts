import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../../../input/coordinates.ts';
import { createQueryNumberSchema } from '../../../input/queryParameters.ts';
import type { BlockedStoreFilter } from '../../marketplace/blocks/schemas.ts';
import { storeFiltersSchema, storeSummarySchema } from '../storeSearch/schemas.ts';

export const boundsSchema = z
  .object({ south: latitudeSchema, west: longitudeSchema, north: latitudeSchema, east: longitudeSchema })
  .refine(({ south, north }) => south <= north, { path: ['south'], error: 'Expected south to be at most north' })
  .meta({ id: 'Bounds' });

export const mapSearchSchema = storeFiltersSchema.extend({
  south: createQueryNumberSchema(latitudeSchema)
    .optional()
    .meta({ description: 'The visible viewport is `south`, `west`, `north` and `east`: all four or none.' }),
  west: createQueryNumberSchema(longitudeSchema)
    .optional()
    .meta({ description: 'Exceeds `east` when the viewport crosses the antimeridian.' }),
  north: createQueryNumberSchema(latitudeSchema).optional(),
  east: createQueryNumberSchema(longitudeSchema).optional(),
});

const storeMarkerSchema = storeSummarySchema
  .pick({ id: true, name: true, lat: true, lng: true, isPromoted: true, serviceRadiusKm: true })
  .extend({ kind: z.literal('store') })
  .meta({ id: 'StoreMarker' });

const clusterMarkerSchema = z
  .object({
    kind: z.literal('cluster'),
    id: z.uuid().meta({ description: 'The id of one of its stores, so it is unique among the markers.' }),
    lat: z.number(),
    lng: z.number(),
    count: z.int(),
    isCountExact: z.boolean().meta({ description: 'When false, the cluster has at least `count` stores.' }),
    hasPromotedStore: z.boolean().meta({ description: 'It holds a promoted store whose pin would hide another pin.' }),
    bounds: boundsSchema,
    listRadius: z.number().nullable().meta({
      description:
        'Set when the stores are too close together for any zoom to separate. `GET /stores` lists them, given this radius, `lat` and `lng`.',
    }),
  })
  .meta({ id: 'ClusterMarker' });

const mapMarkerSchema = z
  .discriminatedUnion('kind', [storeMarkerSchema, clusterMarkerSchema])
  .meta({ id: 'MapMarker' });

export const mapMarkersSchema = z.object({
  data: z.array(mapMarkerSchema),
  hasOpenStreetMapData: z
    .boolean()
    .meta({ description: 'A store within `radius` is from OpenStreetMap, so the map must show its credit.' }),
});

export type MapSearch = z.infer<typeof mapSearchSchema> & BlockedStoreFilter;
export type MapMarker = z.infer<typeof mapMarkerSchema>;
