import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { Badge } from '../../../ui/Badge';
import { LimitedFontScale } from '../../../ui/fontScale';

interface PhotoCounterProps {
  activeIndex: number;
  photoCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers, which get the position from each photo's label. */
export function PhotoCounter({ activeIndex, photoCount, style }: PhotoCounterProps): ReactElement | null {
  if (photoCount < 2) {
    return null;
  }
  return (
    <View aria-hidden style={style}>
      <LimitedFontScale>
        <Badge label={isolateLtr(`${activeIndex + 1} / ${photoCount}`)} tone="inverse" />
      </LimitedFontScale>
    </View>
  );
}
