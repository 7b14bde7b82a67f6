import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HorizontalRow } from '../../../ui/HorizontalRow';
import { spacing } from '../../../ui/theme';
import { CATEGORIES } from '../../common/categories/categories';
import { CategoryTile, useMinCategoryTileWidth } from '../../common/categories/CategoryTile';

const MIN_VISIBLE_TILE_COUNT = 3;

export function CategoriesSection(): ReactElement {
  const navigation = useNavigation();
  const rowWidth = useWindowDimensions().width - spacing.sm;
  // Half a tile at the screen's edge shows that the row scrolls.
  const visibleTileCount = Math.max(MIN_VISIBLE_TILE_COUNT, Math.round(rowWidth / useMinCategoryTileWidth())) - 0.5;
  // A long label widens its tile, because a second line would add height to the whole row.
  const tileStyle = { minWidth: rowWidth / visibleTileCount, paddingHorizontal: 3 };

  return (
    <View style={styles.section}>
      <HorizontalRow gap={0}>
        {CATEGORIES.map(category => (
          <CategoryTile
            key={category}
            category={category}
            onPress={() => navigation.navigate('Search', { category, startsWith: 'results' })}
            style={tileStyle}
          />
        ))}
      </HorizontalRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // A tile is wider than its icon. This aligns the first icon with the screen's gutter.
  section: { marginHorizontal: -spacing.sm },
});
