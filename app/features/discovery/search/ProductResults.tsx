import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import { useRefreshScreen } from '../../../services/api/invalidation';
import { useServices } from '../../../services/services';
import { LimitedFontScale } from '../../../ui/fontScale';
import { Notice } from '../../../ui/Notice';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { TextFilterActionProvider } from '../../common/filters/TextFilterActionProvider';
import { useStoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { SourceCredit } from '../../marketplace/stores/SourceCredit';
import { StoreRowSkeleton } from '../../marketplace/stores/StoreRowSkeleton';
import { findCheapestItem } from './cheapestItem';
import { MapNotices } from './MapNotices';
import { MapToggleButton } from './MapToggleButton';
import { NoProductsState } from './NoProductsState';
import { OtherCityOffer } from './OtherCityOffer';
import { ProductMap } from './ProductMap';
import { ProductResultRow } from './ProductResultRow';
import { ProductSortButton } from './ProductSortButton';
import { RelatedProductsSection } from './RelatedProductsSection';
import type { ResultSegment } from './ResultSegments';
import { TextFilterChips } from './TextFilterChips';
import { UnknownHalalHeading } from './UnknownHalalSection';
import { type ProductSort, useProductSearch } from './useProductSearch';
import { NoOriginView } from '../../common/location/NoOriginView';

interface ProductResultsProps {
  searchText: string;
  sort: ProductSort;
  onSortChange: (sort: ProductSort) => void;
  onChangeText: (text: string) => void;
  onSegmentChange: (segment: ResultSegment) => void;
}

/** Memoized, so that a keystroke in the search field renders none of it. */
export const ProductResults = memo((props: ProductResultsProps): ReactElement => {
  const { searchText, sort, onSortChange, onChangeText, onSegmentChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const refreshScreen = useRefreshScreen();
  const [isMapVisible, setIsMapVisible] = useState(false);
  const searchQuery = useStoreSearchQuery(searchText);
  const { itemsQuery, filters, ignoredWords, halalFilter, cheapestFilter } = useProductSearch(searchText, sort);
  const appliedSort = cheapestFilter && sort === 'distance' ? 'price' : sort;
  const currentItems = itemsQuery.isPlaceholderData ? [] : (itemsQuery.data ?? []);
  const cheapestItem = findCheapestItem(currentItems, appliedSort);
  const emptyState = searchQuery && (
    <NoProductsState
      searchQuery={searchQuery}
      hasTextFilters={filters.length > 0}
      onShowStores={() => onSegmentChange('stores')}
    />
  );

  function selectSort(selectedSort: ProductSort): void {
    onSortChange(selectedSort);
    if (cheapestFilter && selectedSort === 'distance') {
      onChangeText(cheapestFilter.remainingText);
    }
  }

  if (!searchQuery) {
    return <NoOriginView />;
  }
  const notices = (
    <>
      <OtherCityOffer
        searchText={searchText}
        hasCompleteMatch={itemsQuery.data?.length !== 0 && ignoredWords.length === 0}
        onChangeText={onChangeText}
        style={styles.notice}
      />
      {ignoredWords.length > 0 && (
        <Notice
          message={t('productSearch.ignoredWords', { words: isolateText(ignoredWords.join(' ')) })}
          style={styles.notice}
        />
      )}
    </>
  );

  return (
    <TextFilterActionProvider filters={filters} onChangeText={onChangeText}>
      <TextFilterChips filters={filters} onChangeText={onChangeText} />
      <LimitedFontScale>
        <View style={styles.header}>
          <ProductSortButton sort={appliedSort} onChange={selectSort} />
          {MapView && <MapToggleButton isMapVisible={isMapVisible} onChange={setIsMapVisible} />}
        </View>
        {isMapVisible && <MapNotices isHalalUnknown={halalFilter?.isMet === false}>{notices}</MapNotices>}
      </LimitedFontScale>
      {isMapVisible ? (
        <ProductMap searchText={searchText} itemsQuery={itemsQuery} />
      ) : (
        <PaginatedList
          // Another search starts at the top.
          key={JSON.stringify([searchQuery, sort])}
          query={itemsQuery}
          header={
            <>
              {notices}
              {halalFilter?.isMet === false && <UnknownHalalHeading />}
              <SourceCredit stores={itemsQuery.data?.map(item => item.store)} />
            </>
          }
          renderItem={item => (
            <ProductResultRow
              item={item}
              sort={appliedSort}
              isCheapest={item === cheapestItem}
              searchText={searchText}
            />
          )}
          footer={
            currentItems.length > 0 &&
            !itemsQuery.hasNextPage && (
              <RelatedProductsSection searchQuery={searchQuery} searchText={searchText} sort={appliedSort} />
            )
          }
          onRefresh={refreshScreen}
          rowGap={0}
          isCompact
          skeleton={<StoreRowSkeleton />}
          emptyState={itemsQuery.isPlaceholderData ? <StoreRowSkeleton /> : emptyState}
        />
      )}
    </TextFilterActionProvider>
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
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
}));
