import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { useRefreshScreen } from '../../../services/api/invalidation';
import { usePagedApiQuery } from '../../../services/api/queries';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { TabStrip } from '../../../ui/TabStrip';
import { spacing } from '../../../ui/theme';
import { BalanceCard } from './BalanceCard';
import { TopUpSection } from './TopUpSection';
import { TransactionListSkeleton, TransactionRow } from './TransactionRow';
import { useFlushReceiptQueue, useHasQueuedReceipts } from './useReceiptQueue';
import { useRequiredBalance } from './useRequiredBalance';

type HistoryFilter = Schemas['WalletHistoryFilter'];

const HISTORY_FILTERS: HistoryFilter[] = ['all', 'purchases', 'promotions'];

export function WalletScreen({ route }: StackScreenProps<'Wallet'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const historyQuery = usePagedApiQuery('/wallet/transactions', { query: { filter } });
  const hasQueuedReceipts = useHasQueuedReceipts();
  const flushQueue = useFlushReceiptQueue();
  const refreshScreen = useRefreshScreen();
  const missingCoins = useRequiredBalance(route.params?.requiredBalance);

  return (
    <Screen title={t('wallet.title')}>
      <PaginatedList
        query={historyQuery}
        onRefresh={() => Promise.all([flushQueue(), refreshScreen()])}
        header={
          <View>
            <View style={styles.summary}>
              <BalanceCard />
              {hasQueuedReceipts && <Notice icon="clock-outline" isAnnounced message={t('wallet.waitingNotice')} />}
              <TopUpSection missingCoins={missingCoins} />
            </View>
            <TabStrip
              options={HISTORY_FILTERS.map(value => ({ value, label: t(`wallet.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        rowGap={0}
        renderItem={transaction => <TransactionRow transaction={transaction} />}
        skeleton={<TransactionListSkeleton />}
        emptyState={
          <EmptyState
            illustration={filter === 'promotions' ? 'megaphone' : 'purse'}
            title={t(`wallet.emptyTitles.${filter}`)}
            message={t(`wallet.emptyMessages.${filter}`)}
            isCompact
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
