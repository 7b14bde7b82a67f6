import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { isolateLtr } from './bidi';
import { i18n } from './i18n';
import { type Language, useLanguage } from './language';

const ELAPSED_TIME_UNITS = [
  { name: 'year', durationMs: 365 * millisecondsInDay },
  { name: 'month', durationMs: 30 * millisecondsInDay },
  { name: 'week', durationMs: 7 * millisecondsInDay },
  { name: 'day', durationMs: millisecondsInDay },
  { name: 'hour', durationMs: millisecondsInHour },
  { name: 'minute', durationMs: millisecondsInMinute },
] as const;

interface Formatters {
  /** Kilometres to one decimal place. */
  formatDistance: (distanceKm: number) => string;
  formatPrice: (amount: number, currency: string) => string;
  /** `isoDate` is a timestamp, shown in the phone's time zone, or a YYYY-MM-DD date. `pattern` is a date-fns pattern. */
  formatDate: (isoDate: string, pattern?: string) => string;
  formatRelativeTime: (timestamp: string) => string;
}

/** The English locale gives Western digits. */
export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function createFormatters(language: Language): Formatters {
  const locale = language === 'ar' ? ar : enGB;

  return {
    formatDistance: distanceKm => i18n.t('common.kilometers', { lng: language, value: distanceKm.toFixed(1) }),
    formatPrice(amount, currency) {
      // The English locale gives Western digits. Arabic differs only in writing the currency after the amount.
      const englishPrice = amount.toLocaleString('en', { style: 'currency', currency });
      return language === 'ar' ? isolateLtr(englishPrice.replace(/^(\D+?)\s?(\d.*)$/, '$2\u00A0$1')) : englishPrice;
    },
    formatDate: (isoDate, pattern = 'd MMMM yyyy') => format(parseISO(isoDate), pattern, { locale }),
    // The Arabic locale of date-fns puts the dual and the counts from 11 to 99 in the wrong grammatical case.
    formatRelativeTime(timestamp) {
      const elapsedMs = Date.now() - Date.parse(timestamp);
      const unit = ELAPSED_TIME_UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
      return unit
        ? i18n.t(`elapsedTime.${unit.name}`, { lng: language, count: Math.floor(elapsedMs / unit.durationMs) })
        : i18n.t('elapsedTime.justNow', { lng: language });
    },
  };
}

export function useFormatters(): Formatters {
  return createFormatters(useLanguage());
}
