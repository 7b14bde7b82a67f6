import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Schemas } from '../../../services/api/apiTypes';
import { PageDots } from '../../../ui/PageDots';
import { Pager } from '../../../ui/Pager';
import { SkeletonBlock } from '../../../ui/states/Skeleton';
import { radii, spacing } from '../../../ui/theme';
import { BannerCard, useBannerHeight } from './BannerCard';
import { useActiveBanners } from './useActiveBanners';
import { useBannerViewTracking } from './useBannerEvents';

const ADVANCE_INTERVAL_MS = 5000;
/** Few users wait for more banners than this, so a longer carousel starts at a random one. Its dots repeat. */
const MAX_DOT_COUNT = 5;

interface BannerCarouselProps {
  /** Absent while they load. */
  banners: Schemas['Banner'][] | undefined;
  isInViewport: boolean;
}

/** Home's banners. Renders nothing unless one is active. */
export function BannerCarousel({ banners: listedBanners, isInViewport }: BannerCarouselProps): ReactElement | null {
  const loadedBanners = useActiveBanners(listedBanners);
  const banners = loadedBanners ?? [];
  const size = { width: useWindowDimensions().width, height: useBannerHeight() };
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [isTouched, setIsTouched] = useState(false);
  const [randomFraction] = useState(Math.random);
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null);
  const initialIndex = banners.length > MAX_DOT_COUNT ? Math.floor(randomFraction * banners.length) : 0;
  const activeIndex = (requestedIndex ?? initialIndex) % Math.max(banners.length, 1);
  const isAdvancing = banners.length > 1 && isFocused && isInViewport && !isTouched && !isMotionReduced;
  const viewRef = useBannerViewTracking(isInViewport ? banners[activeIndex]?.id : undefined);

  useEffect(() => {
    if (!isAdvancing) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setRequestedIndex(activeIndex + 1), ADVANCE_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [activeIndex, isAdvancing]);

  // Without a placeholder, a late banner would appear under a finger that is aimed at a category.
  if (!loadedBanners) {
    return (
      <View style={styles.page}>
        <SkeletonBlock height={size.height} borderRadius={radii.card} />
      </View>
    );
  }
  if (banners.length === 0) {
    return null;
  }
  return (
    <View
      ref={viewRef}
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
    >
      <Pager
        key={banners.map(banner => banner.id).join()}
        pages={banners}
        renderPage={banner => (
          <View style={styles.page}>
            <BannerCard banner={banner} />
          </View>
        )}
        activeIndex={activeIndex}
        onIndexChange={setRequestedIndex}
        size={size}
      />
      {banners.length > 1 && (
        <View style={styles.dots}>
          <PageDots
            pageCount={Math.min(banners.length, MAX_DOT_COUNT)}
            activeIndex={activeIndex % MAX_DOT_COUNT}
            color="onInverseSurface"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.lg },
  dots: {
    position: 'absolute',
    bottom: spacing.xs,
    alignSelf: 'center',
    pointerEvents: 'none',
    transform: [{ scale: 0.8 }],
  },
});
