import SearchOffOutlined from '@mui/icons-material/SearchOffOutlined';
import TaskAltOutlined from '@mui/icons-material/TaskAltOutlined';
import { Alert, Box, Button, Card, Skeleton, Stack } from '@mui/material';
import type { ComponentType, ReactElement } from 'react';
import { type RaRecord, useListContext, useTranslate } from 'react-admin';

import { RESOURCE_ICONS, type ResourceName } from '../layout/resourceIcons.ts';
import { EmptyState, ErrorState } from '../ui/EmptyState.tsx';

const SKELETON_ROW_COUNT = 4;

/** For the list that encloses `ListRows`, which reports the errors. The default handler would add a notification. */
export const LIST_QUERY_OPTIONS = { onError: () => undefined };

export interface ListRowsProps<Entry> {
  resource: ResourceName;
  row: ComponentType<{ entry: Entry }>;
  /** Replaces the empty state of `resource`. */
  emptyState?: ReactElement;
}

export function ListSkeleton(): ReactElement {
  const translate = useTranslate();
  return (
    <Box role="status" aria-label={translate('ra.page.loading')}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Stack key={index} direction="row" sx={{ alignItems: 'center', gap: 2, p: 2 }}>
          <Skeleton variant="rounded" width={60} height={60} />
          <Box sx={{ flexGrow: 1 }}>
            <Skeleton width="35%" />
            <Skeleton width="60%" />
          </Box>
        </Stack>
      ))}
    </Box>
  );
}

/** Stays while the rows are outdated. react-admin can drop a notification that is queued together with another. */
function ReloadError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const translate = useTranslate();
  const retryButton = (
    <Button color="inherit" size="small" onClick={() => onRetry()}>
      {translate('list.retry')}
    </Button>
  );
  return (
    <Alert
      severity="error"
      variant="filled"
      action={retryButton}
      slotProps={{ action: { sx: { pt: 0 } } }}
      sx={{ position: 'sticky', top: 8, zIndex: 'appBar', alignItems: 'center', mb: 2 }}
    >
      {error.message}
    </Alert>
  );
}

function ListContent<Entry extends RaRecord>({ resource, row: Row, emptyState }: ListRowsProps<Entry>): ReactElement {
  const translate = useTranslate();
  const { data, error, refetch, filterValues, setFilters } = useListContext<Entry>();
  const hasRows = Boolean(data?.length);

  if (error && !hasRows) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!data) {
    return <ListSkeleton />;
  }
  if (hasRows) {
    return (
      <Box component="ul" sx={{ m: 0, p: 0 }}>
        {data.map(entry => (
          <Row key={entry.id} entry={entry} />
        ))}
      </Box>
    );
  }
  if (emptyState) {
    return emptyState;
  }
  if (filterValues.status === 'pending' && !filterValues.q) {
    return (
      <EmptyState
        icon={TaskAltOutlined}
        title={translate('list.emptyQueueTitle')}
        message={translate('list.emptyQueueMessage')}
      />
    );
  }
  if (Object.keys(filterValues).length > 0) {
    return (
      <EmptyState
        icon={SearchOffOutlined}
        title={translate('list.noResultsTitle')}
        message={translate('list.noResultsMessage')}
      >
        <Button variant="outlined" onClick={() => setFilters({})}>
          {translate('list.clearFilters')}
        </Button>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={RESOURCE_ICONS[resource]}
      title={translate(`${resource}.emptyTitle`)}
      message={translate(`${resource}.emptyMessage`)}
    />
  );
}

/** A card with the rows of the enclosing list, or with its loading, error or empty state. */
export function ListRows<Entry extends RaRecord>(props: ListRowsProps<Entry>): ReactElement {
  const { data, error, refetch } = useListContext<Entry>();

  return (
    <div>
      {/* Outside the card, whose hidden overflow would disable position: sticky. */}
      {error && Boolean(data?.length) && <ReloadError error={error} onRetry={refetch} />}
      <Card>
        <ListContent {...props} />
      </Card>
    </div>
  );
}
