import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { EditLink } from '../content/EditLink.tsx';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowNote, RowText } from '../lists/ListRow.tsx';
import { Badge, StatusBadge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { ModerationButton } from './ModerationButton.tsx';
import { Stars } from './Stars.tsx';
import { VisibilityButton } from './VisibilityButton.tsx';

type Report = Schemas['AdminReport'];

const STATUS_TABS = { source: 'status', values: ['closed'], labelPrefix: 'statuses', defaultLabelKey: 'statuses.open' };

/** An item has no status of its own, so its report offers to hide its store. */
function TargetAction({ report: { targetType, targetId, target } }: { report: Report }): ReactElement {
  if (targetType === 'rating') {
    return (
      <VisibilityButton
        resource="ratings"
        id={targetId}
        description={target.text || target.title}
        isHidden={target.isHidden}
      />
    );
  }
  if (target.storeId) {
    return (
      <VisibilityButton
        resource="stores"
        id={target.storeId}
        description={target.storeName}
        isHidden={target.isHidden}
      />
    );
  }
  return <EditLink path={`/banners/${targetId}`} />;
}

function ReportActions({ report }: { report: Report }): ReactElement {
  const translate = useTranslate();
  const closingActions = report.resolution ? [] : (['dismiss', 'resolve'] as const);
  return (
    <>
      {closingActions.map(action => (
        <ModerationButton key={action} resource="reports" id={report.id} action={action} color="secondary">
          {translate(`reports.${action}`)}
        </ModerationButton>
      ))}
      <TargetAction report={report} />
    </>
  );
}

export function ReportRow({ entry: report }: { entry: Report }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const { target } = report;
  const reporter = `${translate('reports.reporter')}: ${report.reporterName ?? translate('list.visitor')}`;

  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS.reports} imageUrl={target.thumbnailUrl} />}
      title={target.title ?? translate('banners.untitled')}
      badges={
        <>
          {target.stars !== null && <Stars value={target.stars} />}
          <Badge labelKey={`reports.targetTypes.${report.targetType}`} />
          <Badge labelKey={`reports.reasons.${report.reason}`} tone="warning" />
          {report.resolution && <StatusBadge status={report.resolution} />}
          {target.isHidden && <StatusBadge status="hidden" />}
        </>
      }
      facts={[report.targetType !== 'store' && target.storeName, reporter, formatDateTime(report.createdAt)]}
      actions={<ReportActions report={report} />}
    >
      <RowText text={target.text} />
      <RowNote labelKey="moderation.ownerReply" text={target.replyText} />
      <RowNote labelKey="reports.note" text={report.note} />
    </ListRow>
  );
}

export function ReportList(): ReactElement {
  return <ListPage resource="reports" row={ReportRow} tabs={STATUS_TABS} />;
}
