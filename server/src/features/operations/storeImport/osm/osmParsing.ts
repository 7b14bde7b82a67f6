import { z } from 'zod';

import { ApiError } from '../../../../http/apiError.ts';
import type { Coordinates } from '../../../../input/coordinates.ts';
import { cleanText } from '../../../../input/text.ts';
import { type FileContent, serializeRows } from '../../../platform/imports/files/fileContent.ts';
import type { ReadRequest } from '../../../platform/imports/files/readerProcess.ts';
import { decodeText } from '../../../platform/imports/files/textDecoding.ts';

export type Tags = Partial<Record<string, string>>;

export interface OsmRow {
  /** The element's index in the file, from 1. */
  rowNumber: number;
  /** Such as node/123. */
  osmId?: string;
  position?: Coordinates;
  tags: Tags;
}

const OSM_ID_PATTERN = /^(?:node|way|relation)\/\d{1,20}$/;

const propertiesSchema = z.record(z.string(), z.unknown());
/** An invalid value leaves one element without a position, and does not refuse the file. */
const degreesSchema = z
  .union([z.number(), z.string().trim().min(1).transform(Number).pipe(z.number())])
  .optional()
  .catch(undefined);
const pointSchema = z.object({ lat: degreesSchema, lon: degreesSchema });

const elementSchema = pointSchema.extend({
  type: z.string(),
  id: z.coerce.string(),
  tags: propertiesSchema.nullish(),
  center: pointSchema.nullish(),
  bounds: z.object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() }).nullish(),
  nodes: z.array(z.coerce.string()).nullish(),
});

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: propertiesSchema.nullish(),
  geometry: z.object({ coordinates: z.unknown().optional() }).nullish(),
});

const exportSchema = z.union([
  z.object({ elements: z.array(elementSchema) }),
  z.object({ features: z.array(featureSchema) }),
]);

type Point = z.infer<typeof pointSchema>;

function getMidpoint(values: number[]): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  return Number((((sortedValues[0] ?? NaN) + (sortedValues.at(-1) ?? NaN)) / 2).toFixed(7));
}

/** The centre of the bounding box, with the 7 decimals that Overpass gives it in `out center`. */
function getCenter(points: (Point | null | undefined)[]): Coordinates | undefined {
  const lat = getMidpoint(points.flatMap(point => point?.lat ?? []));
  const lng = getMidpoint(points.flatMap(point => point?.lon ?? []));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

function cleanTags(properties: Record<string, unknown>): Tags {
  return Object.fromEntries(
    Object.entries(properties)
      .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
      .map(([key, value]) => [key, cleanText(String(value)).normalize()])
      .filter(([, value]) => value !== ''),
  );
}

function listOverpassRows(elements: z.infer<typeof elementSchema>[]): OsmRow[] {
  const nodesById = new Map(elements.filter(({ type }) => type === 'node').map(node => [node.id, node]));
  return elements.map((element, index) => {
    const { type, id, center, bounds, nodes, tags } = element;
    const outline = bounds
      ? [
          { lat: bounds.minlat, lon: bounds.minlon },
          { lat: bounds.maxlat, lon: bounds.maxlon },
        ]
      : nodes?.map(nodeId => nodesById.get(nodeId));
    const osmId = OSM_ID_PATTERN.exec(`${type}/${id}`)?.[0];
    return {
      rowNumber: index + 1,
      osmId,
      position: getCenter([center ?? element]) ?? getCenter(outline ?? []),
      tags: cleanTags(tags ?? {}),
    };
  });
}

function listGeoJsonPoints(coordinates: unknown): Point[] {
  if (!Array.isArray(coordinates)) {
    return [];
  }
  const [lon, lat] = coordinates;
  return Array.isArray(lon) ? coordinates.flatMap(listGeoJsonPoints) : [pointSchema.parse({ lat, lon })];
}

function toGeoJsonRow(feature: z.infer<typeof featureSchema>, index: number): OsmRow {
  const properties = cleanTags(feature.properties ?? {});
  // Overpass Turbo, osmtogeojson, osmium and QuickOSM each write the id in their own way.
  const osmId = [
    feature.id,
    properties['@id'],
    properties.id,
    `${properties['@type']}/${properties['@id']}`,
    `${properties.osm_type}/${properties.osm_id}`,
  ].find((id): id is string => typeof id === 'string' && OSM_ID_PATTERN.test(id));
  const nestedTags = propertiesSchema.safeParse(feature.properties?.tags).data;
  const position = getCenter(listGeoJsonPoints(feature.geometry?.coordinates));
  return { rowNumber: index + 1, osmId, position, tags: nestedTags ? cleanTags(nestedTags) : properties };
}

/** Reads Overpass JSON or GeoJSON into batches of OsmRow. An element without tags is only geometry, and is no row. */
export function parseOsmExport(request: ReadRequest): FileContent {
  const { text, encoding } = decodeText(request.file, request.encoding);
  const { data } = exportSchema.safeParse(JSON.parse(text));
  if (!data) {
    throw new ApiError('file_unreadable', 'file has neither Overpass elements nor GeoJSON features');
  }
  const rows = 'elements' in data ? listOverpassRows(data.elements) : data.features.map(toGeoJsonRow);
  const taggedRows = rows.filter(row => Object.keys(row.tags).length > 0);
  return { format: 'openstreetmap', encoding, sheetName: null, columns: [], ...serializeRows(taggedRows) };
}
