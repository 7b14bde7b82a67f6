import { Stack } from '@mui/material';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowNote } from '../lists/ListRow.tsx';
import { DecisionButton, ReasonInput } from '../moderation/DecisionDialog.tsx';
import { Badge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { RequesterPanel, StorePanel } from './ComparisonPanels.tsx';

type StoreRequest = Schemas['AdminStoreRequest'];

const STATUS_TABS = {
  source: 'status',
  values: ['approved', 'rejected'],
  labelPrefix: 'storeRequests.tabs',
  defaultLabelKey: 'statuses.open',
};

/** `children` are the panels that an open request compares. */
interface RequestRowProps extends PropsWithChildren {
  resource: 'ownership-requests' | 'duplicate-reviews';
  request: StoreRequest;
  warnings?: ReactNode;
}

function RequestRow({ resource, request, warnings, children }: RequestRowProps): ReactElement {
  const { formatDateTime, formatNumber } = useFormatters();
  const { id, store, rejectedCount } = request;
  const isOpen = request.status === 'open';
  // Several members can request one store.
  const description = `${store.name} • ${request.requesterEmail}`;

  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS[resource]} imageUrl={store.thumbnailUrl} />}
      title={store.name}
      badges={isOpen && warnings}
      facts={[request.requesterName, request.requesterEmail, formatDateTime(request.createdAt)]}
      actions={
        isOpen && (
          <>
            <DecisionButton
              request={{ resource, id, action: 'reject' }}
              labelKey={`${resource}.reject`}
              description={description}
              color="error"
            >
              <ReasonInput />
            </DecisionButton>
            <DecisionButton
              request={{ resource, id, action: 'approve' }}
              labelKey={`${resource}.approve`}
              description={description}
              variant="contained"
            />
          </>
        )
      }
      details={
        isOpen && (
          <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1.5 }}>
            {children}
          </Stack>
        )
      }
    >
      <RowNote labelKey="storeRequests.note" text={request.note} />
      <RowNote labelKey="moderation.reason" text={request.reason} />
      {isOpen && rejectedCount > 0 && (
        <RowNote labelKey="storeRequests.rejectedCount" text={formatNumber(rejectedCount)} tone="warning" />
      )}
    </ListRow>
  );
}

function OwnershipRequestRow({ entry: request }: { entry: StoreRequest }): ReactElement {
  const warnings = (
    <>
      {request.store.ownerEmail && <Badge labelKey="storeRequests.hasOwner" tone="error" />}
      {request.openCount > 1 && <Badge labelKey="storeRequests.hasOtherRequests" tone="warning" />}
    </>
  );
  return (
    <RequestRow resource="ownership-requests" request={request} warnings={warnings}>
      <RequesterPanel request={request} />
      <StorePanel titleKey="storeRequests.listedStore" store={request.store} />
    </RequestRow>
  );
}

function DuplicateReviewRow({ entry: request }: { entry: StoreRequest }): ReactElement {
  return (
    <RequestRow resource="duplicate-reviews" request={request}>
      <StorePanel titleKey="storeRequests.fromMember" store={request.store} />
      {request.duplicateStore && <StorePanel titleKey="storeRequests.listedStore" store={request.duplicateStore} />}
    </RequestRow>
  );
}

export function OwnershipRequestList(): ReactElement {
  return <ListPage resource="ownership-requests" row={OwnershipRequestRow} tabs={STATUS_TABS} />;
}

export function DuplicateReviewList(): ReactElement {
  return <ListPage resource="duplicate-reviews" row={DuplicateReviewRow} tabs={STATUS_TABS} />;
}
