import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BannerCard } from './BannerCard';
import { useRandomBanner } from './useActiveBanners';

export function SearchBanner({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const banner = useRandomBanner('search');

  if (!banner) {
    return null;
  }
  return (
    <View style={style}>
      <BannerCard banner={banner} />
    </View>
  );
}
