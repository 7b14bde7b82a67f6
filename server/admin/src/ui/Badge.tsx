import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import { getToneStyle, type Tone } from '../appearance/palettes.ts';

const STATUS_TONES = {
  published: 'success',
  active: 'success',
  actioned: 'success',
  scheduled: 'warning',
  pending: 'warning',
  expired: 'secondary',
  draft: 'secondary',
  dismissed: 'secondary',
  hidden: 'error',
} satisfies Record<string, Tone>;

export function Badge({ labelKey, tone = 'secondary' }: { labelKey: string; tone?: Tone }): ReactElement {
  const translate = useTranslate();
  return (
    <Box
      component="span"
      sx={{ ...getToneStyle(tone), px: 1, py: 0.25, borderRadius: '8px', fontSize: 12.5, fontWeight: 600 }}
    >
      {translate(labelKey)}
    </Box>
  );
}

export function StatusBadge({ status }: { status: keyof typeof STATUS_TONES }): ReactElement {
  return <Badge labelKey={`statuses.${status}`} tone={STATUS_TONES[status]} />;
}
