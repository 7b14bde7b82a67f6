import CheckCircleOutlined from '@mui/icons-material/CheckCircleOutlined';
import { Box, Button, Card, FormControlLabel, Stack, Switch, Typography } from '@mui/material';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslate } from 'react-admin';

import { sendRequest } from '../api/httpClient.ts';
import { useSignOutOnError } from '../api/useSignOutOnError.ts';
import { ListSkeleton } from '../lists/ListRows.tsx';
import { EmptyState, ErrorState } from '../ui/EmptyState.tsx';
import { IMPORTS_PATH, type StoreImport, useImportAction } from './importApi.ts';
import { OutcomeTabs } from './OutcomeTabs.tsx';
import { PreviewRow } from './PreviewRow.tsx';
import { type Outcome, OUTCOMES } from './tones.ts';

interface RowListProps {
  storeImport: StoreImport;
  outcome: Outcome;
  hasProblems: boolean;
}

function RowList({ storeImport, outcome, hasProblems }: RowListProps): ReactElement {
  const translate = useTranslate();
  const path = `${IMPORTS_PATH}/${storeImport.id}?outcome=${outcome}&hasProblems=${hasProblems}`;
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: ['storeImport', storeImport.id, path],
    queryFn: ({ pageParam }) => sendRequest<StoreImport>('GET', pageParam ? `${path}&cursor=${pageParam}` : path),
    initialPageParam: '',
    getNextPageParam: page => page.rows.nextCursor,
    // A new analysis or the import itself replaces the rows.
    gcTime: 0,
  });
  useSignOutOnError(error);
  const rows = data?.pages.flatMap(page => page.rows.data);

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!rows) {
    return <ListSkeleton />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={CheckCircleOutlined}
        title={translate('store-imports.rows.emptyTitle')}
        message={translate('store-imports.rows.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Box component="ul" sx={{ m: 0, p: 0 }}>
        {rows.map(row => (
          <PreviewRow key={row.rowNumber} storeImport={storeImport} row={row} />
        ))}
      </Box>
      {hasNextPage && (
        <Button fullWidth loading={isFetchingNextPage} onClick={() => fetchNextPage()}>
          {translate('list.loadMore')}
        </Button>
      )}
    </>
  );
}

export function PreviewRows({ storeImport }: { storeImport: StoreImport }): ReactElement {
  const translate = useTranslate();
  const selection = useImportAction(storeImport.id, 'select');
  const [outcome, setOutcome] = useState(OUTCOMES.find(name => storeImport.counts[name] > 0) ?? 'new');
  const [hasProblems, setHasProblems] = useState(false);

  return (
    <>
      <OutcomeTabs counts={storeImport.counts} value={outcome} onChange={setOutcome} />
      <Card>
        <Stack
          direction="row"
          sx={{
            alignItems: 'center',
            flexWrap: 'wrap',
            columnGap: 1,
            px: 2,
            py: 1,
            borderBottom: 1,
            borderColor: 'divider',
          }}
        >
          <Typography color="textSecondary" sx={{ flex: '1 1 260px' }}>
            {translate(
              `store-imports.outcomeHints.${outcome === 'review' && storeImport.confirmedAt ? 'reviewed' : outcome}`,
            )}
          </Typography>
          {outcome === 'review' && storeImport.status === 'ready' ? (
            [true, false].map(isSelected => (
              <Button
                key={String(isSelected)}
                disabled={selection.isPending}
                onClick={() => selection.mutate({ isSelected })}
              >
                {translate(`store-imports.rows.${isSelected ? 'selectAll' : 'selectNone'}`)}
              </Button>
            ))
          ) : (
            <FormControlLabel
              label={translate('store-imports.rows.onlyProblems')}
              control={<Switch checked={hasProblems} onChange={(_event, isChecked) => setHasProblems(isChecked)} />}
              sx={{ m: 0, minHeight: 44 }}
            />
          )}
        </Stack>
        <RowList storeImport={storeImport} outcome={outcome} hasProblems={hasProblems} />
      </Card>
    </>
  );
}
