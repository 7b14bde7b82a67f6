import GroupAddOutlined from '@mui/icons-material/GroupAddOutlined';
import { Box, Button, Card, Skeleton, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ListBase, type RaRecord, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

import { useOverview } from '../api/useOverview.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListRows, type ListRowsProps } from '../lists/ListRows.tsx';
import { ReportRow } from '../moderation/ReportList.tsx';
import { StoreRow } from '../moderation/StoreList.tsx';
import { DailyCharts } from '../overview/DailyCharts.tsx';
import { ErrorState } from '../ui/EmptyState.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { PageHeader } from '../ui/PageHeader.tsx';

const PREVIEW_ROW_COUNT = 3;

const FIGURES = [
  { name: 'openReportCount', icon: RESOURCE_ICONS.reports, tone: 'primary' },
  { name: 'newStoreCount', icon: RESOURCE_ICONS.stores, tone: 'info' },
  { name: 'newMemberCount', icon: GroupAddOutlined, tone: 'success' },
] as const;

function Figures(): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const { data: overview, error, refetch } = useOverview();

  if (error && !overview) {
    return (
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
    );
  }
  return (
    <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fit, minmax(240px, 1fr))', gap: 1.5 }}>
      {FIGURES.map(({ name, icon, tone }) => (
        <Stack key={name} component={Card} direction="row" sx={{ alignItems: 'center', gap: 2, p: 2 }}>
          <IconTile icon={icon} tone={tone} />
          <div>
            <Typography variant="h1" component="p">
              {overview ? formatNumber(overview[name]) : <Skeleton width={48} />}
              {overview && overview[name] === overview.countLimit && '+'}
            </Typography>
            <Typography variant="body2" color="textSecondary">
              {translate(`overview.${name}`)}
            </Typography>
          </div>
        </Stack>
      ))}
    </Box>
  );
}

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
      <Figures />
      <DailyCharts />
      <ListPreview resource="reports" row={ReportRow} />
      <ListPreview resource="stores" row={StoreRow} />
    </>
  );
}
