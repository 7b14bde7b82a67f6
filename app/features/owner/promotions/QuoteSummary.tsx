import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Divider } from '../../../ui/Divider';
import { KeyValueRow } from '../../../ui/KeyValueRow';
import { formatCoinBalance } from '../wallet/coinAmounts';

interface QuoteSummaryProps {
  quote: Schemas['PromotionQuote'];
  planQuote: Schemas['PlanQuote'];
}

export function QuoteSummary({ quote, planQuote: { balanceAfter, endsAt } }: QuoteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isAffordable = balanceAfter >= 0;

  return (
    <View>
      <KeyValueRow
        label={t('promotions.balance')}
        value={`${formatCoinBalance(quote.coinBalance)} ${t('wallet.coinUnit', { count: quote.coinBalance })}`}
      />
      <Divider />
      <KeyValueRow
        label={t(isAffordable ? 'promotions.balanceAfter' : 'promotions.missingCoins')}
        value={t('wallet.coinCount', { count: Math.abs(balanceAfter) })}
        valueColor={isAffordable ? 'text' : 'error'}
      />
      <Divider />
      <KeyValueRow
        label={t(quote.isPromoted ? 'promotions.extendedUntil' : 'promotions.endsAt')}
        value={formatDate(endsAt, t('promotions.endTimePattern'))}
      />
    </View>
  );
}
