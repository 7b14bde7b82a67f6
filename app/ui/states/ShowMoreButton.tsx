import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '../../services/api/queries';
import { Button } from '../Button';
import { NextPageStatus } from './NextPageStatus';

/** Pages a list that is not a `PaginatedList`. */
export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const canShowMore = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  return canShowMore ? (
    <Button label={t('common.showMore')} variant="neutral" onPress={query.fetchNextPage} />
  ) : (
    <NextPageStatus query={query} />
  );
}
