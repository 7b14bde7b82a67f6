import type { FieldPathByValue, FieldValues, PathValue, UseFormReturn } from 'react-hook-form';

import { advanceUploadQueue, type FormPhoto } from './formPhotos';

export function retryFailedUploads<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: FieldPathByValue<Values, FormPhoto[]>,
): void {
  const photos: FormPhoto[] = form.getValues(name);
  const requeuedPhotos = photos.map((photo): FormPhoto =>
    photo.status === 'failed' ? { ...photo, status: 'queued' } : photo,
  );
  form.setValue(name, advanceUploadQueue(requeuedPhotos) as PathValue<Values, typeof name>);
}

/** Resolves once each photo of the field is uploaded or has failed. */
export function waitForUploads<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: FieldPathByValue<Values, FormPhoto[]>,
): Promise<void> {
  return new Promise(resolve => {
    function resolveIfSettled(): void {
      const photos: FormPhoto[] = form.getValues(name);
      if (photos.every(({ status }) => status === 'uploaded' || status === 'failed')) {
        subscription.unsubscribe();
        resolve();
      }
    }

    const subscription = form.watch(resolveIfSettled);
    resolveIfSettled();
  });
}
