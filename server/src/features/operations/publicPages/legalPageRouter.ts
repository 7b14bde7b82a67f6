import { Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import type { Language } from '../../platform/users/schemas.ts';
import { accountDeletion } from './legalDocuments/accountDeletion.ts';
import { privacy } from './legalDocuments/privacy.ts';
import { terms } from './legalDocuments/terms.ts';
import { createPageHandler } from './pageHandler.ts';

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

export function createLegalPageRouter(dependencies: Dependencies): Router {
  const router = Router();

  for (const { path, document } of LEGAL_PAGES) {
    router.get(
      path,
      createPageHandler(dependencies, 'legalPage', ({ language, settings }) => ({
        text: document[language],
        revisionDate: formatDate(document.revisionDate, language),
        operator: settings.operator,
      })),
    );
  }
  return router;
}
