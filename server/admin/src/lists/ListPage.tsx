import AddOutlined from '@mui/icons-material/AddOutlined';
import { Box, Button, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  InfiniteListBase,
  type RaRecord,
  useInfinitePaginationContext,
  useResourceDefinition,
  useTranslate,
} from 'react-admin';
import { Link } from 'react-router-dom';

import { PageHeader } from '../ui/PageHeader.tsx';
import { FilterTabs, type FilterTabsProps, SearchField } from './ListFilters.tsx';
import { LIST_QUERY_OPTIONS, ListRows, type ListRowsProps } from './ListRows.tsx';

const PAGE_SIZE = 20;

interface ListPageProps<Entry> extends ListRowsProps<Entry> {
  isSearchable?: boolean;
  tabs?: FilterTabsProps;
}

export function LoadMoreButton(): ReactNode {
  const translate = useTranslate();
  const { hasNextPage, fetchNextPage, isFetchingNextPage } = useInfinitePaginationContext();
  return (
    hasNextPage && (
      <Button fullWidth loading={isFetchingNextPage} onClick={() => fetchNextPage()} sx={{ mt: 2 }}>
        {translate('list.loadMore')}
      </Button>
    )
  );
}

export function ListPage<Entry extends RaRecord>({
  resource,
  row,
  isSearchable,
  tabs,
}: ListPageProps<Entry>): ReactElement {
  const translate = useTranslate();
  const { hasCreate } = useResourceDefinition();

  return (
    <InfiniteListBase perPage={PAGE_SIZE} storeKey={false} queryOptions={LIST_QUERY_OPTIONS}>
      <PageHeader title={translate(`${resource}.title`)} description={translate(`${resource}.description`)}>
        {hasCreate && (
          <Button component={Link} to={`/${resource}/create`} variant="contained" startIcon={<AddOutlined />}>
            {translate(`${resource}.create`)}
          </Button>
        )}
      </PageHeader>
      {(isSearchable || tabs) && (
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1.5, mb: 2 }}>
          {isSearchable && (
            <Box sx={{ flex: '1 1 300px' }}>
              <SearchField placeholder={translate(`${resource}.searchHint`)} />
            </Box>
          )}
          {tabs && <FilterTabs {...tabs} />}
        </Stack>
      )}
      <ListRows resource={resource} row={row} />
      <LoadMoreButton />
    </InfiniteListBase>
  );
}
