// What the values of a column show about it. Each function takes the column's non-empty cells.
import { convertToWesternDigits } from '../../../../input/text.ts';

export type DecimalSeparator = '.' | ',';

const AMOUNT_PATTERN = /^\D{0,12}\d[\d.,٫٬'’\s]{0,18}\D{0,16}$/u;
const CODE_PATTERN = /^[^\s\d]*\d\S*$/;
/** In fewer rows, equal values can be a coincidence. */
const MIN_CONSTANT_ROW_COUNT = 20;

export function countDistinctTexts(values: string[]): number {
  return new Set(values.filter(value => /\p{L}{2}/u.test(value) && !CODE_PATTERN.test(value))).size;
}

export function countNonZeroAmounts(values: string[]): number {
  return values
    .map(convertToWesternDigits)
    .filter(value => AMOUNT_PATTERN.test(value) && /[1-9]/.test(value) && !/^\d{10}/.test(value)).length;
}

function hasGtinCheckDigit(value: string): boolean {
  const weightedDigits = [...value].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return weightedDigits.reduce((sum, digit) => sum + digit) % 10 === 0;
}

export function countBarcodes(values: string[]): number {
  return values.filter(value => /^(\d{8}|\d{12,14})$/.test(value) && hasGtinCheckDigit(value)).length;
}

/** Line numbers shift when a row is inserted, so they identify no product. */
export function isLineNumbering(values: string[]): boolean {
  return values.length > 1 && values.every((value, index) => Number(value) === index + 1);
}

/** Such as a tax rate or a flag. */
export function isNearlyConstant(values: string[]): boolean {
  const medianValue = values.toSorted()[Math.floor(values.length / 2)];
  const equalCount = values.filter(value => value === medianValue).length;
  return values.length >= MIN_CONSTANT_ROW_COUNT && equalCount > 0.9 * values.length;
}

/** A value such as `2.5` tells how to read `1.250` in the same column. Returns `null` if none does, or they disagree. */
export function detectDecimalSeparator(values: string[]): DecimalSeparator | null {
  const separators = new Set(
    values.map(value => /\d([.,])(?:\d{1,2}|\d{4,})\D*$/.exec(convertToWesternDigits(value))?.[1]),
  );
  if (separators.has('.') === separators.has(',')) {
    return null;
  }
  return separators.has('.') ? '.' : ',';
}
