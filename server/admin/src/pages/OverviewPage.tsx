import { Button, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ListBase, type RaRecord, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

import { useOverview } from '../api/useOverview.ts';
import { useSignOutOnError } from '../api/useSignOutOnError.ts';
import { LIST_QUERY_OPTIONS, ListRows, type ListRowsProps, ListSkeleton } from '../lists/ListRows.tsx';
import { ReportRow } from '../moderation/ReportList.tsx';
import { StoreRow } from '../moderation/StoreList.tsx';
import { DailyCharts } from '../overview/DailyCharts.tsx';
import { FirstImportPrompt } from '../overview/FirstImportPrompt.tsx';
import { WaitingQueues } from '../overview/WaitingQueues.tsx';
import { ErrorState } from '../ui/EmptyState.tsx';
import { PageHeader } from '../ui/PageHeader.tsx';

const PREVIEW_ROW_COUNT = 3;

function ListPreview<Entry extends RaRecord>({ resource, row }: ListRowsProps<Entry>): ReactElement {
  const translate = useTranslate();
  return (
    <ListBase
      resource={resource}
      perPage={PREVIEW_ROW_COUNT}
      storeKey={false}
      queryOptions={LIST_QUERY_OPTIONS}
      disableSyncWithLocation
    >
      <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between', mt: 3, mb: 1 }}>
        <Typography variant="h2">{translate(`overview.${resource}`)}</Typography>
        <Button component={Link} to={`/${resource}`}>
          {translate('overview.seeAll')}
        </Button>
      </Stack>
      <ListRows resource={resource} row={row} />
    </ListBase>
  );
}

function OverviewSections(): ReactElement {
  const translate = useTranslate();
  const { data: overview, error, refetch } = useOverview();
  useSignOutOnError(error);

  if (!overview) {
    return <Card>{error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}</Card>;
  }
  return (
    <>
      <FirstImportPrompt />
      <Typography variant="h2" sx={{ mb: 1.5 }}>
        {translate('overview.waiting')}
      </Typography>
      <WaitingQueues overview={overview} />
      <DailyCharts />
      <ListPreview resource="reports" row={ReportRow} />
      <ListPreview resource="stores" row={StoreRow} />
    </>
  );
}

export function OverviewPage(): ReactElement {
  const translate = useTranslate();
  return (
    <>
      <PageHeader title={translate('navigation.overview')} description={translate('overview.description')} />
      <OverviewSections />
    </>
  );
}
