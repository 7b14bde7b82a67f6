import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';

interface FooterLinkProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FooterLink({ icon, label, onPress }: FooterLinkProps): ReactElement {
  return (
    <PressableScale onPress={onPress} style={styles.link}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text weight="medium" color="textSecondary">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
});
