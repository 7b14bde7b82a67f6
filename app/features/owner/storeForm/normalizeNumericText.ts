import { convertToWesternDigits } from '../../../i18n/digits';

const DIRECTION_MARK_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Converts to Western digits, and removes the direction marks that pasted text carries. */
export function normalizeNumericText(text: string): string {
  return convertToWesternDigits(text).replace(DIRECTION_MARK_PATTERN, '');
}
