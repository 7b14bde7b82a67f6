import { z } from 'zod';

import { memoizeByText } from '../memoization.ts';
import { cleanText } from './text.ts';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const CURRENCY_DISPLAYS = ['code', 'symbol', 'narrowSymbol', 'name'] as const;

export const currencySchema = z
  .string()
  .overwrite(code => cleanText(code).toUpperCase())
  .refine(code => CURRENCY_CODES.has(code), 'currency_unknown')
  .meta({ description: 'An ISO 4217 code.', example: 'EUR' });

// Intl's constructors are too slow to run for each row of an import, so both results are memoized.
export const getMinorDigitCount = memoizeByText(currency => {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 0;
});

/** The code, symbols and names that a person may write beside an amount in `currency`. */
export const listCurrencyLabels = memoizeByText(currency =>
  ['en', 'ar'].flatMap(locale => {
    const parts = CURRENCY_DISPLAYS.flatMap(currencyDisplay =>
      new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay }).formatToParts(1),
    );
    const singularName = new Intl.DisplayNames(locale, { type: 'currency' }).of(currency) ?? currency;
    return [singularName, ...parts.filter(part => part.type === 'currency').map(part => part.value)];
  }),
);
