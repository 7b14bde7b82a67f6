import { expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';

it.each([
  ['en', 'Redeem this voucher in the app'],
  ['ar', 'اصرف هذه القسيمة من التطبيق'],
])('says in the language %s that vouchers are redeemed in the app', async (lang, expectedHeading) => {
  const response = await visitorApi.get('/redeem').query({ lang }).expect(200);

  expect(response.text).toContain(`<h1>${expectedHeading}</h1>`);
});

it('keeps the page out of search engines', async () => {
  const response = await visitorApi.get('/redeem');

  expect(response.text).toContain('<meta name="robots" content="noindex" />');
});
