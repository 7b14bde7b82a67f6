import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../../ui/Notice';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { NoStoresState } from '../../common/filters/NoStoresState';
import { useStoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { SourceCredit } from '../../marketplace/stores/SourceCredit';
import { StoreRowSkeleton } from '../../marketplace/stores/StoreRowSkeleton';
import { NoOriginView } from '../map/NoOriginView';
import { StoreMap } from '../map/StoreMap';
import { findCheapestItem } from './cheapestItem';
import { MapToggleButton } from './MapToggleButton';
import { ProductResultRow } from './ProductResultRow';
import { ProductSortButton } from './ProductSortButton';
import { type ProductSort, useProductSearch } from './useProductSearch';

interface ProductResultsProps {
  searchText: string;
  sort: ProductSort;
  onSortChange: (sort: ProductSort) => void;
}

/** Memoized, so that a keystroke in the search field renders none of it. */
export const ProductResults = memo(({ searchText, sort, onSortChange }: ProductResultsProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMapVisible, setIsMapVisible] = useState(false);
  const searchQuery = useStoreSearchQuery(searchText);
  const itemsQuery = useProductSearch(searchText, sort);
  const currentItems = itemsQuery.isPlaceholderData ? [] : (itemsQuery.data ?? []);
  const cheapestItem = findCheapestItem(currentItems, sort);
  const emptyState = searchQuery && (
    <NoStoresState
      searchQuery={searchQuery}
      title={t('productSearch.noResultsTitle')}
      hint={t('search.spellingHint')}
      isCompact
    />
  );

  if (!searchQuery) {
    return <NoOriginView />;
  }
  return (
    <>
      <View style={styles.header}>
        <ProductSortButton sort={sort} onChange={onSortChange} />
        <MapToggleButton isMapVisible={isMapVisible} onChange={setIsMapVisible} />
      </View>
      {currentItems[0]?.hasIgnoredWords && <Notice message={t('productSearch.partialMatch')} style={styles.notice} />}
      {isMapVisible ? (
        <StoreMap searchText={searchText} />
      ) : (
        <PaginatedList
          // Another search starts at the top.
          key={JSON.stringify([searchQuery, sort])}
          query={itemsQuery}
          header={<SourceCredit stores={itemsQuery.data?.map(item => item.store)} />}
          renderItem={item => (
            <ProductResultRow item={item} sort={sort} isCheapest={item === cheapestItem} searchText={searchText} />
          )}
          rowGap={0}
          isCompact
          skeleton={<StoreRowSkeleton />}
          emptyState={itemsQuery.isPlaceholderData ? <StoreRowSkeleton /> : emptyState}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
}));
