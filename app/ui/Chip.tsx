import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatCount } from '../i18n/formatters';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { type ColorName, createThemedStyles, radii, spacing } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Follows the label in a lighter style. */
  count?: number;
  icon?: IconName;
  iconColor?: ColorName;
  isSelected?: boolean;
  /** Adds the arrow that announces a list of options. */
  hasMenu?: boolean;
  /** Adds the cross that announces that a press removes the chip. */
  isRemovable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  count,
  icon,
  iconColor,
  isSelected,
  hasMenu,
  isRemovable,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';

  return (
    <PressableScale
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={17} color={iconColor ?? color} />}
      <Text weight={isSelected ? 'semiBold' : 'medium'} color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color={isSelected ? 'primary' : 'textSecondary'}>
          {formatCount(count)}
        </Text>
      )}
      {hasMenu && <Icon name="chevron-down" size={17} color={color} />}
      {isRemovable && <Icon name="close" size={15} color={color} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
