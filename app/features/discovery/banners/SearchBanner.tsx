import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BannerCard } from './BannerCard';
import { useRandomBanner } from './useActiveBanners';
import { useBannerViewTracking } from './useBannerEvents';

export function SearchBanner({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const banner = useRandomBanner('search');
  const viewRef = useBannerViewTracking(banner?.id);

  if (!banner) {
    return null;
  }
  return (
    <View ref={viewRef} style={style}>
      <BannerCard banner={banner} />
    </View>
  );
}
