import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { createInstanceApi } from '../../../../test/publicPages.ts';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const MANIFEST_PATH = path.join(import.meta.dirname, '../../../../../android/app/src/main/AndroidManifest.xml');
const iosAppId = 'ABCDE12345.com.qareeb.app';
const STORE_URLS = { appStoreUrl: 'https://example.com/ios', googlePlayUrl: 'https://example.com/android' };

describe('the association files', () => {
  it('name the iOS app', async () => {
    const response = await createInstanceApi({ iosAppId }).get(APPLE_PATH).expect(200);

    expect(response.type).toBe('application/json');
    expect(response.body.applinks.details).toMatchObject([{ appIDs: [iosAppId] }]);
  });

  it('give iOS the paths of the Android intent filter', async () => {
    const manifest = await readFile(MANIFEST_PATH, 'utf8');
    const expectedComponents = [...manifest.matchAll(/android:path(Prefix)?="(.*?)"/g)].map(
      ([, isPrefix, linkPath]) => ({ '/': isPrefix ? `${linkPath}*` : linkPath }),
    );

    const { body } = await createInstanceApi({ iosAppId }).get(APPLE_PATH);

    expect(body.applinks.details[0].components).toEqual(expectedComponents);
  });

  it('name the Android app and its certificates', async () => {
    const { body } = await createInstanceApi({ androidFingerprints: ['AB:CD'] }).get(ANDROID_PATH);

    expect(body).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: 'com.qareeb.app', sha256_cert_fingerprints: ['AB:CD'] },
      },
    ]);
  });

  it.each([APPLE_PATH, ANDROID_PATH])('do not include %s without its setting', async filePath => {
    expect((await createInstanceApi().get(filePath)).status).toBe(404);
  });
});

describe('the app store links', () => {
  it.each([
    ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)', STORE_URLS.appStoreUrl],
    ['Mozilla/5.0 (Linux; Android 15; Pixel 9)', STORE_URLS.googlePlayUrl],
    ['Mozilla/5.0 (Windows NT 10.0; Win64; x64)', '/?lang=ar'],
  ])('lead %s to %s', async (userAgent, expectedUrl) => {
    const response = await createInstanceApi(STORE_URLS).get('/download').set('User-Agent', userAgent);

    expect(response.headers.location).toBe(expectedUrl);
  });

  it('are on the start page if they are set', async () => {
    const { text } = await createInstanceApi({ googlePlayUrl: STORE_URLS.googlePlayUrl }).get('/');

    expect(text).toContain(`href="${STORE_URLS.googlePlayUrl}"`);
    expect(text).not.toContain('App Store');
  });

  it.each([
    [STORE_URLS, true],
    [{}, false],
  ])("with %j are offered on a store's page: %s", async (storeUrls, expectsLink) => {
    const store = await createUnclaimedStore();

    const { text } = await createInstanceApi(storeUrls).get(`/share/stores/${store.id}`).expect(200);

    expect(text.includes('href="/download')).toBe(expectsLink);
  });
});
