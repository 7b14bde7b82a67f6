import { createFieldError } from '../../../../http/apiError.ts';
import { parseAmount } from '../../../../input/amounts.ts';
import { getMinorDigitCount } from '../../../../input/currencies.ts';
import { convertToWesternDigits } from '../../../../input/text.ts';
import type { DecimalSeparator } from '../reading/columnContent.ts';
import type { ItemPrice, RowValues } from '../schemas.ts';
import { findCurrency } from './priceCurrency.ts';

type PriceUnit = NonNullable<ItemPrice['priceUnit']>;

const MAX_PRICE_LENGTH = 60;
const ON_REQUEST_PATTERN = /on.request|auf anfrage|nach vereinbarung|sur (demande|devis)|(عند|حسب) (الطلب|الاتفاق)/i;
const FREE_PATTERN = /^(free|gratis|kostenlos|gratuit|مجاني|مجانا|مجانًا|مجاناً)$/i;
const FROM_PATTERN = /^(from|starting at|ab|[àa] partir de|dès|([يت]بدأ |ابتداءً? )?من)(?!\p{L})\s*/iu;
const UNIT_SUFFIX_PATTERN = /\s*(?:\/|\b(?:per|pro|je|par|le) |لل|لكل )\s*(\p{L}+)\.?$/iu;
const UNIT_PATTERNS: [PriceUnit, RegExp][] = [
  ['kg', /^(kg|kilo|kilogramm?e?|(ال|بال)?(كغم?|كجم?|كلغ|كيلو ?([غج]رام)?))\.?$/i],
  ['hour', /^(h|hr|hour|std|stunde|heure|(ال)?ساعة)\.?$/i],
  ['person', /^(person|personne|pers|(ال)?(شخص|فرد))\.?$/i],
];
const LABEL_PATTERN = /[\p{L}\p{Sc}](?:[\p{L}\p{Sc} ]|(?<=\p{L})\.)*/u;
const LONG_FRACTION_PATTERN = /(?<![\d.,])(\d+)([.,])(\d{3,})(?![\d.,])/;

export interface PriceSettings {
  currency: string | null;
  decimalSeparator: DecimalSeparator | null;
}

/** `priceKind` and `priceUnit` are absent unless the row states them. */
export type RowPrice = Pick<ItemPrice, 'price' | 'currency'> & Partial<ItemPrice>;

export function findPriceUnit(text = ''): PriceUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Reads `1.250` by the column's notation, and rounds a computed price such as 30.1875 to the currency's minor unit. */
function resolveLongFraction(text: string, currency: string, decimalSeparator: DecimalSeparator | null): string {
  return text.replace(LONG_FRACTION_PATTERN, (numeral, integer: string, separator: string, fraction: string) => {
    const canBeThousands = fraction.length === 3 && /^[1-9]\d{0,2}$/.test(integer);
    if (canBeThousands && separator !== decimalSeparator) {
      return decimalSeparator ? integer + fraction : numeral;
    }
    const digitCount = getMinorDigitCount(currency);
    const amount = Math.round(Number(`${integer}.${fraction}e${digitCount}`)) / 10 ** digitCount;
    // The Arabic decimal separator has no second meaning.
    return String(amount).replace('.', '٫');
  });
}

function resolveCurrency(currencyCell: string | undefined, defaultCurrency: string | null): string {
  const currency = currencyCell ? findCurrency(currencyCell, defaultCurrency) : defaultCurrency;
  if (!currency) {
    throw createFieldError('currency', 'currency_unknown', 'Neither the row nor the import names a known currency');
  }
  return currency;
}

function parseMoney(text: string, currencyCell: string | undefined, settings: PriceSettings): RowPrice {
  const label = LABEL_PATTERN.exec(text)?.[0];
  const currency = label
    ? findCurrency(label, currencyCell ? resolveCurrency(currencyCell, settings.currency) : settings.currency)
    : resolveCurrency(currencyCell, settings.currency);
  if (!currency) {
    throw createFieldError('price', 'amount_invalid', `price has the unknown label ${label}`);
  }
  const amountText = resolveLongFraction(
    text.replace(LABEL_PATTERN, `${currency} `),
    currency,
    settings.decimalSeparator,
  );
  return { price: parseAmount('price', amountText, currency), currency };
}

/** Returns the price that a customer pays today, or throws a field error. */
export function parseRowPrice(values: RowValues, settings: PriceSettings): RowPrice {
  const { price = '', salePrice = '', priceKind = '' } = values;
  const text = [salePrice, price].map(convertToWesternDigits).find(cell => /[1-9]/.test(cell)) ?? price;
  const isOnRequest = ON_REQUEST_PATTERN.test(text) || (ON_REQUEST_PATTERN.test(priceKind) && !/[1-9]/.test(text));
  if (isOnRequest || FREE_PATTERN.test(text)) {
    const currency = resolveCurrency(values.currency, settings.currency);
    return { price: 0, currency, priceKind: isOnRequest ? 'on_request' : 'fixed' };
  }
  if (text === '' || text.length > MAX_PRICE_LENGTH) {
    throw createFieldError('price', text ? 'amount_invalid' : 'required', 'price is not a number');
  }

  const priceUnit = findPriceUnit(UNIT_SUFFIX_PATTERN.exec(text)?.[1]);
  const moneyText = (priceUnit ? text.replace(UNIT_SUFFIX_PATTERN, '') : text).replace(FROM_PATTERN, '');
  const money = parseMoney(moneyText, values.currency, settings);
  // Tills and web shops write 0 for a price that nobody has entered.
  if (money.price === 0 && priceKind === '') {
    throw createFieldError('price', 'price_zero', 'price is 0, and the row does not state that the item is free');
  }
  const isMinimum = FROM_PATTERN.test(text) || FROM_PATTERN.test(priceKind);
  return {
    ...money,
    ...(priceUnit && { priceUnit }),
    ...((isMinimum || priceKind !== '') && { priceKind: isMinimum ? 'from' : 'fixed' }),
  };
}
