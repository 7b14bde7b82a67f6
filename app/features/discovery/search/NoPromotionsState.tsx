import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';

export function NoPromotionsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="megaphone"
      title={t('discovery.noPromotionsTitle')}
      message={t('discovery.noPromotionsMessage')}
    >
      <Button
        label={t('discovery.findStores')}
        icon="magnify"
        onPress={() => navigation.navigate('Search', { startsWith: 'results' })}
      />
    </EmptyState>
  );
}
