import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowNote } from '../lists/ListRow.tsx';
import { ModerationButton } from '../moderation/ModerationButton.tsx';
import { Badge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { SuggestedFieldsTable } from './SuggestedFieldsTable.tsx';

type Suggestion = Schemas['AdminSuggestion'];

const QUEUE_TABS = {
  source: 'queue',
  values: ['owner', 'decided'],
  labelPrefix: 'suggestions.queues',
  defaultLabelKey: 'suggestions.queues.administrator',
};

function SuggestionActions({ suggestion: { id, kind, storeId } }: { suggestion: Suggestion }): ReactElement {
  const translate = useTranslate();
  const isClosure = kind === 'closed';
  return (
    <>
      {storeId && (
        <Button color="secondary" href={`/share/stores/${storeId}`} target="_blank">
          {translate('stores.openPage')}
        </Button>
      )}
      <ModerationButton resource="suggestions" id={id} action="reject" color="secondary">
        {translate('suggestions.reject')}
      </ModerationButton>
      <ModerationButton
        resource="suggestions"
        id={id}
        action="approve"
        variant="contained"
        color={isClosure ? 'error' : 'primary'}
      >
        {translate(isClosure ? 'suggestions.acceptClosure' : 'suggestions.accept')}
      </ModerationButton>
    </>
  );
}

function SuggestionRow({ entry: suggestion }: { entry: Suggestion }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime, formatNumber } = useFormatters();
  const { kind, status, ownerDeadline, isAwaitingOwner, memberCount } = suggestion;
  const isDecidable = status === 'open' && !isAwaitingOwner;
  const authorRecord = translate('suggestions.authorRecord', {
    acceptedCount: suggestion.authorAcceptedCount,
    rejectedCount: suggestion.authorRejectedCount,
  });

  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS.suggestions} />}
      title={suggestion.storeName}
      badges={
        <>
          <Badge labelKey={`suggestions.kinds.${kind}`} tone={kind === 'closed' ? 'error' : 'info'} />
          {isDecidable && ownerDeadline && <Badge labelKey="suggestions.unanswered" tone="warning" />}
          {status !== 'open' && (
            <Badge labelKey={`suggestions.outcomes.${status}`} tone={status === 'accepted' ? 'success' : 'secondary'} />
          )}
        </>
      }
      facts={[suggestion.authorName, suggestion.authorEmail, authorRecord, formatDateTime(suggestion.createdAt)]}
      actions={isDecidable && <SuggestionActions suggestion={suggestion} />}
    >
      <SuggestedFieldsTable suggestion={suggestion} />
      <RowNote labelKey="suggestions.listedStore" text={suggestion.listedStoreName} tone="warning" />
      {memberCount > 1 && <RowNote labelKey="suggestions.memberCount" text={formatNumber(memberCount)} />}
      {isAwaitingOwner && (
        <RowNote labelKey="suggestions.ownerDeadline" text={ownerDeadline && formatDateTime(ownerDeadline)} />
      )}
    </ListRow>
  );
}

export function SuggestionList(): ReactElement {
  return <ListPage resource="suggestions" row={SuggestionRow} tabs={QUEUE_TABS} />;
}
