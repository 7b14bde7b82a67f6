import type { ReactElement } from 'react';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { Notice } from '../../../ui/Notice';
import type { ImportUpload } from './useImportUpload';

export function UploadErrorNotice({ upload }: { upload: ImportUpload }): ReactElement | null {
  return upload.error ? <Notice tone="error" message={getErrorMessage(upload.error)} /> : null;
}
