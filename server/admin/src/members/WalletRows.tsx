import BoltOutlined from '@mui/icons-material/BoltOutlined';
import PaidOutlined from '@mui/icons-material/PaidOutlined';
import ReplayOutlined from '@mui/icons-material/ReplayOutlined';
import TuneOutlined from '@mui/icons-material/TuneOutlined';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { ListRow, RowNote, RowText } from '../lists/ListRow.tsx';
import { Badge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { CoinChange } from './CoinChange.tsx';

const TILES = {
  purchase: { icon: PaidOutlined, tone: 'success' },
  spend: { icon: BoltOutlined, tone: 'warning' },
  refund: { icon: ReplayOutlined, tone: 'secondary' },
  promotion_refund: { icon: ReplayOutlined, tone: 'success' },
  adjustment: { icon: TuneOutlined, tone: 'info' },
} as const;

export function TransactionRow({ entry }: { entry: Schemas['AdminCoinTransaction'] }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime, formatNumber } = useFormatters();
  const isCompleted = entry.status === 'completed';
  const { icon, tone } = TILES[entry.type];
  return (
    <ListRow
      tile={<IconTile icon={icon} tone={isCompleted ? tone : 'secondary'} />}
      title={translate(`users.transactionTypes.${entry.type}`, { coins: formatNumber(entry.coins) })}
      badges={
        <>
          {entry.status === 'pending' && <Badge labelKey="users.pending" tone="warning" />}
          {entry.failureReason && <Badge labelKey={`users.failureReasons.${entry.failureReason}`} tone="error" />}
          {entry.isUnpaid && <Badge labelKey="users.unpaid" />}
        </>
      }
      facts={[
        entry.priceAmount !== null && `${formatNumber(entry.priceAmount)} ${entry.currency}`,
        entry.paymentRef,
        formatDateTime(entry.createdAt),
      ]}
      actions={isCompleted && <CoinChange coins={entry.coins} />}
    >
      <RowText text={entry.promotionTargetName} />
      <RowNote labelKey="moderation.reason" text={entry.reason} />
    </ListRow>
  );
}

export function PromotionRow({ entry }: { entry: Schemas['AdminPromotion'] }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      tile={<IconTile {...TILES.spend} />}
      title={entry.targetName}
      badges={<Badge labelKey={`users.plans.${entry.plan}`} tone="warning" />}
      facts={[
        translate('banners.period', { start: formatDateTime(entry.startsAt), end: formatDateTime(entry.endsAt) }),
      ]}
      actions={<CoinChange coins={-entry.coinsSpent} />}
    />
  );
}
