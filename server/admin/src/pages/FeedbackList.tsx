import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import type { Tone } from '../appearance/palettes.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowText } from '../lists/ListRow.tsx';
import { MemberLink } from '../members/MemberLink.tsx';
import { Badge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';

type Feedback = Schemas['AdminFeedback'];

const TOPIC_TONES: Record<Feedback['topic'], Tone> = { suggestion: 'info', problem: 'error', other: 'secondary' };

function FeedbackRow({ entry: feedback }: { entry: Feedback }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const tone = TOPIC_TONES[feedback.topic];
  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS.feedback} tone={tone} />}
      title={feedback.senderName ?? translate('list.visitor')}
      badges={<Badge labelKey={`feedback.topics.${feedback.topic}`} tone={tone} />}
      facts={[feedback.senderEmail, formatDateTime(feedback.createdAt)]}
      actions={
        feedback.senderEmail && (
          <>
            <MemberLink memberId={feedback.senderId} labelKey="users.member" />
            <Button variant="outlined" href={`mailto:${feedback.senderEmail}`}>
              {translate('feedback.reply')}
            </Button>
          </>
        )
      }
    >
      <RowText text={feedback.message} />
    </ListRow>
  );
}

export function FeedbackList(): ReactElement {
  return <ListPage resource="feedback" row={FeedbackRow} />;
}
