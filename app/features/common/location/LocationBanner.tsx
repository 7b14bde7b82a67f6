import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { useServices } from '../../../services/services';
import { useAppSelector } from '../../../state/hooks';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing, useTheme } from '../../../ui/theme';
import { useOriginName } from './useOriginName';
import { useRequestPosition } from './useRequestPosition';
import { useSearchOrigin } from './useSearchOrigin';

interface LocationBannerProps {
  /** Adds a close button. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless location is denied or unavailable. */
export function LocationBanner({ onDismiss, style }: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { permissions } = useServices();
  const { mutate: requestPosition, isPending: isLocating } = useMutation({ mutationFn: useRequestPosition() });
  const origin = useSearchOrigin();
  const cityName = useOriginName();
  const status = useAppSelector(state => state.location.device.status);
  const isDenied = status === 'denied';

  if (!isDenied && status !== 'unavailable') {
    return null;
  }
  return (
    <View style={[styles.banner, style]}>
      <View style={styles.iconTile}>
        <Icon name="map-marker-off-outline" size={22} color="warning" />
      </View>
      <View style={styles.body}>
        <Text variant="label">{t(isDenied ? 'location.deniedTitle' : 'location.unavailableTitle')}</Text>
        {origin && (
          <Text variant="caption" color="textSecondary">
            {origin.source === 'mapArea' ? t('location.showingMapArea') : t('location.showingCity', { cityName })}
          </Text>
        )}
        <PressableScale
          hitSlop={spacing.md}
          aria-busy={isLocating}
          disabled={isLocating}
          onPress={() => (isDenied ? permissions.openSettings() : requestPosition())}
          style={styles.action}
        >
          <Text variant="label" color="warning">
            {t(isDenied ? 'common.openSettings' : 'common.retry')}
          </Text>
          {isLocating ? (
            <ActivityIndicator color={colors.warning} style={styles.spinner} />
          ) : (
            <Icon name="chevron-right" size={18} color="warning" />
          )}
        </PressableScale>
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="plain"
          size={28}
          onPress={onDismiss}
          style={styles.closeButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.warningContainer,
  },
  iconTile: { padding: 9, borderRadius: radii.control, backgroundColor: colors.surface },
  body: { flex: 1, alignItems: 'flex-start' },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 6 },
  spinner: { marginStart: spacing.xs },
  closeButton: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
}));
