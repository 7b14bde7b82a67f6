import { Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import { createRequestRateLimiter } from '../../../http/requestLimits.ts';
import { createPageHandler } from './pageHandler.ts';
import {
  loadCataloguePage,
  loadInvitationPage,
  loadItemPage,
  loadLandmarkPage,
  loadNewsPage,
  loadOfferPage,
  loadStorePage,
} from './pageLoaders.ts';
import { loadPosterPage } from './poster.ts';

const PAGE_RATE_LIMIT = { name: 'pages', maxCount: 600, windowSeconds: 60 };

/**
 * Serves the pages of single entities. A path below `/share` is a deep link's, and opens the installed app. The
 * catalogue and the poster are outside it, so that they always open in the browser.
 */
export function createSharePageRouter(dependencies: Dependencies): Router {
  return Router()
    .use(['/share', '/catalogue', '/poster'], createRequestRateLimiter(PAGE_RATE_LIMIT))
    .get('/share/stores/:id', createPageHandler(dependencies, 'storePage', loadStorePage))
    .get('/share/items/:id', createPageHandler(dependencies, 'itemPage', loadItemPage))
    .get('/share/offers/:id', createPageHandler(dependencies, 'offerPage', loadOfferPage))
    .get('/share/landmarks/:id', createPageHandler(dependencies, 'landmarkPage', loadLandmarkPage))
    .get('/share/news/:id', createPageHandler(dependencies, 'newsPage', loadNewsPage))
    .get('/share/staff-invitations/:id', createPageHandler(dependencies, 'invitationPage', loadInvitationPage))
    .get('/catalogue/:id', createPageHandler(dependencies, 'cataloguePage', loadCataloguePage))
    .get('/poster/:id', createPageHandler(dependencies, 'posterPage', loadPosterPage));
}
