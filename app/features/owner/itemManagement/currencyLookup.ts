import currencies from './currencies.json';

const DEFAULT_CURRENCY = 'EUR';
const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF', 'SEK', 'NOK', 'DKK', 'TRY', 'CAD', 'AUD', 'AED', 'SAR'];

type Currency = (typeof currencies)[number];

/** `countryCode` is `null` for a store that has no pin yet. */
export function getCountryCurrency(countryCode: string | null): string {
  return (
    currencies.find(currency => currency.countryCodes.some(code => code === countryCode))?.code ?? DEFAULT_CURRENCY
  );
}

/** Returns the currencies of `preferredCodes`, followed by the common ones. */
export function listCurrencyChoices(preferredCodes: string[]): Currency[] {
  const codes = [...new Set([...preferredCodes, ...COMMON_CURRENCIES])];
  return codes.map(
    code => currencies.find(currency => currency.code === code) ?? { code, ar: code, en: code, countryCodes: [] },
  );
}
