import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { useApproximateOrigin } from '../../common/location/useApproximateOrigin';
import { NewsRowCard } from './NewsRowCard';

export function NewsList({ kind }: { kind: Schemas['NewsKind'] }): ReactElement {
  const { t } = useTranslation();
  const origin = useApproximateOrigin();
  const postsQuery = usePagedApiQuery('/news', { query: { kind, ...origin } });

  return (
    <PaginatedList
      query={postsQuery}
      renderItem={post => <NewsRowCard post={post} />}
      emptyState={
        <EmptyState illustration="newspaper" title={t(`news.emptyTitles.${kind}`)} message={t('news.emptyMessage')} />
      }
    />
  );
}
