import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIMITED_FONT_SCALE } from './fontScale';
import { PressableScale } from './PressableScale';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { createThemedStyles, radii, shadows, spacing } from './theme';
import { useIsNarrowLayout } from './useIsNarrowLayout';

export function SegmentedControl<Value>({ options, value, onChange }: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <View role="radiogroup" style={[styles.track, isNarrowLayout && styles.wrappingTrack]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isNarrowLayout ? styles.labelWidth : styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text
              weight={isSelected ? 'semiBold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.control, backgroundColor: colors.inputBackground },
  // Segments that do not fit move to a second row, since shrinking them would break their words.
  wrappingTrack: { flexWrap: 'wrap' },
  segment: { justifyContent: 'center', minHeight: 36, paddingHorizontal: spacing.xs, borderRadius: 10 },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  selected: { backgroundColor: colors.selectedSurface, boxShadow: shadows.card },
}));
