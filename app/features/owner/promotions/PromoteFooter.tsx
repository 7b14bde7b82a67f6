import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import type { PromotionPurchase } from './usePromotionPurchase';

interface PromoteFooterProps {
  planQuote: Schemas['PlanQuote'];
  /** `planQuote` belongs to the previously selected listing. */
  isOutdated: boolean;
  purchase: PromotionPurchase;
}

export function PromoteFooter({ planQuote, isOutdated, purchase }: PromoteFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useServices();

  // This precedes the balance check, because the unconfirmed request itself may have lowered the balance.
  if (purchase.retryAttempt) {
    return (
      <>
        <Notice tone="error" icon="cloud-off-outline" message={t('promotions.unconfirmed')} />
        <Button
          label={t('common.retry')}
          icon="refresh"
          isLoading={purchase.isPending}
          onPress={purchase.retryAttempt}
        />
      </>
    );
  }
  if (planQuote.balanceAfter < 0 && !purchase.isPending) {
    return (
      <>
        <Notice isAnnounced message={t('errors.insufficient_coins')} />
        <Button
          label={t(billing ? 'promotions.openWallet' : 'promotions.viewWallet')}
          icon="wallet-outline"
          onPress={() => navigation.navigate('Wallet', { requiredBalance: planQuote.coins })}
        />
      </>
    );
  }
  return (
    <Button
      label={t('promotions.confirm', { coins: t('wallet.coinCount', { count: planQuote.coins }) })}
      icon="lightning-bolt"
      isLoading={purchase.isPending || isOutdated}
      onPress={purchase.buyPromotion}
    />
  );
}
