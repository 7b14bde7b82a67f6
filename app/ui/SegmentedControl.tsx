import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIMITED_FONT_SCALE } from './fontScale';
import type { SelectionProps } from './selection';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { createThemedStyles, radii, shadows, spacing } from './theme';

export function SegmentedControl<Value>({ options, value, onChange }: SelectionProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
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
  segment: { flex: 1, justifyContent: 'center', minHeight: 36, paddingHorizontal: 2, borderRadius: 10 },
  selected: { backgroundColor: colors.selectedSurface, boxShadow: shadows.card },
}));
