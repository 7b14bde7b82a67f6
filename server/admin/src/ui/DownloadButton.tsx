import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';

import { fetchResponse, TRANSFER_TIMEOUT_MS } from '../api/httpClient.ts';
import { useErrorNotification } from '../api/useErrorNotification.ts';

/** A plain link cannot send the bearer token. */
async function downloadFile(path: string, fileName: string): Promise<void> {
  const response = await fetchResponse('GET', path, { timeoutMs: TRANSFER_TIMEOUT_MS });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function DownloadButton({
  path,
  fileName,
  children,
}: PropsWithChildren<{ path: string; fileName: string }>): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: () => downloadFile(path, fileName),
    onError: useErrorNotification(),
  });
  return (
    <Button variant="outlined" startIcon={<FileDownloadOutlined />} loading={isPending} onClick={() => mutate()}>
      {children}
    </Button>
  );
}
