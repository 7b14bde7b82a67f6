import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useRequestPosition } from '../../location/useRequestPosition';

/** Shows its failure in a notice, because the sheet around it covers a toast. */
export function LocateButton({ onLocated }: { onLocated: (position: Coordinates) => void }): ReactElement {
  const { t } = useTranslation();
  const locateMutation = useMutation({
    mutationFn: useRequestPosition(),
    onSuccess: position => position && onLocated(position),
  });

  return (
    <>
      <Button
        label={t('storeForm.position.useMyLocation')}
        icon="crosshairs-gps"
        variant="tonal"
        size="small"
        isLoading={locateMutation.isPending}
        onPress={locateMutation.mutate}
      />
      {locateMutation.data === null && <Notice message={t('storeForm.position.locationFailed')} />}
    </>
  );
}
