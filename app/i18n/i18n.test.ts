import { ApiError } from '../services/api/apiError';
import { extractDigits } from './digits';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';
import { createFormatters } from './formatters';
import { i18n } from './i18n';

describe('Arabic plurals', () => {
  it.each([
    [0, 'لا متاجر'],
    [1, 'متجر واحد'],
    [2, 'متجران'],
    [3, '3 متاجر'],
    [11, '11 متجرًا'],
    [100, '100 متجر'],
  ])('counts %i stores as "%s"', (count, expected) => {
    expect(i18n.t('stores.storeCount', { count })).toBe(expected);
  });
});

describe('formatters', () => {
  it('shows a distance to one decimal place', () => {
    expect(createFormatters('en').formatDistance(12.349)).toBe('12.3 km');
  });

  it.each([
    ['en', 7.5, 'EUR', '€7.50'],
    ['ar', 7.5, 'EUR', '\u20667.50\u00A0€\u2069'],
    ['ar', 1.25, 'KWD', '\u20661.250\u00A0KWD\u2069'],
  ])('formats a price in %s: %d %s', (language, amount, currency, expected) => {
    expect(createFormatters(language).formatPrice(amount, currency)).toBe(expected);
  });

  it.each([
    ['2027-02-12T12:00:05Z', 'الآن'],
    ['2027-02-10T12:00:00Z', 'قبل يومين'],
    ['2026-03-12T12:00:00Z', 'قبل 11 شهرًا'],
  ])('describes %s as "%s" at noon on 12 February 2027', (timestamp, expected) => {
    expect(createFormatters('ar').formatRelativeTime(timestamp)).toBe(expected);
  });

  it('writes an Arabic date with Western digits', () => {
    expect(createFormatters('ar').formatDate('2027-03-08')).toBe('8 مارس 2027');
  });
});

describe('extractDigits', () => {
  it.each(['٤٨٢٩١٣', '۴۸۲۹۱۳', '\u200F482 913 '])('reads %j as 482913', typedCode => {
    expect(extractDigits(typedCode)).toBe('482913');
  });
});

describe('error messages', () => {
  it('names the violated limit of a field', () => {
    expect(getFieldErrorMessage({ code: 'too_short', limit: 8 })).toBe('أدخل 8 أحرف على الأقل.');
  });

  it('uses the general message for an unknown code', () => {
    expect(getErrorMessage(new ApiError('future_code', 'detail'))).toBe(i18n.t('errors.internal_error'));
  });
});
