import { unescape } from 'node:querystring';

import { type Coordinates, latitudeSchema, longitudeSchema } from './coordinates.ts';
import { convertToWesternDigits } from './text.ts';

const URL_NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const URL_PAIR = String.raw`(?<lat>${URL_NUMBER})[,~][+ ]*(?<lng>${URL_NUMBER})`;

/** A URL can hold both a pin and the centre of the view, so the pins come first. */
const URL_PATTERNS = [
  `.*!3d(?<lat>${URL_NUMBER})!4d(?<lng>${URL_NUMBER})`,
  `mlat=(?<lat>${URL_NUMBER})&mlon=(?<lng>${URL_NUMBER})`,
  `[?&](?:q|query|coordinate|destination|daddr)=${URL_PAIR}`,
  `/(?:place|search)/${URL_PAIR}`,
  `(?:^geo:|/@|[?&](?:ll|center|cp)=)${URL_PAIR}`,
  `#map=[0-9.]+/(?<lat>${URL_NUMBER})/(?<lng>${URL_NUMBER})`,
].map(source => new RegExp(source));

/** The fraction is mandatory, because `52,13` could be one number or two. */
const DECIMAL = String.raw`[-+]?\d+[.,]\d+`;
const DECIMAL_PAIR_PATTERN = new RegExp(`^(?<lat>${DECIMAL})°?[ ,;/]+(?<lng>${DECIMAL})°?$`);

const UNSIGNED = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = `${UNSIGNED}(?: ?°(?: ?${UNSIGNED} ?'(?: ?${UNSIGNED} ?")?)?)?`;
const HEMISPHERE_PAIR_PATTERNS = [
  `^(?<lat>${ANGLE}) ?(?<latHemisphere>[NS])[ ,;/]*(?<lng>${ANGLE}) ?(?<lngHemisphere>[EW])$`,
  `^(?<latHemisphere>[NS]) ?(?<lat>${ANGLE})[ ,;/]*(?<lngHemisphere>[EW]) ?(?<lng>${ANGLE})$`,
].map(source => new RegExp(source, 'i'));

const SYMBOL_REPLACEMENTS: [RegExp, string][] = [
  [/[()[\]\p{M}]/gu, ''],
  [/٫/g, '.'],
  [/[،؛]/g, ','],
  [/[−–]/g, '-'],
  [/º/g, '°'],
  [/[′’‘]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/شمالا?/g, 'N'],
  [/جنوبا?/g, 'S'],
  [/شرقا?/g, 'E'],
  [/غربا?/g, 'W'],
];

function normalizeSymbols(text: string): string {
  return SYMBOL_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replaceAll(pattern, replacement),
    convertToWesternDigits(text),
  ).trim();
}

function findMatchGroups(patterns: RegExp[], text: string): Record<string, string> | undefined {
  return patterns.map(pattern => pattern.exec(text)?.groups).find(groups => groups !== undefined);
}

/** `angle` holds degrees and optionally minutes and seconds. The result is NaN if either of those reaches 60. */
function convertToDegrees(angle: string, hemisphere = ''): number {
  const parts = angle.match(/[\d.,]+/g) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(part => Number(part.replace(',', '.')));
  const sign = angle.startsWith('-') || /[SW]/i.test(hemisphere) ? -1 : 1;
  return minutes < 60 && seconds < 60 ? sign * (degrees + minutes / 60 + seconds / 3600) : NaN;
}

/** Reads a latitude and a longitude, in that order, from a decimal pair, degrees-minutes-seconds or a map URL. */
export function parseCoordinates(pastedText: string): Coordinates | null {
  // A maps app shares the name of the location before its URL.
  const url = /\b(?:https?|geo):.*/is.exec(pastedText)?.[0];
  const groups = url
    ? findMatchGroups(URL_PATTERNS, unescape(url))
    : findMatchGroups([DECIMAL_PAIR_PATTERN, ...HEMISPHERE_PAIR_PATTERNS], normalizeSymbols(pastedText));
  if (!groups?.lat || !groups.lng) {
    return null;
  }

  const lat = latitudeSchema.safeParse(convertToDegrees(groups.lat, groups.latHemisphere));
  const lng = longitudeSchema.safeParse(convertToDegrees(groups.lng, groups.lngHemisphere));
  return lat.success && lng.success ? { lat: lat.data, lng: lng.data } : null;
}

/** Six decimals are about 10 cm, and `toFixed` avoids the exponent notation that `parseCoordinates` rejects. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
