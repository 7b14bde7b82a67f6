import { z } from 'zod';

import { ApiError, createFieldError } from '../http/apiError.ts';
import { getMinorDigitCount, listCurrencyLabels } from './currencies.ts';
import { cleanText, convertToWesternDigits } from './text.ts';

const MAX_AMOUNT = 999_999_999;

/** A number in decimal point notation and in decimal comma notation. `٫` is a decimal separator in both. */
const NOTATION_PATTERNS = [
  /^(?<integer>-?(?:\d*|[1-9]\d{0,2}(?:[,٬'’\s]\d{3})+))(?:[.٫](?<fraction>\d*))?$/,
  /^(?<integer>-?(?:\d*|[1-9]\d{0,2}(?:[.٬'’\s]\d{3})+))(?:[,٫](?<fraction>\d*))?$/,
];
/** A dot that follows a letter ends an abbreviation, and is no decimal point. */
const NUMERAL_PATTERN = /-?(?:(?<!\p{L})[.,٫])?\d[\d.,٫٬'’\s]*/u;
/** A dash in place of the fraction: `3,-`, `4.–`, and the Swedish `49:-`. */
const DASH_FRACTION_PATTERN = /(?<=\d)(?:([.,٫])|:) ?[\p{Pd}−]{1,2}(?!\s*\d)/u;
/** A currency in place of the decimal separator: `3€50`. */
const INFIX_LABEL_PATTERN = /(?<=\d)\s*([\p{L}\p{Sc}]\D*)(\d+)$/u;

interface Unit {
  /** What may stand before or after the number. */
  labels: string[];
  fractionDigitCount: number;
}

export const amountInputSchema = z
  .union([z.number(), z.string().max(60)])
  .meta({ description: 'A number, or text as typed: `3,50`, `٣٫٥٠`, `1.250,50`, `3,50 €`.' });

export const priceKindSchema = z.enum(['fixed', 'from', 'on_request']).meta({ id: 'PriceKind' });
export const priceUnitSchema = z.enum(['kg', 'hour', 'person']).meta({ id: 'PriceUnit' });

type AmountInput = z.infer<typeof amountInputSchema>;

function normalizeLabel(label: string): string {
  return cleanText(label).replaceAll(/[.\s]/g, '').toLowerCase();
}

/** Rewrites the notations of price tags as a number with a decimal separator, followed by its label. */
function normalizeNotation(text: string, { fractionDigitCount }: Unit): string {
  return convertToWesternDigits(cleanText(text))
    .replaceAll('،', ',')
    .replace(DASH_FRACTION_PATTERN, (_match, separator = '٫') => `${separator}00`)
    .replace(INFIX_LABEL_PATTERN, (match, label: string, fraction: string) =>
      // `3€5` could be 3.50 or 3.05.
      fraction.length === fractionDigitCount ? `٫${fraction} ${label}` : match,
    );
}

/** Returns each value that `input` can mean. `1.250` has two, and text with a word outside `unit.labels` has none. */
function listInterpretations(input: AmountInput, unit: Unit): number[] {
  if (typeof input === 'number') {
    return [input];
  }

  const text = normalizeNotation(input, unit);
  const numeral = NUMERAL_PATTERN.exec(text)?.[0].trim();
  const label = normalizeLabel(text.replace(NUMERAL_PATTERN, ''));
  if (numeral === undefined || !['', ...unit.labels.map(normalizeLabel)].includes(label)) {
    return [];
  }

  const values = NOTATION_PATTERNS.map(pattern => pattern.exec(numeral)?.groups)
    .filter(groups => groups !== undefined)
    .map(({ integer = '', fraction = '' }) => Number(`${integer.replaceAll(/[^-\d]/g, '')}.${fraction}`));
  return [...new Set(values)];
}

function parseNumber(path: string, input: AmountInput, unit: Unit): number {
  const values = listInterpretations(input, unit);
  if (values.length === 0) {
    throw createFieldError(path, 'amount_invalid', `${path} is not a number`);
  }
  if (values.length > 1 && unit.fractionDigitCount === 2) {
    throw createFieldError(path, 'amount_ambiguous', `${path} can be ${values.join(' or ')}`);
  }

  // `1.250` is 1250 in a unit without fraction digits (JPY), and 1.25 in a unit with three (KWD).
  const value = unit.fractionDigitCount === 0 ? Math.max(...values) : Math.min(...values);
  if (Number(value.toFixed(unit.fractionDigitCount)) !== value) {
    throw createFieldError(path, 'amount_too_precise', `${path} has over ${unit.fractionDigitCount} fraction digits`);
  }
  return value;
}

function assertInRange(path: string, value: number, minValue: number): void {
  if (value < minValue || value > MAX_AMOUNT) {
    throw new ApiError('validation_failed', `${path} must be from ${minValue} to ${MAX_AMOUNT}`, {
      fieldErrors: [
        value < minValue
          ? { path, code: 'too_small', limit: minValue }
          : { path, code: 'too_large', limit: MAX_AMOUNT },
      ],
    });
  }
}

/** Returns `input` in major units of `currency`, or throws a field error for `path`. */
export function parseAmount(path: string, input: AmountInput, currency: string, { minMinorUnits = 0 } = {}): number {
  const fractionDigitCount = getMinorDigitCount(currency);
  const amount = parseNumber(path, input, { labels: listCurrencyLabels(currency), fractionDigitCount });
  assertInRange(path, amount, minMinorUnits / 10 ** fractionDigitCount);
  return amount;
}

export function parsePercent(path: string, input: AmountInput): number {
  const percent = parseNumber(path, input, { labels: ['%', '٪'], fractionDigitCount: 2 });
  if (percent < 1 || percent > 100) {
    throw createFieldError(path, 'percent_out_of_range', `${path} must be from 1 to 100`);
  }
  return percent;
}

export function parseCount(path: string, input: AmountInput, minCount: number): number {
  const count = Math.max(...listInterpretations(input, { labels: [], fractionDigitCount: 0 }));
  if (!Number.isInteger(count)) {
    throw createFieldError(path, 'invalid', `${path} is not an integer`);
  }
  assertInRange(path, count, minCount);
  return count;
}
