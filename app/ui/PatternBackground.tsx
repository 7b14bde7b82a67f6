import type { ReactElement } from 'react';

import { StarPattern } from './StarPattern';
import { type ColorName, useTheme } from './theme';

interface PatternBackgroundProps {
  topColor?: ColorName;
  bottomColor?: ColorName;
  patternColor?: ColorName;
  patternOpacity?: number;
}

/** A `StarPattern` in colours of the theme. */
export function PatternBackground({
  topColor = 'accentSoft',
  bottomColor = 'accent',
  patternColor = 'onInverseSurface',
  patternOpacity = 0.25,
}: PatternBackgroundProps): ReactElement {
  const { colors } = useTheme();

  return (
    <StarPattern
      topColor={colors[topColor]}
      bottomColor={colors[bottomColor]}
      patternColor={colors[patternColor]}
      patternOpacity={patternOpacity}
      cellSize={48}
    />
  );
}
