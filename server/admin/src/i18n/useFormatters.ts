import { use } from 'react';

import { LanguageContext } from './languages.ts';

interface Formatters {
  formatDateTime: (timestamp: string) => string;
  /** `date` is a calendar date, such as 2027-01-31. */
  formatDay: (date: string) => string;
  formatNumber: (value: number) => string;
  formatCountry: (countryCode: string) => string | undefined;
  /** `month` is YYYY-MM. */
  formatMonth: (month: string) => string;
  /** `date` is YYYY-MM-DD. */
  formatWeekdayDate: (date: string) => string;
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
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' });
  const weekdayDateFormat = new Intl.DateTimeFormat(locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  return {
    formatDateTime: timestamp => dateTimeFormat.format(new Date(timestamp)),
    formatDay: date => dayFormat.format(new Date(date)),
    formatNumber: value => value.toLocaleString(locale),
    formatCountry: countryCode => countryNames.of(countryCode),
    formatMonth: month => monthFormat.format(new Date(month)),
    formatWeekdayDate: date => weekdayDateFormat.format(new Date(date)),
  };
}

// As in the app, Arabic text has Western digits.
const FORMATTERS = { ar: createFormatters('ar-u-nu-latn'), en: createFormatters('en-GB') };

export function useFormatters(): Formatters {
  return FORMATTERS[use(LanguageContext).language];
}
