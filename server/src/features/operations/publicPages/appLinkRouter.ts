import { Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/apiError.ts';
import { getPageLocale } from './pageLocale.ts';

/** The paths that open the installed app. The intent filter in AndroidManifest.xml lists the same ones. */
const APP_LINK_PATHS = ['/share/*', '/redeem'];

const ASSOCIATION_CACHE_CONTROL = 'public, max-age=3600';

/** Serves the files with which iOS and Android verify the app's links, and the redirect to the phone's app store. */
export function createAppLinkRouter({ settings }: Dependencies): Router {
  const { iosAppId, androidPackageName, androidFingerprints, appStoreUrl, googlePlayUrl } = settings.apps;
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    if (!iosAppId) {
      throw new ApiError('not_found', 'IOS_APP_ID is not set');
    }
    const components = APP_LINK_PATHS.map(path => ({ '/': path }));
    response
      .set('Cache-Control', ASSOCIATION_CACHE_CONTROL)
      .json({ applinks: { details: [{ appIDs: [iosAppId], components }] } });
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    if (!androidFingerprints) {
      throw new ApiError('not_found', 'ANDROID_FINGERPRINTS is not set');
    }
    const target = {
      namespace: 'android_app',
      package_name: androidPackageName,
      sha256_cert_fingerprints: androidFingerprints,
    };
    response
      .set('Cache-Control', ASSOCIATION_CACHE_CONTROL)
      .json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });

  router.get('/download', (request, response) => {
    const userAgent = request.get('User-Agent') ?? '';
    const platforms = [
      { pattern: /Android/, storeUrl: googlePlayUrl },
      { pattern: /iPhone|iPad/, storeUrl: appStoreUrl },
    ];
    const storeUrl = platforms.find(({ pattern }) => pattern.test(userAgent))?.storeUrl;
    response.set('Cache-Control', 'no-store').redirect(storeUrl ?? `/?lang=${getPageLocale(request).language}`);
  });

  return router;
}
