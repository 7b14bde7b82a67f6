import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../ui/states/EmptyState';
import { FindStoresButton } from '../../marketplace/stores/FindStoresButton';

export function NoPromotionsState(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="megaphone"
      title={t('discovery.noPromotionsTitle')}
      message={t('discovery.noPromotionsMessage')}
    >
      <FindStoresButton />
    </EmptyState>
  );
}
