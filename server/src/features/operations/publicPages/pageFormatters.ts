import type { Item } from '../../marketplace/items/schemas.ts';
import type { Offer } from '../../marketplace/offers/schemas.ts';
import type { PageLocale } from './pageLocale.ts';

const formatsByCurrency = new Map<string, Intl.NumberFormat>();

/** `isoDate` is YYYY-MM-DD. */
export function formatDate(isoDate: string, { language }: PageLocale, year?: 'numeric'): string {
  const locale = language === 'en' ? 'en-GB' : language;
  return new Date(isoDate).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'long',
    year,
    numberingSystem: 'latn',
    timeZone: 'UTC',
  });
}

function isolateAmount(amountText: string, { direction }: PageLocale): string {
  return direction === 'rtl' ? `\u2066${amountText}\u2069` : amountText;
}

/** Creating a format takes far longer than using it. */
function getCurrencyFormat(currency: string): Intl.NumberFormat {
  const format = formatsByCurrency.get(currency) ?? new Intl.NumberFormat('en', { style: 'currency', currency });
  formatsByCurrency.set(currency, format);
  return format;
}

/** The English locale gives Western digits. Arabic differs only in writing the currency after the amount. */
function formatAmount(amount: number, currency: string, locale: PageLocale): string {
  const amountText = getCurrencyFormat(currency).format(amount);
  return isolateAmount(
    locale.language === 'ar' ? amountText.replace(/^(\D+?)\s?(\d.*)$/, '$2\u00A0$1') : amountText,
    locale,
  );
}

export function formatPrice(
  { price, currency, priceKind, priceUnit }: Pick<Item, 'price' | 'currency' | 'priceKind' | 'priceUnit'>,
  locale: PageLocale,
): string {
  const { strings } = locale;
  if (priceKind === 'on_request') {
    return strings.priceOnRequest;
  }
  if (price === 0 && priceKind === 'fixed') {
    return strings.free;
  }
  const amount = formatAmount(price, currency, locale);
  const amountPerUnit = priceUnit ? `${amount} ${strings.priceUnits[priceUnit]}` : amount;
  return priceKind === 'from' ? `${strings.priceFrom} ${amountPerUnit}` : amountPerUnit;
}

export function formatItemPrice(item: Item, locale: PageLocale): string {
  return item.isAvailable ? formatPrice(item, locale) : locale.strings.itemUnavailable;
}

export function formatDiscount({ discountType, value, currency }: Offer, locale: PageLocale): string {
  if (discountType === 'free') {
    return locale.strings.free;
  }
  const amount =
    discountType === 'fixed' && currency ? formatAmount(value, currency, locale) : isolateAmount(`${value}%`, locale);
  return locale.strings.amountOff(amount);
}

export function formatOfferEnd({ endDate, endTime, localDay }: Offer, locale: PageLocale): string {
  const { strings } = locale;
  if (endDate === localDay.date) {
    return `${strings.today} ${strings.until(endTime ?? '24:00')}`;
  }
  const isThisYear = endDate.slice(0, 4) === localDay.date.slice(0, 4);
  const dateText = formatDate(endDate, locale, isThisYear ? undefined : 'numeric');
  return strings.until(endTime ? dateText + strings.listSeparator + endTime : dateText);
}
