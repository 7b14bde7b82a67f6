import { describe, expect, it } from 'vitest';

import { normalizeProfileUrl, normalizeWebsite, normalizeWhatsApp } from './contactLinks.ts';

const createFieldErrorMatcher = (path, code) => expect.objectContaining({ fieldErrors: [{ path, code }] });

describe('normalizeWebsite', () => {
  it.each([
    ['example.com', 'https://example.com/'],
    ['Www.Example.com/Menu?lang=ar', 'https://www.example.com/Menu?lang=ar'],
    ['http://example.com', 'http://example.com/'],
    ['example.com:8443/shop', 'https://example.com:8443/shop'],
    ['bäckerei.example', 'https://xn--bckerei-5wa.example/'],
  ])('reads %s', (typedUrl, expectedUrl) => {
    expect(normalizeWebsite(typedUrl)).toBe(expectedUrl);
  });

  it.each(['javascript:alert(1)', 'ftp://example.com', 'tel:030123456', 'reem@example.com', 'jasmine', 'my shop.de'])(
    'rejects %s',
    typedUrl => {
      expect(() => normalizeWebsite(typedUrl)).toThrow(createFieldErrorMatcher('website', 'website_invalid'));
    },
  );
});

describe('normalizeProfileUrl', () => {
  it.each([
    ['instagram', '@om.ahmad', 'https://www.instagram.com/om.ahmad'],
    ['instagram', 'om.ahmad', 'https://www.instagram.com/om.ahmad'],
    ['instagram', 'om_ahmad@', 'https://www.instagram.com/om_ahmad'],
    ['instagram', 'https://www.instagram.com/om.ahmad?igsh=abc', 'https://www.instagram.com/om.ahmad'],
    ['facebook', 'fb.com/jasmine', 'https://fb.com/jasmine'],
    ['facebook', 'm.facebook.com/profile.php?id=123&mibextid=abc', 'https://m.facebook.com/profile.php?id=123'],
  ])('reads the %s profile %s', (network, typedProfile, expectedUrl) => {
    expect(normalizeProfileUrl(typedProfile, network)).toBe(expectedUrl);
  });

  it.each(['instagram.com', 'https://example.com/om.ahmad', 'https://instagram.com.example.com/a', 'Om Ahmad'])(
    'rejects %s',
    typedProfile => {
      expect(() => normalizeProfileUrl(typedProfile, 'instagram')).toThrow(
        createFieldErrorMatcher('instagram', 'profile_invalid'),
      );
    },
  );
});

describe('normalizeWhatsApp', () => {
  it.each([
    '0171 3920012',
    '٠١٧١ ٣٩٢٠٠١٢',
    'wa.me/491713920012',
    'https://api.whatsapp.com/send?phone=%2B491713920012&text=1',
  ])('reads %s', typedNumber => {
    expect(normalizeWhatsApp(typedNumber, 'DE')).toBe('+491713920012');
  });

  it('reports an invalid number on its own field', () => {
    expect(() => normalizeWhatsApp('12', 'DE')).toThrow(createFieldErrorMatcher('whatsapp', 'phone_invalid'));
  });
});
