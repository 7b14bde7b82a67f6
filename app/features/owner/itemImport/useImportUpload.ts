import { noop, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { usePrimeQuery } from '../../../services/api/queries';
import type { PickedFile } from '../../../services/device/filePicker/filePicker';
import { useServices } from '../../../services/services';
import { getCountryCurrency } from '../itemManagement/currencyLookup';

/** The server reads the file before it responds, and gives up after 60 seconds. */
const UPLOAD_TIMEOUT_MS = 75_000;

interface UploadSettings {
  currency?: string | null;
  encoding?: Schemas['ImportEncoding'];
}

export interface ImportUpload {
  /** That of the last successful upload. */
  importId?: string;
  /** From 0 to 1 during an upload, and otherwise `null`. */
  progress: number | null;
  error: unknown;
  chooseFile: () => void;
  /** The server does not keep the file, so another encoding needs another upload. */
  repeatUpload: (settings: UploadSettings) => void;
}

export function useImportUpload(storeId: string): ImportUpload {
  const api = useApi();
  const { filePicker } = useServices();
  const primeQuery = usePrimeQuery();
  const invalidateItems = useInvalidateQueries('item');
  const [upload, setUpload] = useState<{ file: PickedFile; importId: string }>();
  const [progress, setProgress] = useState(0);

  async function fetchStoreCurrency(): Promise<string> {
    const path = { id: storeId };
    const { data: items } = await api.get('/stores/{id}/items', { path, query: { limit: 1 } });
    return items[0]?.currency ?? getCountryCurrency((await api.get('/stores/{id}', { path })).countryCode);
  }

  const uploadMutation = useMutation({
    async mutationFn({ file, currency, encoding }: UploadSettings & { file: PickedFile }) {
      setProgress(0);
      const fields = { currency: currency ?? (await fetchStoreCurrency()), ...(encoding && { encoding }) };
      const itemImport = await api.uploadItemFile(storeId, file, {
        fields,
        onProgress: setProgress,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
      primeQuery('/item-imports/{id}', { path: { id: itemImport.id } }, itemImport);
      setUpload({ file, importId: itemImport.id });
    },
    // The screen shows the error for as long as the owner needs to read how to repair the file.
    onError: noop,
  });

  const pickMutation = useMutation({
    mutationFn: () => filePicker.pickSpreadsheet(),
    onSuccess: file => file && uploadMutation.mutate({ file }),
  });

  // Discards a preview that was left or replaced. The server keeps a confirmed import, which has changed items.
  useEffect(
    () => () => {
      if (upload) {
        api.delete('/item-imports/{id}', { path: { id: upload.importId } }).catch(noop);
        invalidateItems();
      }
    },
    [api, invalidateItems, upload],
  );

  return {
    importId: upload?.importId,
    progress: uploadMutation.isPending ? progress : null,
    error: uploadMutation.error,
    chooseFile: () => pickMutation.mutate(),
    repeatUpload: settings => upload && uploadMutation.mutate({ ...settings, file: upload.file }),
  };
}
