import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePagedApiQuery, MAX_PAGE_SIZE } from '../../../../services/api/queries';
import { useRemainingPages } from '../../../../services/api/useRemainingPages';
import { LimitedFontScale, LIMITED_FONT_SCALE } from '../../../../ui/fontScale';
import { SheetHandle } from '../../../../ui/sheets/SheetHandle';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, radii, shadows, spacing } from '../../../../ui/theme';
import { useIsShortWindow } from '../../../../ui/useIsShortWindow';
import { NoStoresState } from '../../../common/filters/NoStoresState';
import type { StoreSearchQuery } from '../../../common/filters/useStoreSearchQuery';
import { LocationBanner } from '../../../common/location/LocationBanner';
import { StoreList } from '../../../marketplace/stores/StoreList';
import { useRecordVisit } from '../../../marketplace/stores/useRecordVisit';
import { LandmarkPreviewCard } from '../LandmarkPreviewCard';
import { NearbyStoreRow } from '../NearbyStoreRow';
import { NoStoresCard } from '../NoStoresCard';
import { ResultsHeading } from '../ResultsHeading';
import { StorePreviewCard } from '../StorePreviewCard';
import { useAreaLandmarks } from '../useAreaLandmarks';
import { useOfflineStores } from '../useOfflineStores';
import { useSelection } from '../useSelection';
import { RadarDial } from './RadarDial';
import { useDialLayout } from './useDialLayout';

interface RadarProps {
  searchQuery: StoreSearchQuery;
  /** False on a screen that already names the origin and the number of results. */
  showsHeading?: boolean;
}

/** The dial is the header of the list, so that the list can take the whole screen when it scrolls. */
export function Radar({ searchQuery, showsHeading = true }: RadarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  // A full page, so that the dial shows more than its innermost stores.
  const radarQuery = usePagedApiQuery('/stores', { query: { ...searchQuery, limit: MAX_PAGE_SIZE } });
  const offlineQuery = useOfflineStores(searchQuery);
  const storesQuery = !radarQuery.data && offlineQuery.data ? offlineQuery : radarQuery;
  const [selectedId, setSelectedId] = useSelection<string>(searchQuery);
  const stores = storesQuery.data ?? [];
  const landmarks = useAreaLandmarks(searchQuery);
  const recordVisit = useRecordVisit();
  const isDialVisible = storesQuery.data ? stores.length + landmarks.length > 0 : storesQuery.isPending;
  const selectedStore = stores.find(store => store.id === selectedId);
  const selectedLandmark = landmarks.find(landmark => landmark.id === selectedId);
  const dialLayout = useDialLayout(searchQuery, stores, landmarks);
  // The nearest store can follow a whole page of promoted ones.
  useRemainingPages(
    radarQuery,
    stores.every(store => store.isPromoted),
  );

  function selectBlip(blipId: string | null): void {
    setSelectedId(blipId);
    const store = stores.find(({ id }) => id === blipId);
    if (store) {
      recordVisit(store.id, 'mapTap');
    }
  }

  function clearSelection(): void {
    setSelectedId(null);
  }

  const header = (
    <View style={styles.header}>
      <LocationBanner style={styles.banner} />
      {isDialVisible && (
        <RadarDial area={searchQuery} layout={dialLayout} selectedId={selectedId} onSelect={selectBlip} />
      )}
      {dialLayout.omittedStoreCount > 0 && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.omission}
        >
          {t(storesQuery.hasNextPage ? 'map.minimumOmittedStores' : 'map.omittedStores', {
            storeCount: dialLayout.omittedStoreCount,
          })}
        </Text>
      )}
      <View style={styles.panelHeader}>
        <SheetHandle />
        <LimitedFontScale>{showsHeading && <ResultsHeading query={storesQuery} />}</LimitedFontScale>
      </View>
    </View>
  );

  const emptyState =
    isDialVisible || isShortWindow ? (
      <NoStoresCard searchQuery={searchQuery} style={styles.emptyCard} />
    ) : (
      <NoStoresState searchQuery={searchQuery} isCompact />
    );

  return (
    <>
      <StoreList
        query={storesQuery}
        header={header}
        searchQuery={searchQuery}
        renderStore={store => <NearbyStoreRow store={store} origin={searchQuery} />}
        emptyState={emptyState}
        contentContainerStyle={styles.list}
      />
      {(selectedStore || selectedLandmark) && (
        <View style={styles.preview}>
          <LimitedFontScale>
            {selectedStore && (
              <StorePreviewCard
                marker={selectedStore}
                origin={searchQuery}
                openAt={searchQuery.openAt}
                onClose={clearSelection}
              />
            )}
            {selectedLandmark && (
              <LandmarkPreviewCard landmark={selectedLandmark} origin={searchQuery} onClose={clearSelection} />
            )}
          </LimitedFontScale>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { paddingVertical: 0, backgroundColor: colors.surface },
  header: { gap: spacing.xl, overflow: 'hidden', paddingTop: spacing.lg, backgroundColor: colors.primaryContainer },
  banner: { marginHorizontal: spacing.lg },
  omission: { marginHorizontal: spacing.lg, marginBottom: -spacing.md },
  panelHeader: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  emptyCard: { marginHorizontal: spacing.lg, marginBottom: spacing.lg, boxShadow: shadows.card },
  preview: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
}));
