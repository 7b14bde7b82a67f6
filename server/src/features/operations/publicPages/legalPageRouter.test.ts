import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { dependencies } from '../../../../test/testServer.ts';

describe.each([
  ['/terms', 'شروط الاستخدام', 'Terms of use'],
  ['/privacy', 'سياسة الخصوصية', 'Privacy policy'],
  ['/account-deletion', 'حذف الحساب', 'Account deletion'],
])('GET %s', (path, arabicTitle, englishTitle) => {
  it('is in Arabic by default', async () => {
    const response = await visitorApi.get(path).expect(200);

    expect(response.text).toContain(`<h1>${arabicTitle}</h1>`);
  });

  it('is in English for a browser that prefers it', async () => {
    const response = await visitorApi.get(path).set('Accept-Language', 'en-GB').expect(200);

    expect(response.text).toContain(`<h1>${englishTitle}</h1>`);
  });

  it('gives the date of its last revision in Western digits', async () => {
    const response = await visitorApi.get(path).expect(200);

    expect(response.text).toMatch(/آخر تحديث: \d{1,2} \S+ \d{4}/);
  });

  it('names the configured operator', async () => {
    const { name, address, email } = dependencies.settings.operator;

    const response = await visitorApi.get(path).expect(200);

    expect(response.text).toContain(name);
    expect(response.text).toContain(address);
    expect(response.text).toContain(`href="mailto:${email}"`);
  });
});

describe('the lang parameter of a legal page', () => {
  it.each([
    ['ar', 'en', '<html lang="ar" dir="rtl">'],
    ['en', 'ar', '<html lang="en" dir="ltr">'],
  ])('selects %s although Accept-Language is %s', async (lang, acceptLanguage, expectedTag) => {
    const response = await visitorApi.get('/terms').query({ lang }).set('Accept-Language', acceptLanguage);

    expect(response.text).toContain(expectedTag);
  });

  it('is ignored when it names an unsupported language', async () => {
    const response = await visitorApi.get('/terms?lang=de').set('Accept-Language', 'en');

    expect(response.text).toContain('<html lang="en"');
  });
});
