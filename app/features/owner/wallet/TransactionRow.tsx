import { isThisYear } from 'date-fns/isThisYear';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { useIsTextLarge } from '../../../ui/fontScale';
import type { IconName } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { MetaRow } from '../../../ui/MetaRow';
import { Skeleton, SkeletonBlock } from '../../../ui/states/Skeleton';
import { Text } from '../../../ui/Text';
import { createThemedStyles, spacing, type Tone } from '../../../ui/theme';
import { formatCoinChange } from './coinAmounts';

type Transaction = Schemas['CoinTransaction'];

/** A completed transaction has the tile of its type, and any other that of its status. */
const TILES = {
  purchase: { icon: 'plus', tone: 'success' },
  spend: { icon: 'lightning-bolt', tone: 'warning' },
  refund: { icon: 'cash-refund', tone: 'neutral' },
  promotion_refund: { icon: 'cash-refund', tone: 'success' },
  adjustment: { icon: 'plus-minus-variant', tone: 'landmark' },
  pending: { icon: 'clock-outline', tone: 'neutral' },
  failed: { icon: 'close', tone: 'error' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getTitle({ type, coins, promotionPlan }: Transaction, t: TFunction): string {
  switch (type) {
    case 'purchase':
      return t('wallet.purchase', { coins: t('wallet.coinCount', { count: coins }) });
    case 'spend':
      return t(promotionPlan ? `wallet.plans.${promotionPlan}` : 'wallet.promotion');
    case 'refund':
      return t(coins < 0 ? 'wallet.refund' : 'wallet.refundReversal');
    case 'promotion_refund':
      return t('wallet.promotionRefund');
    case 'adjustment':
      return t('wallet.adjustment');
  }
}

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { formatDate, formatPrice } = useFormatters();
  const { type, status, coins, createdAt, failureReason, priceAmount, currency, promotionTargetName } = transaction;
  const price = priceAmount !== null && currency !== null ? formatPrice(priceAmount, currency) : null;

  return (
    <View accessible style={styles.row}>
      {!isTextLarge && <IconTile {...TILES[status === 'completed' ? type : status]} />}
      <View style={styles.description}>
        <Text variant="label">{getTitle(transaction, t)}</Text>
        {transaction.reason && <Text variant="caption">{transaction.reason}</Text>}
        <MetaRow>
          {formatDate(createdAt, isThisYear(createdAt) ? 'd MMMM' : undefined)}
          {failureReason ? t(`wallet.failureReasons.${failureReason}`) : price}
          {promotionTargetName && isolateText(promotionTargetName)}
        </MetaRow>
      </View>
      {status === 'completed' ? (
        <Text variant="subtitle" color={coins > 0 ? 'success' : 'text'}>
          {formatCoinChange(coins)}
        </Text>
      ) : (
        <Text variant="caption" weight="semiBold" color={status === 'failed' ? 'error' : 'warning'}>
          {t(`wallet.statuses.${status}`)}
        </Text>
      )}
    </View>
  );
}

export function TransactionListSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <Skeleton style={styles.skeleton}>
      {[0, 1, 2, 3].map(index => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <View style={styles.skeletonLines}>
            <SkeletonBlock width="55%" height={12} />
            <SkeletonBlock width="35%" height={10} />
          </View>
          <SkeletonBlock width={36} height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  description: { flex: 1 },
  skeleton: { paddingHorizontal: spacing.lg },
  skeletonLines: { flex: 1, gap: spacing.sm },
}));
