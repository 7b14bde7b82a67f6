import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { RowCardSkeleton } from '../../../ui/states/RowCardSkeleton';

/** What a screen shows while useSearchOrigin returns `null`. */
export function NoOriginState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocating = useAppSelector(state => state.location.device.status === 'locating');

  if (isLocating) {
    return <RowCardSkeleton />;
  }
  return (
    <EmptyState
      illustration="compass"
      title={t('location.noOriginTitle')}
      message={t('location.noOriginMessage')}
      isCompact={isCompact}
    >
      <Button
        label={t('location.chooseCity')}
        icon="map-marker-outline"
        onPress={() => navigation.navigate('CityPicker', { purpose: 'browse' })}
      />
    </EmptyState>
  );
}
