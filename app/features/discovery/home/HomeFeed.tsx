import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { useRefreshScreen } from '../../../services/api/invalidation';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { NoStoresState } from '../../common/filters/NoStoresState';
import { useSearchArea } from '../../common/filters/useSearchArea';
import { LocationBanner } from '../../common/location/LocationBanner';
import { NoOriginState } from '../../common/location/NoOriginState';
import { NearbyOffersSection } from '../../marketplace/offers/NearbyOffersSection';
import { StoreList } from '../../marketplace/stores/StoreList';
import { StoreRowCard } from '../../marketplace/stores/StoreRowCard';
import { useBannerHeight } from '../banners/BannerCard';
import { BannerCarousel } from '../banners/BannerCarousel';
import { LatestNewsSection } from '../news/LatestNewsSection';
import { PromotedItemsRow } from '../search/PromotedItemsRow';
import { CategoriesSection } from './CategoriesSection';
import { PromotedStoresSection } from './PromotedStoresSection';
import { RecentlyViewedSection } from './RecentlyViewedSection';
import { useHomeFeed } from './useHomeFeed';

/** A long list has no reachable end, so the news interrupts it after this many stores. */
const STORE_COUNT_ABOVE_NEWS = 6;

export function HomeFeed(): ReactElement {
  const { t } = useTranslation();
  const area = useSearchArea();
  const { storesQuery, sections, posts } = useHomeFeed();
  const refreshScreen = useRefreshScreen();
  const listRef = useRef<FlatList<Schemas['NearbyStore']>>(null);
  const carouselHeight = useBannerHeight();
  const [isCarouselInViewport, setIsCarouselInViewport] = useState(true);
  const isListLong = (storesQuery.data?.length ?? 0) > STORE_COUNT_ABOVE_NEWS;
  useScrollToTop(listRef);

  const header = (
    <View style={styles.sections}>
      {area && (
        <BannerCarousel
          banners={storesQuery.isPending ? undefined : (sections?.banners ?? [])}
          isInViewport={isCarouselInViewport}
        />
      )}
      <LocationBanner style={styles.banner} />
      {area && <CategoriesSection />}
      <RecentlyViewedSection />
      <PromotedStoresSection nearbyStores={storesQuery.data ?? []} />
      <NearbyOffersSection offers={sections?.offers ?? []} />
      {area && <PromotedItemsRow items={sections?.promotedItems ?? []} searchQuery={area} />}
      {area && (
        <SectionHeader
          title={t('home.nearbyStores')}
          trailing={<Text color="textSecondary">{t('location.withinRadius', { radiusKm: area.radius })}</Text>}
        />
      )}
    </View>
  );

  return (
    <StoreList
      ref={listRef}
      query={storesQuery}
      header={header}
      searchQuery={area}
      skeleton={area ? undefined : <NoOriginState isCompact />}
      emptyState={area && <NoStoresState searchQuery={area} isCompact ignoresFilters />}
      renderStore={(store, rowIndex) => (
        <>
          {rowIndex === STORE_COUNT_ABOVE_NEWS && (
            <LatestNewsSection
              posts={posts}
              footer={<SectionHeader title={t('home.moreStores')} style={styles.moreStores} />}
              style={styles.inlineNews}
            />
          )}
          <StoreRowCard store={store} />
        </>
      )}
      footer={!isListLong && <LatestNewsSection posts={posts} />}
      onRefresh={refreshScreen}
      onScroll={({ nativeEvent }) => setIsCarouselInViewport(nativeEvent.contentOffset.y < carouselHeight / 2)}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  banner: { marginHorizontal: spacing.lg },
  inlineNews: { marginHorizontal: -spacing.lg, marginTop: spacing.lg },
  moreStores: { marginTop: spacing.md },
});
