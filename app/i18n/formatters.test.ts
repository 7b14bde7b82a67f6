import { createFormatters } from './formatters';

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
