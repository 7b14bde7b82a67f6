import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowNote, RowText } from '../lists/ListRow.tsx';
import { MemberLink } from '../members/MemberLink.tsx';
import { Badge, StatusBadge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { ModerationButton } from './ModerationButton.tsx';
import { Stars } from './Stars.tsx';
import { VisibilityButton } from './VisibilityButton.tsx';

type Rating = Schemas['AdminRating'];

const STATUSES: Rating['status'][] = ['pending', 'visible', 'hidden'];

export function RatingRow({ entry: rating }: { entry: Rating }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const isHidden = rating.status === 'hidden';
  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS.ratings} tone="warning" />}
      title={rating.authorName}
      badges={
        <>
          <Stars value={rating.stars} />
          {isHidden && <StatusBadge status="hidden" />}
          {rating.status === 'pending' && <StatusBadge status="pending" />}
          {rating.replyStatus === 'pending' && <Badge labelKey="ratings.pendingReply" tone="warning" />}
        </>
      }
      facts={[rating.storeName, rating.itemTitle, rating.authorEmail, formatDateTime(rating.createdAt)]}
      actions={
        <>
          <MemberLink memberId={rating.authorId} labelKey="ratings.reviewer" />
          {rating.status === 'pending' && (
            <ModerationButton
              resource="ratings"
              id={rating.id}
              action="approve"
              body={{ text: rating.text }}
              variant="outlined"
              color="success"
            >
              {translate('ratings.approve')}
            </ModerationButton>
          )}
          {rating.replyStatus === 'pending' && (
            <ModerationButton
              resource="replies"
              id={rating.id}
              action="approve"
              body={{ text: rating.replyText }}
              variant="outlined"
              color="success"
            >
              {translate('ratings.approveReply')}
            </ModerationButton>
          )}
          {rating.replyText && (
            <VisibilityButton
              resource="replies"
              id={rating.id}
              description={rating.replyText}
              isHidden={rating.replyStatus === 'hidden'}
            />
          )}
          <VisibilityButton
            resource="ratings"
            id={rating.id}
            description={rating.text || rating.authorName}
            isHidden={isHidden}
          />
        </>
      }
    >
      <RowText text={rating.text} />
      <RowNote labelKey="moderation.storeReply" text={rating.replyText} />
      <RowNote labelKey="moderation.replyHiddenReason" text={rating.replyHiddenReason} tone="error" />
      <RowNote labelKey="moderation.hiddenReason" text={rating.hiddenReason} tone="error" />
    </ListRow>
  );
}

export function RatingList(): ReactElement {
  return (
    <ListPage
      resource="ratings"
      row={RatingRow}
      tabs={{ source: 'status', values: STATUSES, labelPrefix: 'statuses' }}
      isSearchable
    />
  );
}
