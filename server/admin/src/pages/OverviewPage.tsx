import { Button, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ListBase, type RaRecord, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

import { ListRows, type ListRowsProps } from '../lists/ListRows.tsx';
import { ReportRow } from '../moderation/ReportList.tsx';
import { StoreRow } from '../moderation/StoreList.tsx';
import { DailyCharts } from '../overview/DailyCharts.tsx';
import { FirstImportPrompt } from '../overview/FirstImportPrompt.tsx';
import { WaitingQueues } from '../overview/WaitingQueues.tsx';
import { PageHeader } from '../ui/PageHeader.tsx';

const PREVIEW_ROW_COUNT = 3;

function ListPreview<Entry extends RaRecord>({ resource, row }: ListRowsProps<Entry>): ReactElement {
  const translate = useTranslate();
  return (
    <ListBase resource={resource} perPage={PREVIEW_ROW_COUNT} storeKey={false} disableSyncWithLocation>
      <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between', mt: 3, mb: 1 }}>
        <Typography variant="h2">{translate(`overview.${resource}`)}</Typography>
        <Button component={Link} to={`/${resource}`}>
          {translate('overview.seeAll')}
        </Button>
      </Stack>
      <Card>
        <ListRows resource={resource} row={row} />
      </Card>
    </ListBase>
  );
}

export function OverviewPage(): ReactElement {
  const translate = useTranslate();
  return (
    <>
      <PageHeader title={translate('navigation.overview')} description={translate('overview.description')} />
      <FirstImportPrompt />
      <Typography variant="h2" sx={{ mb: 1.5 }}>
        {translate('overview.waiting')}
      </Typography>
      <WaitingQueues />
      <DailyCharts />
      <ListPreview resource="reports" row={ReportRow} />
      <ListPreview resource="stores" row={StoreRow} />
    </>
  );
}
