import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIMITED_FONT_SCALE } from './fontScale';
import { PressableScale } from './PressableScale';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from './theme';
import { useIsNarrowLayout } from './useIsNarrowLayout';

export function TabStrip<Value>({ options, value, onChange }: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <View role="tablist" style={[styles.strip, isNarrowLayout && styles.narrowStrip]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isNarrowLayout ? styles.labelWidth : styles.equalWidth]}
          >
            <Text
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {option.label}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  narrowStrip: { paddingHorizontal: spacing.xs },
  tab: { alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  indicator: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    bottom: -1,
    height: 3,
    borderTopStartRadius: 3,
    borderTopEndRadius: 3,
    backgroundColor: colors.primary,
  },
}));
