import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppDispatch } from '../../../state/hooks';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import { CATEGORIES, type Category } from '../../common/categories/categories';
import { CategoryTile, useMinCategoryTileWidth } from '../../common/categories/CategoryTile';
import { updateSearchFilters } from '../../common/filters/searchFiltersSlice';

const GRID_PADDING = spacing.xs;

export function CategoryShortcuts(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const gridWidth = useWindowDimensions().width - 2 * GRID_PADDING;
  const columnCount = Math.floor(gridWidth / useMinCategoryTileWidth());
  const tileWidth = Math.floor(gridWidth / columnCount);

  function selectCategory(category: Category): void {
    Keyboard.dismiss();
    dispatch(updateSearchFilters({ category }));
  }

  return (
    <View>
      <SectionHeader title={t('search.categoriesTitle')} />
      <View style={styles.grid}>
        {CATEGORIES.map(category => (
          <CategoryTile
            key={category}
            category={category}
            onPress={() => selectCategory(category)}
            style={{ width: tileWidth }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    marginTop: spacing.md,
    paddingHorizontal: GRID_PADDING,
  },
});
