import type { Coordinates } from '../../../../services/device/geolocation/geolocation';
import { normalizeNumericText } from '../normalizeNumericText';

/** Decimal degrees, with a sign before them or a hemisphere after them. */
const DEGREES_PATTERN = /([-−]?)(\d+)[.,٫](\d+)(?:°?\s*([NSEW])\b)?/gi;
const SEPARATOR_PATTERN = /^[\s(),،;°]*$/;

/** Reads a latitude and a longitude in decimal degrees, as maps apps copy them. Returns `null` for any other text. */
export function parseCoordinates(typedText: string): Coordinates | null {
  const text = normalizeNumericText(typedText);
  const [lat, lng, ...otherNumbers] = [...text.matchAll(DEGREES_PATTERN)].map(
    ([, sign, integerPart, fractionPart, hemisphere = '']) =>
      Number(`${integerPart}.${fractionPart}`) * (sign || /[SW]/i.test(hemisphere) ? -1 : 1),
  );
  const hasOtherText = otherNumbers.length > 0 || !SEPARATOR_PATTERN.test(text.replace(DEGREES_PATTERN, ''));
  if (lat === undefined || lng === undefined || hasOtherText) {
    return null;
  }
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
