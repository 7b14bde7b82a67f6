import type { ReactElement } from 'react';

import { hasErrorCode } from '../../../services/api/apiError';
import { useApiQuery } from '../../../services/api/queries';
import { ImportProgress } from './ImportProgress';
import { ImportFailure, ImportSuccess } from './ImportResult';
import type { ItemImport } from './itemImport';
import { ImportPreview } from './preview/ImportPreview';
import type { ImportUpload } from './useImportUpload';

const POLL_INTERVAL_MS = 700;

function isRunning({ status }: ItemImport): boolean {
  return status === 'analyzing' || status === 'importing';
}

export function ImportStatusView({ importId, upload }: { importId: string; upload: ImportUpload }): ReactElement {
  const { data: itemImport, error } = useApiQuery(
    '/item-imports/{id}',
    { path: { id: importId } },
    { shouldPoll: isRunning, pollIntervalMs: POLL_INTERVAL_MS },
  );

  if (itemImport?.status === 'failed' || hasErrorCode(error, 'not_found') || (error && !itemImport)) {
    return <ImportFailure upload={upload} />;
  }
  if (!itemImport) {
    return <ImportProgress step="analyzing" fraction={0} />;
  }
  if (itemImport.status === 'ready') {
    return <ImportPreview itemImport={itemImport} upload={upload} />;
  }
  if (itemImport.status === 'completed') {
    return <ImportSuccess itemImport={itemImport} />;
  }
  return (
    <ImportProgress
      step={itemImport.status}
      fraction={itemImport.processedCount / Math.max(itemImport.totalCount, 1)}
    />
  );
}
