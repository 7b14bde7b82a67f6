import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLogoutIfAccessDenied } from 'react-admin';

import { sendRequest } from '../api/httpClient.ts';
import type { Schemas } from '../api/types.ts';

export const UPLOAD_MUTATION_KEY = ['imageUpload'];

/** Uploads files in order and reports each URL at once, so that a failure keeps the files before it. */
export function useImageUpload(onUpload: (imageUrl: string) => void): UseMutationResult<void, Error, File[]> {
  const logoutIfAccessDenied = useLogoutIfAccessDenied();

  return useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    async mutationFn(files: File[]) {
      for (const file of files) {
        const body = new FormData();
        body.append('file', file);
        const { url } = await sendRequest<Schemas['Media']>('POST', '/media', { body });
        onUpload(url);
      }
    },
    onError: error => logoutIfAccessDenied(error),
  });
}
