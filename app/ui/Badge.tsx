import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radii, spacing, type Tone, tones, useTheme } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, isLarge = false, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={isLarge ? 16 : 13} color={foreground} />}
      <Text
        variant={isLarge ? 'caption' : 'labelSmall'}
        weight="semiBold"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 22,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  large: { minHeight: 30, gap: 6, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
