import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { StarTile } from '../../../ui/StarTile';
import { type Category, CATEGORY_APPEARANCES } from './categories';

interface PatternTileProps {
  category: Category;
  /** The height, and the width unless `style` sets one. */
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** The picture of a listing without a photo, in the colours of its category. */
export function PatternTile({ category, size, style }: PatternTileProps): ReactElement {
  const { icon, light, dark } = CATEGORY_APPEARANCES[category];

  return <StarTile icon={icon} iconColor={light} tintColor={dark} size={size} style={style} />;
}
