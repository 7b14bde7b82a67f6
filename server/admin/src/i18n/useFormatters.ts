import { use } from 'react';

import { LanguageContext } from './languages.ts';

interface Formatters {
  formatDateTime: (timestamp: string) => string;
  /** `date` is a calendar date, such as 2027-01-31. */
  formatDay: (date: string) => string;
  formatNumber: (value: number) => string;
  formatCountry: (countryCode: string) => string | undefined;
}

function createFormatters(locale: string): Formatters {
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  const dayFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', timeZone: 'UTC' });
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  return {
    formatDateTime: timestamp => dateTimeFormat.format(new Date(timestamp)),
    formatDay: date => dayFormat.format(new Date(date)),
    formatNumber: value => value.toLocaleString(locale),
    formatCountry: countryCode => countryNames.of(countryCode),
  };
}

// As in the app, Arabic text has Western digits.
const FORMATTERS = { ar: createFormatters('ar-u-nu-latn'), en: createFormatters('en-GB') };

export function useFormatters(): Formatters {
  return FORMATTERS[use(LanguageContext).language];
}
