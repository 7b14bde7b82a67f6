import BarChartOutlined from '@mui/icons-material/BarChartOutlined';
import { Box, Card, Skeleton, Stack, Typography } from '@mui/material';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, use, useState } from 'react';
import { useTranslate } from 'react-admin';
import { useParams } from 'react-router-dom';

import { sendRequest } from '../api/httpClient.ts';
import type { Schemas } from '../api/types.ts';
import { useSignOutOnError } from '../api/useSignOutOnError.ts';
import { LanguageContext } from '../i18n/languages.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { DownloadButton } from '../ui/DownloadButton.tsx';
import { EmptyState, ErrorState } from '../ui/EmptyState.tsx';
import { PageHeader } from '../ui/PageHeader.tsx';
import { Section } from '../ui/Section.tsx';
import { SelectField } from '../ui/SelectField.tsx';
import { BannerDaysTable } from './BannerDaysTable.tsx';

function TotalCards({ totals: { views, taps } }: { totals: Schemas['BannerCounts'] }): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const totals = {
    views: formatNumber(views),
    taps: formatNumber(taps),
    tapRate: views === 0 ? '—' : `${((100 * taps) / views).toFixed(1)}%`,
  };
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 2, mb: 2 }}>
      {Object.entries(totals).map(([name, value]) => (
        <Card key={name} sx={{ flex: '1 1 90px', p: { xs: 2, sm: 3 } }}>
          <Typography color="textSecondary">{translate(`advertising.${name}`)}</Typography>
          <Typography variant="h1" component="p">
            {value}
          </Typography>
        </Card>
      ))}
    </Stack>
  );
}

export function BannerStatisticsPage(): ReactElement {
  const translate = useTranslate();
  const { formatMonth } = useFormatters();
  const { language } = use(LanguageContext);
  const { id = '' } = useParams();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const bannerPath = `/admin/api/banners/${encodeURIComponent(id)}`;
  const queryString = selectedMonth ? `?month=${selectedMonth}` : '';
  const { data, error, refetch } = useQuery({
    queryKey: ['banners', 'statistics', id, selectedMonth],
    queryFn: () => sendRequest<Schemas['BannerStatistics']>('GET', `${bannerPath}/statistics${queryString}`),
    placeholderData: keepPreviousData,
  });
  useSignOutOnError(error);

  if (error) {
    return (
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
    );
  }
  if (!data) {
    return <Skeleton variant="rounded" height={420} />;
  }

  const { title, advertiser, month, months, days, totals } = data;
  return (
    <>
      <PageHeader title={title ?? translate('banners.untitled')} description={advertiser ?? ''}>
        {month && (
          <Box sx={{ width: 220 }}>
            <SelectField
              accessibleName={translate('advertising.month')}
              value={month}
              options={months.map(value => ({ value, label: formatMonth(value) }))}
              onChange={setSelectedMonth}
            />
          </Box>
        )}
      </PageHeader>
      {month ? (
        <>
          <TotalCards totals={totals} />
          <Section
            title={translate('advertising.dailyTitle')}
            description={translate('advertising.countingHint')}
            actions={
              <DownloadButton
                path={`${bannerPath}/statistics-export?month=${month}&language=${language}`}
                fileName={`qareeb-banner-${month}.xlsx`}
              >
                {translate('advertising.export')}
              </DownloadButton>
            }
          >
            <BannerDaysTable days={days} />
          </Section>
        </>
      ) : (
        <Card>
          <EmptyState
            icon={BarChartOutlined}
            title={translate('advertising.emptyTitle')}
            message={translate('advertising.emptyMessage')}
          />
        </Card>
      )}
    </>
  );
}
