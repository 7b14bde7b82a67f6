import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../ui/Chip';
import { spacing } from '../../../ui/theme';
import { useFilterToggles } from './useFilterToggles';

interface ActiveFilterChipsProps {
  /** The name of a filter that is already in view. */
  excludedName?: string;
  leading?: ReactNode;
}

/** The active filters, each removable. The row wraps instead of scrolling, so that none is out of view. */
export function ActiveFilterChips({ excludedName, leading }: ActiveFilterChipsProps): ReactElement | null {
  const { flags, attributes, categories } = useFilterToggles();
  const toggles = [...categories, ...flags, ...attributes].filter(
    ({ name, isSelected }) => isSelected && name !== excludedName,
  );
  if (toggles.length === 0 && !leading) {
    return null;
  }

  return (
    <View testID="active-filters" style={styles.row}>
      {leading}
      {toggles.map(({ name, label, onPress }) => (
        <Chip key={name} label={label} isSelected isRemovable onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
});
