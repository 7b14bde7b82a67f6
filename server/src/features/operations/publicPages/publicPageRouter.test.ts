import { describe, expect, it } from 'vitest';

import { visitorApi } from '../../../../test/apiClient.ts';
import { createInstanceApi } from '../../../../test/publicPages.ts';

describe('the public site', () => {
  it('has a start page', async () => {
    const response = await visitorApi.get('/?lang=en').expect(200);

    expect(response.text).toContain('<h1>Arabic stores, offers and news near you</h1>');
  });

  it('serves the font that its stylesheet names', async () => {
    const { text: stylesheet } = await visitorApi.get('/static/font/400.css');
    const [, fontPath] = /url\(\.(\S+?\.woff2)\)/.exec(stylesheet);

    expect(await visitorApi.get(`/static/font${fontPath}`)).toMatchObject({ status: 200, type: 'font/woff2' });
  });

  it.each(['/unknown', '/share/stores/%E0%A4'])(
    "answers a browser's request for %s with the not-found page",
    async path => {
      const response = await visitorApi.get(path).set('Accept', 'text/html,*/*;q=0.8');

      expect(response.text).toContain('هذه الصفحة غير متاحة');
    },
  );

  it('answers the 601st page request of a minute with the error page', async () => {
    const api = createInstanceApi();
    for (let requestIndex = 0; requestIndex < 600; requestIndex++) {
      await api.get('/poster/unknown').expect(404);
    }

    const response = await api.get('/poster/unknown');

    expect(response).toMatchObject({ status: 429, type: 'text/html', headers: { 'retry-after': expect.any(String) } });
  });
});
