import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';

interface EarlierPromotionProps {
  promotion: Schemas['Promotion'];
  onDismiss: () => void;
}

/** Says that an unconfirmed attempt succeeded, before the owner can pay for another promotion. */
export function EarlierPromotion({ promotion, onDismiss }: EarlierPromotionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const message = t('promotions.earlierMessage', {
    name: isolateText(promotion.targetName),
    coins: t('wallet.coinCount', { count: promotion.coinsSpent }),
    date: formatDate(promotion.endsAt, 'd MMMM'),
  });

  return (
    <EmptyState illustration="megaphone" title={t('promotions.earlierTitle')} message={message}>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Button label={t('promotions.buyAnother')} variant="text" onPress={onDismiss} />
    </EmptyState>
  );
}
