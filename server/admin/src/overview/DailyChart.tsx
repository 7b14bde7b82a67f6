import { Box, Card, Stack, Tooltip, Typography } from '@mui/material';
import type { ReactElement } from 'react';

import type { Tone } from '../appearance/palettes.ts';
import { useFormatters } from '../i18n/useFormatters.ts';

interface DailyChartProps {
  title: string;
  tone: Tone;
  /** Oldest first. */
  days: { date: string; value: number }[];
}

export function DailyChart({ title, tone, days }: DailyChartProps): ReactElement {
  const { formatDay, formatNumber } = useFormatters();
  const maxValue = Math.max(1, ...days.map(day => day.value));
  const total = days.reduce((sum, day) => sum + day.value, 0);
  const axisDays = [...days.slice(0, 1), ...days.slice(-1)];

  return (
    <Card component="figure" aria-label={title} sx={{ flex: '1 1 280px', m: 0, p: 2 }}>
      <Typography variant="body2" color="textSecondary">
        {title}
      </Typography>
      <Typography variant="h1" component="p">
        {formatNumber(total)}
      </Typography>
      <Stack direction="row" sx={{ height: 88, mt: 1, mb: 0.5 }}>
        {days.map(({ date, value }) => (
          <Tooltip
            key={date}
            title={`${formatDay(date)}: ${formatNumber(value)}`}
            placement="top"
            enterTouchDelay={0}
            disableInteractive
          >
            <Stack
              role="img"
              sx={{ flex: 1, justifyContent: 'flex-end', px: '1.5px', '&:hover': { bgcolor: `${tone}.light` } }}
            >
              <Box
                style={{ height: `${(100 * value) / maxValue}%` }}
                sx={{ minHeight: 3, borderRadius: '4px 4px 0 0', bgcolor: value > 0 ? `${tone}.main` : 'divider' }}
              />
            </Stack>
          </Tooltip>
        ))}
      </Stack>
      <Stack direction="row" sx={{ justifyContent: 'space-between', typography: 'caption', color: 'text.secondary' }}>
        {axisDays.map(({ date }, index) => (
          <span key={index}>{formatDay(date)}</span>
        ))}
      </Stack>
    </Card>
  );
}
