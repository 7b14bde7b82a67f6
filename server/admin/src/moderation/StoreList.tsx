import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowNote, RowText } from '../lists/ListRow.tsx';
import { buildSearchPath } from '../lists/searchPath.ts';
import { MemberLink } from '../members/MemberLink.tsx';
import { StoreMenu } from '../stores/StoreMenu.tsx';
import { Badge, StatusBadge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { VisibilityButton } from './VisibilityButton.tsx';

type Store = Schemas['AdminStore'];

const STATUSES: Store['status'][] = ['published', 'draft', 'hidden'];

function StoreActions({ store }: { store: Store }): ReactElement {
  const translate = useTranslate();
  if (store.mergedIntoId) {
    return (
      <Button color="secondary" href={`/share/stores/${store.mergedIntoId}`} target="_blank">
        {translate('storeActions.openRemainingStore')}
      </Button>
    );
  }
  return (
    <>
      {store.status === 'published' && (
        <Button color="secondary" href={`/share/stores/${store.id}`} target="_blank">
          {translate('stores.openPage')}
        </Button>
      )}
      <MemberLink memberId={store.ownerId} labelKey="users.owner" />
      <Button color="secondary" component={Link} to={buildSearchPath('ratings', store.id)}>
        {translate('stores.showRatings')}
      </Button>
      <VisibilityButton resource="stores" id={store.id} description={store.name} isHidden={store.status === 'hidden'} />
      <StoreMenu store={store} />
    </>
  );
}

export function StoreRow({ entry: store }: { entry: Store }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime, formatNumber } = useFormatters();
  const ratingSummary = store.ratingCount > 0 && `★ ${store.ratingAvg.toFixed(1)} (${formatNumber(store.ratingCount)})`;
  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS.stores} imageUrl={store.thumbnailUrl} />}
      title={store.name}
      badges={
        <>
          {(!store.closedAt || store.status === 'hidden') && <StatusBadge status={store.status} />}
          {store.closedAt && (
            <Badge labelKey={`storeActions.${store.mergedIntoId ? 'merged' : 'closed'}`} tone="warning" />
          )}
        </>
      }
      facts={[
        ratingSummary,
        store.ownerName ?? translate('stores.unclaimed'),
        store.ownerEmail,
        formatDateTime(store.createdAt),
      ]}
      actions={<StoreActions store={store} />}
    >
      <RowText text={store.address} />
      {/* Only a published store has a public page on which to read its description. */}
      {store.status !== 'published' && <RowText text={store.description} />}
      <RowNote labelKey="moderation.hiddenReason" text={store.hiddenReason} tone="error" />
    </ListRow>
  );
}

export function StoreList(): ReactElement {
  return (
    <ListPage
      resource="stores"
      row={StoreRow}
      tabs={{ source: 'status', values: STATUSES, labelPrefix: 'statuses' }}
      isSearchable
    />
  );
}
