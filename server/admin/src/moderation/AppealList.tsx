import type { ReactElement } from 'react';
import { required, TextInput } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowNote, RowText } from '../lists/ListRow.tsx';
import { MemberLink } from '../members/MemberLink.tsx';
import { Badge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { PhotoLinks } from '../ui/PhotoLinks.tsx';
import { DecisionButton } from './DecisionDialog.tsx';

const STATUS_TABS = { source: 'status', values: ['closed'], labelPrefix: 'statuses', defaultLabelKey: 'statuses.open' };
const OUTCOME_TONES = { approved: 'success', rejected: 'secondary' } as const;

function AppealRow({ entry: appeal }: { entry: Schemas['AdminAppeal'] }): ReactElement {
  const { formatDateTime } = useFormatters();
  const { status } = appeal;
  const answerButtons = (['reject', 'approve'] as const).map(action => (
    <DecisionButton
      key={action}
      request={{ resource: 'appeals', id: appeal.id, action }}
      labelKey={`appeals.${action}`}
      description={appeal.subjectTitle}
      color={action === 'approve' ? 'success' : 'secondary'}
    >
      <TextInput
        source="answer"
        label="appeals.answer"
        helperText="appeals.answerHint"
        validate={required()}
        multiline
        minRows={3}
        autoFocus
      />
    </DecisionButton>
  ));

  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS.appeals} tone="info" />}
      title={appeal.subjectTitle}
      badges={
        <>
          <Badge labelKey={`reports.targetTypes.${appeal.subjectType}`} />
          {status !== 'open' && <Badge labelKey={`appeals.outcomes.${status}`} tone={OUTCOME_TONES[status]} />}
        </>
      }
      facts={[appeal.senderName, appeal.senderEmail, formatDateTime(appeal.createdAt)]}
      actions={
        <>
          <MemberLink memberId={appeal.userId} labelKey="users.member" />
          {status === 'open' && answerButtons}
        </>
      }
    >
      <RowText text={appeal.subjectText} />
      <PhotoLinks urls={appeal.subjectPhotos} />
      <RowNote labelKey="appeals.decisionReason" text={appeal.decisionReason} tone="error" />
      <RowNote labelKey="appeals.message" text={appeal.message} />
      <RowNote labelKey="appeals.answer" text={appeal.answer} />
    </ListRow>
  );
}

export function AppealList(): ReactElement {
  return <ListPage resource="appeals" row={AppealRow} tabs={STATUS_TABS} />;
}
