import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HorizontalRow } from '../../ui/HorizontalRow';
import { CATEGORIES } from '../categories/categories';
import { CategoryTile, useMinCategoryTileWidth } from '../categories/CategoryTile';

export function CategoriesSection(): ReactElement {
  const navigation = useNavigation();
  const tileWidth = useMinCategoryTileWidth();

  return (
    <View style={styles.section}>
      <HorizontalRow gap={0}>
        {CATEGORIES.map(category => (
          <CategoryTile
            key={category}
            category={category}
            width={tileWidth}
            onPress={() => navigation.navigate('Search', { category, startsWith: 'results' })}
          />
        ))}
      </HorizontalRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // A tile is wider than its icon. This aligns the first icon with the screen's gutter.
  section: { marginHorizontal: -10 },
});
