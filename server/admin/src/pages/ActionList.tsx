import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import type { Tone } from '../appearance/palettes.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS, type ResourceName } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowNote, RowText } from '../lists/ListRow.tsx';
import { CoinChange } from '../members/CoinChange.tsx';
import { Badge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';

type AdminAction = Schemas['AdminAction'];

const ACTION_TONES: Record<AdminAction['action'], Tone> = {
  create: 'success',
  update: 'info',
  delete: 'error',
  undo: 'warning',
  hide: 'error',
  restore: 'success',
  suspend: 'error',
  adjust_coins: 'warning',
  resolve: 'success',
  dismiss: 'secondary',
  approve: 'success',
  reject: 'secondary',
  close: 'error',
  reopen: 'success',
  transfer: 'info',
  release: 'error',
  merge: 'info',
};

const TARGET_RESOURCES: Record<AdminAction['targetType'], ResourceName> = {
  import: 'store-imports',
  member: 'users',
  news: 'news',
  landmark: 'landmarks',
  banner: 'banners',
  store: 'stores',
  item: 'stores',
  offer: 'stores',
  rating: 'ratings',
  reply: 'ratings',
  appeal: 'appeals',
  report: 'reports',
  suggestion: 'suggestions',
  ownership_request: 'ownership-requests',
  duplicate_review: 'duplicate-reviews',
};

function ActionRow({ entry }: { entry: AdminAction }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const tone = ACTION_TONES[entry.action];
  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS[TARGET_RESOURCES[entry.targetType]]} tone={tone} />}
      title={translate(`actions.targetTypes.${entry.targetType}`)}
      badges={<Badge labelKey={`actions.types.${entry.action}`} tone={tone} />}
      facts={[entry.adminEmail, formatDateTime(entry.createdAt)]}
    >
      <RowText text={entry.targetTitle} />
      {entry.coins !== null && <CoinChange coins={entry.coins} />}
      <RowNote labelKey="moderation.reason" text={entry.reason} />
    </ListRow>
  );
}

export function ActionList(): ReactElement {
  return <ListPage resource="actions" row={ActionRow} />;
}
