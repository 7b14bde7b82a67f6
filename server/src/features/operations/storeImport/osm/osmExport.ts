import type { Database } from '../../../../database/connection.ts';
import { streamRows } from '../../../../database/rowStreams.ts';
import { FileDownload } from '../../../../http/fileDownload.ts';
import { type OpeningHours, WEEKDAYS } from '../../../marketplace/stores/openingHours.ts';
import { type Cell, streamCsv } from '../../../platform/imports/files/tableWriting.ts';

const LICENSE_NOTICE = '© OpenStreetMap contributors, ODbL 1.0, https://www.openstreetmap.org/copyright';
const OSM_WEEKDAYS = { mon: 'Mo', tue: 'Tu', wed: 'We', thu: 'Th', fri: 'Fr', sat: 'Sa', sun: 'Su' };
const PLAIN_COLUMNS = [
  'name',
  'category',
  'specialty',
  'address',
  'lat',
  'lng',
  'phone',
  'whatsapp',
  'website',
  'instagram',
  'facebook',
  'halal',
] as const;

/** Rules are joined by commas, because after a semicolon a day's rule would cut off the previous night. */
function formatOsmHours(hours: OpeningHours): string {
  return WEEKDAYS.filter(weekday => hours[weekday])
    .map(weekday => `${OSM_WEEKDAYS[weekday]} ${hours[weekday]}`)
    .join(', ');
}

async function* streamListings(database: Database): AsyncGenerator<Cell[]> {
  const query = database
    .selectFrom('stores')
    .select([...PLAIN_COLUMNS, 'sourceId', 'serviceRadiusKm', 'attributes', 'hours'])
    .where('source', '=', 'openstreetmap')
    .where('status', '=', 'published');
  for await (const store of streamRows(query, 'stores')) {
    const plainCells = PLAIN_COLUMNS.map(column => store[column]);
    // The id leads to the exact position, which a service-area store does not publish.
    const osmId = store.serviceRadiusKm === null ? store.sourceId : null;
    yield [osmId, ...plainCells, store.attributes.join(', '), formatOsmHours(store.hours), LICENSE_NOTICE];
  }
}

/** The published listings that came from OpenStreetMap, with every later correction. */
export function exportOsmListings(database: Database): FileDownload {
  const titles = ['osm_id', ...PLAIN_COLUMNS, 'attributes', 'opening_hours', 'license'];
  return new FileDownload('openstreetmap-listings.csv', streamCsv(titles, streamListings(database)));
}
