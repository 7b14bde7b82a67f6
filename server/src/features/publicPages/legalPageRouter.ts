import { Router } from 'express';

import type { Dependencies } from '../../dependencies.ts';
import { renderTemplate } from '../../templates.ts';
import { accountDeletion } from './legalDocuments/accountDeletion.ts';
import { privacy } from './legalDocuments/privacy.ts';
import { terms } from './legalDocuments/terms.ts';
import { getPageLocale } from './pageLocale.ts';

const LEGAL_PAGES = [
  { path: '/terms', document: terms },
  { path: '/privacy', document: privacy },
  { path: '/account-deletion', document: accountDeletion },
];

export function createLegalPageRouter({ settings }: Dependencies): Router {
  const router = Router();

  for (const { path, document } of LEGAL_PAGES) {
    router.get(path, (request, response) => {
      const locale = getPageLocale(request);
      const html = renderTemplate('legalPage', {
        ...locale,
        text: document[locale.language],
        operator: settings.operator,
        otherPages: LEGAL_PAGES.filter(page => page.path !== path),
      });
      response.vary('Accept-Language').send(html);
    });
  }
  return router;
}
