import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '../../../../services/device/geolocation/geolocation';
import { useServices } from '../../../../services/services';
import { useAppSelector } from '../../../../state/hooks';
import { Button } from '../../../../ui/Button';
import { Notice } from '../../../../ui/Notice';
import { TextLink } from '../../../../ui/TextLink';
import { useRequestPosition } from '../../../common/location/useRequestPosition';

interface LocateButtonProps {
  onLocated: (position: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows its failure in a notice, because the sheet around it covers a toast. */
export function LocateButton({ onLocated, style }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const isDenied = useAppSelector(state => state.location.device.status === 'denied');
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
        style={style}
      />
      {locateMutation.data === null && (
        <Notice
          isAnnounced
          message={t('storeForm.position.locationFailed')}
          action={isDenied && <TextLink label={t('common.openSettings')} onPress={permissions.openSettings} />}
        />
      )}
    </>
  );
}
