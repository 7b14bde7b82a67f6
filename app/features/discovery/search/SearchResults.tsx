import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { MapMode } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { usePagedApiQuery } from '../../../services/api/queries';
import { LimitedFontScale } from '../../../ui/fontScale';
import { Notice } from '../../../ui/Notice';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { NoStoresState } from '../../common/filters/NoStoresState';
import { TextFilterActionProvider } from '../../common/filters/TextFilterActionProvider';
import { useStoreSearchQuery } from '../../common/filters/useStoreSearchQuery';
import { StoreList } from '../../marketplace/stores/StoreList';
import { SearchBanner } from '../banners/SearchBanner';
import { LandmarkResults, useMatchingLandmarks } from './LandmarkResults';
import { MapNotices } from './MapNotices';
import { MapToggleButton } from './MapToggleButton';
import { NoResultsState } from './NoResultsState';
import { OtherCityOffer } from './OtherCityOffer';
import { PromotedItemsSection } from './PromotedItemsSection';
import { ResultsMap } from './ResultsMap';
import { ResultsSummary } from './ResultsSummary';
import { SearchResultCard } from './SearchResultCard';
import { TextFilterChips } from './TextFilterChips';
import { UnknownHalalHeading, UnknownHalalSection } from './UnknownHalalSection';
import { useInterpretation } from './useInterpretation';
import { NoOriginView } from '../../common/location/NoOriginView';

const MAX_QUOTED_LENGTH = 40;
const MAX_RESULT_COUNT_ABOVE_BANNER = 3;

export type ResultsView = 'list' | MapMode;

interface SearchResultsProps {
  searchText: string;
  view: ResultsView;
  onViewChange: (view: ResultsView) => void;
  onChangeText: (text: string) => void;
}

function truncateText(text: string): string {
  const codePoints = [...text];
  return codePoints.length > MAX_QUOTED_LENGTH ? `${codePoints.slice(0, MAX_QUOTED_LENGTH).join('')}…` : text;
}

/** Memoized, so that a keystroke in the search field renders none of it. */
export const SearchResults = memo((props: SearchResultsProps): ReactElement => {
  const { searchText, view, onViewChange, onChangeText } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isMapVisible = view !== 'list';
  const query = useStoreSearchQuery(searchText);
  const storesQuery = usePagedApiQuery('/stores', query && { query }, { keepsPreviousData: true });
  const { filters, ignoredWords, halalFilter, cheapestFilter } = useInterpretation('/stores', query && { query });
  const hasNoStores = storesQuery.data?.length === 0 && !storesQuery.isPlaceholderData;
  const hasMatchedItems = Boolean(storesQuery.data?.some(store => store.matchedItem));
  const landmarks = useMatchingLandmarks(query, hasNoStores);
  const hasOnlyLandmarks = hasNoStores && landmarks.length > 0;
  const noStoresTitle = hasOnlyLandmarks
    ? t('search.onlyLandmarks')
    : t('search.noneWithinRadius', { radiusKm: query?.radius });
  const listRef = useRef<FlatList<Schemas['NearbyStore']>>(null);
  const bannerRowIndex = Math.min(MAX_RESULT_COUNT_ABOVE_BANNER, storesQuery.data?.length ?? 0) - 1;
  const serializedQuery = JSON.stringify(query);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [serializedQuery]);

  if (!query) {
    return <NoOriginView />;
  }
  const emptyState = searchText ? (
    <NoResultsState
      searchQuery={query}
      title={t('search.noResultsTitle', { searchText: isolateText(truncateText(searchText)) })}
      hasTextFilters={filters.length > 0}
    />
  ) : (
    <NoStoresState searchQuery={query} isCompact />
  );
  const notices = (
    <>
      <OtherCityOffer
        searchText={searchText}
        hasCompleteMatch={landmarks.length > 0 || (!hasNoStores && ignoredWords.length === 0)}
        onChangeText={onChangeText}
        style={styles.notice}
      />
      {ignoredWords.length > 0 && (
        <Notice
          message={t('search.ignoredWords', { words: isolateText(ignoredWords.join(' ')) })}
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
          <ResultsSummary
            query={storesQuery}
            title={hasNoStores ? noStoresTitle : undefined}
            isOrderedByPrice={cheapestFilter !== undefined && hasMatchedItems}
          />
          <MapToggleButton
            isMapVisible={isMapVisible}
            onChange={isVisible => onViewChange(isVisible ? 'map' : 'list')}
          />
        </View>
        {isMapVisible && <MapNotices isHalalUnknown={halalFilter?.isMet === false}>{notices}</MapNotices>}
      </LimitedFontScale>
      {isMapVisible ? (
        <ResultsMap searchQuery={query} mode={view} onModeChange={onViewChange} />
      ) : (
        <StoreList
          ref={listRef}
          query={storesQuery}
          isCompact
          header={
            <>
              {notices}
              <LandmarkResults landmarks={landmarks} />
              {halalFilter?.isMet === false && <UnknownHalalHeading />}
              <PromotedItemsSection searchQuery={query} style={styles.promotedItems} />
            </>
          }
          footer={
            halalFilter?.isMet &&
            halalFilter.remainingText !== '' &&
            !hasNoStores &&
            !storesQuery.hasNextPage && <UnknownHalalSection searchQuery={query} />
          }
          searchQuery={query}
          renderStore={(store, rowIndex) => (
            <>
              <SearchResultCard store={store} searchText={searchText} />
              {rowIndex === bannerRowIndex && <SearchBanner style={styles.banner} />}
            </>
          )}
          emptyState={!hasOnlyLandmarks && emptyState}
        />
      )}
    </TextFilterActionProvider>
  );
});

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  promotedItems: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  banner: { marginTop: spacing.md },
}));
