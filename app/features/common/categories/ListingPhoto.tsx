import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Photo } from '../../../ui/Photo';
import { FILL_PHOTO_STYLE } from '../../../ui/StarTile';
import { applyOpacity, radii } from '../../../ui/theme';
import { type Category, CATEGORY_APPEARANCES } from './categories';
import { PatternTile } from './PatternTile';

interface ListingPhotoProps {
  url: string | null | undefined;
  /** The store's category, which a draft can lack. */
  category: Category | null | undefined;
  /** The height, and the width unless `style` sets one. */
  size: number;
  style?: StyleProp<ViewStyle>;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

/** The photo of a store or an item, or a `PatternTile` when it has none. */
export function ListingPhoto({ url, category, size, style, children }: ListingPhotoProps): ReactElement {
  const tileCategory = category ?? 'other';
  const { icon, dark } = CATEGORY_APPEARANCES[tileCategory];

  return (
    <Photo
      url={url}
      placeholderIcon={icon}
      fallback={<PatternTile category={tileCategory} size={size} style={FILL_PHOTO_STYLE} />}
      style={[styles.photo, { width: size, height: size, backgroundColor: applyOpacity(dark, 0.3) }, style]}
    >
      {children}
    </Photo>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.control },
});
