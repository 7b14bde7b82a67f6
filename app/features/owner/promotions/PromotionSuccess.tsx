import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';

interface PromotionSuccessProps {
  promotion: Schemas['Promotion'];
  storeId: string;
}

export function PromotionSuccess({ promotion, storeId }: PromotionSuccessProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const message = t('promotions.successMessage', {
    name: isolateText(promotion.targetName),
    date: formatDate(promotion.endsAt, 'd MMMM'),
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <EmptyState illustration="megaphone" title={t('promotions.successTitle')} message={message}>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Button
        label={t('promotions.viewAnalytics')}
        variant="text"
        onPress={() => navigation.dispatch(StackActions.replace('Analytics', { storeId }))}
      />
    </EmptyState>
  );
}
