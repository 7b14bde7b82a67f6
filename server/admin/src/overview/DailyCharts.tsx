import { Card, Skeleton, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import { sendRequest } from '../api/httpClient.ts';
import type { Schemas } from '../api/types.ts';
import { ErrorState } from '../ui/EmptyState.tsx';
import { DailyChart } from './DailyChart.tsx';

const SERIES = [
  { name: 'members', tone: 'info' },
  { name: 'stores', tone: 'info' },
  { name: 'claims', tone: 'info' },
  { name: 'coinsSold', tone: 'primary' },
  { name: 'coinsSpent', tone: 'primary' },
] as const;

export function DailyCharts(): ReactElement {
  const translate = useTranslate();
  const { data, error, refetch } = useQuery({
    queryKey: ['daily-statistics'],
    queryFn: () => sendRequest<Schemas['AdminDailyStatistics']>('GET', '/admin/api/daily-statistics'),
  });

  return (
    <section>
      <Typography variant="h2" sx={{ mt: 3 }}>
        {translate('statistics.title')}
      </Typography>
      <Typography variant="body2" color="textSecondary" sx={{ mb: 1.5 }}>
        {translate('statistics.description')}
      </Typography>
      {error && !data ? (
        <Card>
          <ErrorState error={error} onRetry={refetch} />
        </Card>
      ) : (
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1.5 }}>
          {SERIES.map(({ name, tone }) =>
            data ? (
              <DailyChart
                key={name}
                title={translate(`statistics.${name}`)}
                tone={tone}
                days={data.dates.map((date, index) => ({ date, value: data[name][index] ?? 0 }))}
              />
            ) : (
              <Skeleton key={name} variant="rounded" height={210} sx={{ flex: '1 1 280px' }} />
            ),
          )}
        </Stack>
      )}
    </section>
  );
}
