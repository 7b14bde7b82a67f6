import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiQuery } from '../../../services/api/queries';
import { Notice } from '../../../ui/Notice';
import { TextLink } from '../../../ui/TextLink';
import { type AnalyticsDay, comparePromotedDays } from './statistics';

/** Tells the owner what promotions achieved in `days`, or suggests one to a store without views. */
export function PromotionInsight({ storeId, days }: { storeId: string; days: AnalyticsDay[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPromote = useApiQuery('/stores/{id}', { path: { id: storeId } }).data?.allowedActions.includes('promote');

  if (canPromote && days.every(day => day.views === 0 && !day.isPromoted)) {
    return (
      <Notice
        tone="neutral"
        icon="lightbulb-on-outline"
        message={t('analytics.noViews')}
        action={
          <TextLink label={t('promotions.promote')} onPress={() => navigation.navigate('Promote', { storeId })} />
        }
      />
    );
  }

  const averages = comparePromotedDays(days);
  return averages && <Notice icon="lightning-bolt" message={t('analytics.promotionComparison', averages)} />;
}
