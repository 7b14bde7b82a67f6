import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { StarPattern } from '../../../ui/StarPattern';
import { mixColors, useTheme } from '../../../ui/theme';
import { type Category, CATEGORY_APPEARANCES } from './categories';

interface PatternHeaderProps {
  category: Category;
  height: number;
  /** Drawn over the pattern. */
  children?: ReactNode;
}

/** Replaces the gallery on the page of a listing without a photo. It needs a light status bar. */
export function PatternHeader({ category, height, children }: PatternHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { light, dark } = CATEGORY_APPEARANCES[category];

  return (
    <View testID="pattern-header" style={{ height }}>
      <StarPattern
        topColor={light}
        bottomColor={mixColors(light, dark, 0.3)}
        patternColor={colors.onInverseSurface}
        patternOpacity={0.2}
        cellSize={40}
      />
      {children}
    </View>
  );
}
