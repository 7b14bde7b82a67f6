import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { useApi } from '../../../services/api/apiClient';
import type { FormPhoto } from './formPhotos';

/** Uploads `photo` while its status is 'uploading', and returns the progress from 0 to 1. Unmounting aborts the upload. */
export function usePhotoUpload(photo: FormPhoto, onSettled: (photo: FormPhoto) => void): number {
  const api = useApi();
  const [progress, setProgress] = useState(0);

  const uploadPhoto = useEffectEvent(async (signal: AbortSignal) => {
    if (photo.status !== 'uploading') {
      return;
    }
    setProgress(0);
    try {
      const { url } = await api.uploadPhoto(photo.image, { onProgress: setProgress, signal });
      onSettled({ id: photo.id, previewUrl: photo.previewUrl, status: 'uploaded', url });
    } catch (error) {
      if (!signal.aborted) {
        onSettled({ ...photo, status: 'failed', errorMessage: getErrorMessage(error) });
      }
    }
  });

  useEffect(() => {
    const abortController = new AbortController();
    uploadPhoto(abortController.signal);
    return () => abortController.abort();
  }, [photo.status]);

  return progress;
}
