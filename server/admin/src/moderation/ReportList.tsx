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
import { Badge, StatusBadge } from '../ui/Badge.tsx';
import { EditLink } from '../ui/EditLink.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { PhotoLinks } from '../ui/PhotoLinks.tsx';
import { EditingManagers } from './EditingManagers.tsx';
import { ModerationButton } from './ModerationButton.tsx';
import { Stars } from './Stars.tsx';
import { VisibilityButton } from './VisibilityButton.tsx';

type Report = Schemas['AdminReport'];

const STATUS_TABS = { source: 'status', values: ['closed'], labelPrefix: 'statuses', defaultLabelKey: 'statuses.open' };

const HIDEABLE_RESOURCES = {
  store: 'stores',
  item: 'items',
  offer: 'offers',
  rating: 'ratings',
  reply: 'replies',
} as const;

/** Any other target is a store's content, which counts as its owner's. */
const MEMBER_LABEL_KEYS: Partial<Record<Report['targetType'], string>> = {
  member: 'users.member',
  rating: 'users.author',
};

function getNoteLabelKey({ reason, isAutomatic }: Report): string {
  if (reason === 'hidden_copy') {
    return 'reports.earlierReason';
  }
  return isAutomatic ? 'reports.finding' : 'reports.note';
}

function TargetAction({ report: { targetType, targetId, target } }: { report: Report }): ReactElement | null {
  if (targetType === 'member') {
    return null;
  }
  if (targetType === 'banner') {
    return <EditLink path={`/banners/${targetId}`} />;
  }

  const isUntitled = targetType === 'rating' || targetType === 'reply';
  return (
    <VisibilityButton
      resource={HIDEABLE_RESOURCES[targetType]}
      id={targetId}
      description={(isUntitled && target.currentText) || target.currentTitle}
      isHidden={target.isHidden}
    />
  );
}

function ReportActions({ report }: { report: Report }): ReactElement {
  const translate = useTranslate();
  const closingActions = report.resolution ? [] : (['dismiss', 'resolve'] as const);
  return (
    <>
      <MemberLink memberId={report.target.authorId} labelKey={MEMBER_LABEL_KEYS[report.targetType] ?? 'users.owner'} />
      {report.targetType === 'store' && !report.target.isDeleted && (
        <Button color="secondary" component={Link} to={buildSearchPath('stores', report.targetId)}>
          {translate('reports.openStore')}
        </Button>
      )}
      {closingActions.map(action => (
        <ModerationButton key={action} resource="reports" id={report.id} action={action} color="secondary">
          {translate(`reports.${action}`)}
        </ModerationButton>
      ))}
      {!report.target.isDeleted && <TargetAction report={report} />}
    </>
  );
}

export function ReportRow({ entry: report }: { entry: Report }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const { target } = report;
  const anonymousName = translate(report.isAutomatic ? 'reports.automatic' : 'list.visitor');
  const reporter = `${translate('reports.reporter')}: ${report.notifierName ?? report.reporterName ?? anonymousName}`;
  const changedTexts = [
    target.currentTitle !== target.title && target.currentTitle,
    target.currentText !== target.text && target.currentText,
  ];

  return (
    <ListRow
      tile={
        <IconTile icon={RESOURCE_ICONS.reports} imageUrl={target.photos.length === 0 ? target.thumbnailUrl : null} />
      }
      title={target.title ?? translate(report.targetType === 'banner' ? 'banners.untitled' : 'reports.erased')}
      badges={
        <>
          {target.stars !== null && <Stars value={target.stars} />}
          <Badge labelKey={`reports.targetTypes.${report.targetType}`} />
          <Badge
            labelKey={`reports.reasons.${report.reason}`}
            tone={report.reason === 'illegal' ? 'error' : 'warning'}
          />
          {report.resolution && <StatusBadge status={report.resolution} />}
          {target.isHidden && (
            <Badge labelKey={report.targetType === 'member' ? 'users.suspended' : 'statuses.hidden'} tone="error" />
          )}
          {target.isDeleted && <Badge labelKey="reports.deleted" />}
        </>
      }
      facts={[
        target.storeName !== target.title && target.storeName,
        target.authorEmail,
        reporter,
        report.notifierEmail,
        formatDateTime(report.createdAt),
      ]}
      actions={<ReportActions report={report} />}
    >
      <RowText text={target.text} />
      <PhotoLinks urls={target.photos} />
      <RowNote labelKey="reports.currentText" text={changedTexts.filter(Boolean).join('\n')} />
      <RowNote labelKey="reports.answeredReview" text={target.reviewText} />
      <RowNote labelKey="moderation.storeReply" text={target.replyText} />
      <RowNote labelKey={getNoteLabelKey(report)} text={report.note} />
      <EditingManagers report={report} />
    </ListRow>
  );
}

export function ReportList(): ReactElement {
  return <ListPage resource="reports" row={ReportRow} tabs={STATUS_TABS} />;
}
