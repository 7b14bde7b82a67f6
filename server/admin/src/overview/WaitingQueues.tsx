import TaskAltOutlined from '@mui/icons-material/TaskAltOutlined';
import { Box, Card, CardActionArea, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

import type { Schemas } from '../api/types.ts';
import { getQueuePath, getWaitingCounts } from '../api/useOverview.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS, type ResourceName } from '../layout/resourceIcons.ts';
import { IconTile } from '../ui/IconTile.tsx';

export function WaitingQueues({ overview }: { overview: Schemas['AdminOverview'] }): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const counts = Object.entries(getWaitingCounts(overview)) as [ResourceName, number][];
  const queues = counts.filter(([, count]) => count > 0);
  if (queues.length === 0) {
    return (
      <Stack component={Card} direction="row" sx={{ alignItems: 'center', gap: 2, p: 2 }}>
        <IconTile icon={TaskAltOutlined} tone="success" />
        <Typography>{translate('overview.nothingWaiting')}</Typography>
      </Stack>
    );
  }
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: { xs: 'repeat(auto-fit, minmax(160px, 1fr))', sm: 'repeat(auto-fit, minmax(200px, 1fr))' },
        gap: 1.5,
      }}
    >
      {queues.map(([resource, count]) => (
        <Card key={resource}>
          <CardActionArea
            component={Link}
            to={getQueuePath(resource)}
            sx={{ display: 'flex', justifyContent: 'flex-start', gap: 1.5, p: { xs: 1.5, sm: 2 }, height: 1 }}
          >
            <IconTile icon={RESOURCE_ICONS[resource]} />
            <div>
              <Typography variant="h1" component="p">
                {formatNumber(count)}
                {count === overview.countLimit && '+'}
              </Typography>
              <Typography variant="body2" color="textSecondary">
                {translate(`${resource}.title`)}
              </Typography>
            </div>
          </CardActionArea>
        </Card>
      ))}
    </Box>
  );
}
