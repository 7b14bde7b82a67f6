import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { applyOpacity, useTheme } from '../../../ui/theme';
import { type Category, useCategoryAppearance } from './categories';

const TINT_OPACITIES = { light: 0.1, dark: 0.16 };

/** A category's icon on a tile in its colour. */
export function CategoryIcon({ category, size }: { category: Category; size: number }): ReactElement {
  const { icon, color } = useCategoryAppearance(category);
  const backgroundColor = applyOpacity(color, TINT_OPACITIES[useTheme().colorScheme]);

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.29, backgroundColor }]}>
      <Icon name={icon} size={Math.max(18, size * 0.465)} style={{ color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
