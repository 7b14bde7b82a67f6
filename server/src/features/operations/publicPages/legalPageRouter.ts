import { Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import { renderTemplate } from '../../../templates.ts';
import type { Language } from '../../platform/users/schemas.ts';
import { accountDeletion } from './legalDocuments/accountDeletion.ts';
import { privacy } from './legalDocuments/privacy.ts';
import { terms } from './legalDocuments/terms.ts';
import { getPageLocale } from './pageLocale.ts';

const LEGAL_PAGES = [
  { path: '/terms', document: terms },
  { path: '/privacy', document: privacy },
  { path: '/account-deletion', document: accountDeletion },
];

function formatDate(isoDate: string, language: Language): string {
  return new Date(isoDate).toLocaleDateString(language, {
    dateStyle: 'long',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  });
}

export function createLegalPageRouter({ settings }: Dependencies): Router {
  const router = Router();

  for (const { path, document } of LEGAL_PAGES) {
    router.get(path, (request, response) => {
      const locale = getPageLocale(request);
      const html = renderTemplate('legalPage', {
        ...locale,
        text: document[locale.language],
        revisionDate: formatDate(document.revisionDate, locale.language),
        operator: settings.operator,
        otherPages: LEGAL_PAGES.filter(page => page.path !== path),
      });
      response.vary('Accept-Language').send(html);
    });
  }
  return router;
}
