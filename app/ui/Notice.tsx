import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsTextLarge } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radii, spacing, type Tone, tones, useTheme } from './theme';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Screen readers speak the message when it appears. An error is announced by default. */
  isAnnounced?: boolean;
  /** Usually a TextLink. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  tone = 'warning',
  icon = tone === 'error' ? 'alert-circle' : 'information-outline',
  isAnnounced = tone === 'error',
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { background, foreground } = tones[tone];

  // iOS has no live regions.
  useEffect(() => {
    if (isAnnounced) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAnnounced, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <Text
          role={isAnnounced ? 'alert' : undefined}
          weight="medium"
          color={foreground}
          style={[styles.message, isTextLarge && styles.fullWidth]}
        >
          {message}
        </Text>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // An action that needs more than the remaining width moves below the message.
  message: { flexGrow: 1, flexBasis: '65%' },
  fullWidth: { flexBasis: '100%' },
});
