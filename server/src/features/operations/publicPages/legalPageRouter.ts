import { Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import { accountDeletion } from './legalDocuments/accountDeletion.ts';
import { privacy } from './legalDocuments/privacy.ts';
import { terms } from './legalDocuments/terms.ts';
import { formatDate } from './pageFormatters.ts';
import { createPageHandler } from './pageHandler.ts';

const LEGAL_PAGES = [
  { path: '/terms', document: terms },
  { path: '/privacy', document: privacy },
  { path: '/account-deletion', document: accountDeletion },
];

export function createLegalPageRouter(dependencies: Dependencies): Router {
  const router = Router();

  for (const { path, document } of LEGAL_PAGES) {
    router.get(
      path,
      createPageHandler(dependencies, 'legalPage', context => ({
        text: document[context.language],
        revisionDate: formatDate(document.revisionDate, context, 'numeric'),
        operator: context.settings.operator,
      })),
    );
  }
  return router;
}
