import { createRequire } from 'node:module';

import { find, setCache } from 'geo-tz/all';

// geo-tz does not export its package.json, so that is resolved relative to its entry point.
const entryPointPath = createRequire(import.meta.url).resolve('geo-tz/all');
export const BORDER_DATA_VERSION: string = createRequire(entryPointPath)('../package.json').version;

// The default cache retains every border polygon that it has decoded, without a limit.
setCache({ store: { get: () => undefined, set: () => {} } });

/** At sea it is a nautical zone, such as Etc/GMT-2. */
export function lookUpTimeZone(lat: number, lng: number): string {
  const [timeZone] = find(lat, lng);
  if (!timeZone) {
    throw new Error(`geo-tz has no time zone at lat ${lat} and lng ${lng}`);
  }
  return timeZone;
}
