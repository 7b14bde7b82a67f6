import type { ReactElement } from 'react';

import type { StackScreenProps } from '../../../navigation/routes';
import { ImportProgress } from './ImportProgress';
import { ImportStart } from './ImportStart';
import { ImportStatusView } from './ImportStatusView';
import { useImportUpload } from './useImportUpload';

export function ItemImportScreen({ route }: StackScreenProps<'ItemImport'>): ReactElement {
  const { storeId } = route.params;
  const upload = useImportUpload(storeId);

  if (upload.progress === 1) {
    return <ImportProgress step="analyzing" fraction={0} />;
  }
  if (upload.progress !== null) {
    return <ImportProgress step="uploading" fraction={upload.progress} />;
  }
  if (upload.importId === undefined) {
    return <ImportStart storeId={storeId} upload={upload} />;
  }
  return <ImportStatusView importId={upload.importId} upload={upload} />;
}
