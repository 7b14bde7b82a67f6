import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useServices } from '../../../services/services';
import { Text } from '../../../ui/Text';
import { TextLink } from '../../../ui/TextLink';
import { createThemedStyles, radii, shadows, spacing } from '../../../ui/theme';

export const MICROPHONE_BUTTON_SIZE = 36;

/** Points at the disabled microphone above it, and says why it is disabled. */
export function PermissionTooltip({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permissions } = useServices();
  const message = t('search.voice.deniedMessage');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="tooltip" style={styles.tooltip}>
      <View style={styles.arrow} />
      <Text color="onInverseSurface">{message}</Text>
      <View style={styles.actions}>
        <TextLink label={t('common.openSettings')} color="accentSoft" onPress={permissions.openSettings} />
        <TextLink label={t('common.close')} color="onInverseSurface" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tooltip: {
    position: 'absolute',
    // Yoga would resolve '100%' against the height of the search bar, not of the button.
    top: MICROPHONE_BUTTON_SIZE,
    end: -spacing.xs,
    width: 230,
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  arrow: {
    position: 'absolute',
    top: -6,
    end: 15,
    width: 12,
    height: 12,
    backgroundColor: colors.inverseSurface,
    boxShadow: `-1px -1px 0px ${colors.outline}`,
    transform: [{ rotate: '45deg' }],
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.md },
}));
