import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { Category } from './categories';
import { CategoryIcon } from './CategoryIcon';

const ICON_SIZE = 56;
const LABEL_WIDTH = 68;

/** The width at which no word of a label breaks, at the system's font size. */
export function useMinCategoryTileWidth(): number {
  return LABEL_WIDTH * useWindowDimensions().fontScale;
}

interface CategoryTileProps {
  category: Category;
  onPress: () => void;
  style: ViewStyle;
}

export function CategoryTile({ category, onPress, style }: CategoryTileProps): ReactElement {
  const { t } = useTranslation();

  return (
    <PressableScale onPress={() => onPress()} style={[styles.tile, style]}>
      <CategoryIcon category={category} size={ICON_SIZE} />
      <Text variant="labelSmall" numberOfLines={2} isCentered>
        {t(`categories.${category}`)}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs },
});
