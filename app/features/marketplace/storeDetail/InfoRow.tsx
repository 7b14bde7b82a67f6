import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';

interface InfoRowProps {
  icon: IconName;
  text: string;
  actionIcon: IconName;
  /** Tells screen readers what a press does. */
  actionHint: string;
  isExpanded?: boolean;
  onPress: () => void;
}

export function InfoRow({ icon, text, actionIcon, actionHint, isExpanded, onPress }: InfoRowProps): ReactElement {
  return (
    <PressableScale
      aria-expanded={isExpanded}
      accessibilityHint={actionHint}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name={icon} size={18} color="textSecondary" />
      <Text style={styles.text}>{text}</Text>
      <Icon name={actionIcon} size={18} color="textSecondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
