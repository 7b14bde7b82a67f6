import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../services/services';
import { showToast } from '../../../ui/toast';
import { advanceUploadQueue, createQueuedPhoto, type FormPhoto } from './formPhotos';

interface PhotoActions {
  pickPhotos: () => Promise<void>;
  replacePhoto: (photo: FormPhoto) => void;
  removePhoto: (photo: FormPhoto) => void;
  makeCover: (photo: FormPhoto) => void;
}

export function usePhotoActions(
  photos: FormPhoto[],
  onChange: (photos: FormPhoto[]) => void,
  maxCount: number,
): PhotoActions {
  const { t } = useTranslation();
  const { imagePicker } = useServices();

  // An upload settles long after the render that started it, and two can settle between renders.
  const latestPhotosRef = useRef(photos);
  useLayoutEffect(() => {
    latestPhotosRef.current = photos;
  }, [photos]);

  function updatePhotos(computePhotos: (latestPhotos: FormPhoto[]) => FormPhoto[]): void {
    latestPhotosRef.current = advanceUploadQueue(computePhotos(latestPhotosRef.current));
    onChange(latestPhotosRef.current);
  }

  async function pickPhotos(): Promise<void> {
    try {
      const images = await imagePicker.pickImages(maxCount - photos.length);
      if (images.length > 0) {
        updatePhotos(latestPhotos => [...latestPhotos, ...images.map(createQueuedPhoto)]);
      }
    } catch {
      showToast(t('photos.pickerFailed'), 'error');
    }
  }

  return {
    pickPhotos,
    replacePhoto: photo =>
      updatePhotos(latestPhotos => latestPhotos.map(other => (other.id === photo.id ? photo : other))),
    removePhoto: photo => updatePhotos(latestPhotos => latestPhotos.filter(({ id }) => id !== photo.id)),
    makeCover: photo => updatePhotos(latestPhotos => [photo, ...latestPhotos.filter(({ id }) => id !== photo.id)]),
  };
}
