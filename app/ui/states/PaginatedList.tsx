import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../../services/api/queries';
import { spacing } from '../theme';
import { NextPageStatus } from './NextPageStatus';
import { QueryView } from './QueryView';
import { RowCardSkeleton } from './RowCardSkeleton';
import { useNextPageRequest } from './useNextPageRequest';
import { useRefreshControl } from './useRefreshControl';

/** In screen heights. By default, a list requests its next page only within 2 points of its end. */
const NEXT_PAGE_THRESHOLD = 0.5;

export interface PaginatedListProps<Entry> extends Pick<FlatListProps<Entry>, 'onScroll' | 'contentContainerStyle'> {
  query: PagedQuery<Entry>;
  /** Rows get the screen's horizontal gutter; `header` does not. */
  renderItem: (entry: Entry, index: number) => ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  header?: ReactElement;
  footer?: ReactNode;
  rowGap?: number;
  /** Makes the error state small. A list with a header does so by default. */
  isCompact?: boolean;
  /** Replaces `query.refetch` for a pull, when the header shows other queries. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlatList<Entry>>;
}

/** A virtualized list with paging, pull to refresh, and the loading, empty and error states. */
export function PaginatedList<Entry extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton = <RowCardSkeleton />,
  header,
  footer,
  rowGap = spacing.md,
  isCompact = header !== undefined,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: PaginatedListProps<Entry>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const requestNextPage = useNextPageRequest(query);

  return (
    <FlatList
      aria-busy={query.isPlaceholderData}
      data={query.data}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => (
        <View style={[styles.row, query.isPlaceholderData && styles.outdatedRow, { paddingBottom: rowGap }]}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.placeholder}>
          <QueryView query={query} skeleton={skeleton} isCompact={isCompact}>
            {() => emptyState}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {footer}
        </>
      }
      onEndReached={requestNextPage}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg },
  outdatedRow: { opacity: 0.4 },
  placeholder: { flexGrow: 1 },
});
