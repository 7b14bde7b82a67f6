import { isDeepStrictEqual } from 'node:util';

import { convertToWesternDigits } from '../../../../input/text.ts';
import { ITEM_TEXT_LIMITS, type ItemInput } from '../../../marketplace/items/schemas.ts';
import { normalizeText } from '../../../platform/textSearch/analyzer/normalization.ts';
import { parseCertainSize } from '../../../platform/textSearch/analyzer/sizes.ts';
import type { RowValues } from '../schemas.ts';
import { findPriceUnit } from './rowPrice.ts';

const UNAVAILABLE_PATTERN =
  /\b(no|n|not|false|out|outofstock|unavailable|inactive|discontinued|nein|nicht|falsch|inaktiv|ausverkauft|vergriffen|non|faux|rupture|epuisee?|indisponible)\b|(^| )(لا|غير|مش|نف[دذ]ت?|منتهي|خلص)( |$)/;
/** A spreadsheet rewrites a long code as 4.00638E+12, which has lost its last digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const GROUPED_DIGITS_PATTERN = /^\d{1,3}([.,'’]\d{3}){3,}$/;

/** The fields of an item besides its price. An absent one keeps the item's value. */
export type RowDetails = Pick<
  ItemInput,
  'title' | 'description' | 'section' | 'barcode' | 'sku' | 'isAvailable' | 'priceUnit'
>;

export function shortenText(text: string, maxLength: number): string {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) {
    return text;
  }
  const lastSpaceIndex = codePoints.lastIndexOf(' ', maxLength - 1);
  return `${codePoints.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : maxLength - 1).join('')}…`;
}

/** Appends the size of a sheet that has it in other columns: `400 g` in one, or `400` and `g` in two. */
export function buildFullTitle({ title = '', size = '', unit = '' }: RowValues): string {
  const sizeWithUnit = `${size} ${unit}`.trim();
  const measuredSize = /\p{N}/u.test(sizeWithUnit) && parseCertainSize(sizeWithUnit) ? sizeWithUnit : '';
  const suffix = /\p{L}/u.test(size) ? size : measuredSize;
  const needsSuffix =
    title !== '' &&
    suffix !== '' &&
    !parseCertainSize(title) &&
    !` ${normalizeText(title)} `.includes(` ${normalizeText(suffix)} `);
  return (needsSuffix ? `${title} ${suffix}` : title).replaceAll(/\s+/g, ' ');
}

/** A title stays too long, and so becomes a problem, if its beginning alone would give a wrong unit price. */
function shortenTitle(fullTitle: string): string {
  const title = shortenText(fullTitle, ITEM_TEXT_LIMITS.title);
  const size = title === fullTitle ? null : parseCertainSize(title);
  return size && !isDeepStrictEqual(size, parseCertainSize(fullTitle)) ? fullTitle : title;
}

/** Of `Food > Dairy, Offers` it returns `Dairy`. */
function getLastPathSegment(section: string): string {
  const segments = section.split('>');
  return segments.length > 1 ? (segments.at(-1)?.split(',')[0]?.trim() ?? '') : section;
}

function parseCode(cell: string | undefined): string | undefined {
  return SCIENTIFIC_NOTATION_PATTERN.test(cell ?? '') ? undefined : cell?.replaceAll(/\s+/g, ' ');
}

/** Removes the apostrophe, the fraction or the thousands separators that exports add to a numeric code. */
function stripNumberFormat(code?: string | null): string | undefined {
  if (code && GROUPED_DIGITS_PATTERN.test(code)) {
    return code.replaceAll(/\D/g, '');
  }
  return code?.replace(/^'?(\d+)([.,]0+)?$/, '$1');
}

/** A number is a stock count. */
function parseAvailability(cell: string): boolean {
  const stockCount = Number(convertToWesternDigits(cell).replace(',', '.'));
  return Number.isNaN(stockCount) ? !UNAVAILABLE_PATTERN.test(normalizeText(cell)) : stockCount > 0;
}

function parseExportedDetails(values: RowValues): RowDetails {
  return {
    title: values.title ?? '',
    description: values.description,
    section: values.section,
    barcode: parseCode(values.barcode && convertToWesternDigits(values.barcode).replaceAll(/\s/g, '')),
    sku: parseCode(values.sku),
    isAvailable: values.availability ? parseAvailability(values.availability) : undefined,
    priceUnit: findPriceUnit(values.unit) ?? null,
  };
}

function parseForeignDetails(values: RowValues): RowDetails {
  const { barcode, sku, isAvailable, priceUnit } = parseExportedDetails(values);
  const title = shortenTitle(buildFullTitle(values));
  return {
    title,
    description: shortenText(values.description ?? '', ITEM_TEXT_LIMITS.description) || undefined,
    section: shortenText(getLastPathSegment(values.section ?? ''), ITEM_TEXT_LIMITS.section) || undefined,
    barcode: stripNumberFormat(barcode)?.replace(/^0+$/, '') || undefined,
    sku: stripNumberFormat(sku) || undefined,
    isAvailable,
    // "Rice 5 kg" with the unit kg is priced by the bag.
    priceUnit: priceUnit && !parseCertainSize(title) ? priceUnit : undefined,
  };
}

export function parseRowDetails(values: RowValues, isOwnExport: boolean): RowDetails {
  const { title, ...details } = isOwnExport ? parseExportedDetails(values) : parseForeignDetails(values);
  return { title, ...Object.fromEntries(Object.entries(details).filter(([, value]) => value !== undefined)) };
}
