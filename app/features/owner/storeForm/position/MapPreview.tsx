import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '../../../../services/device/geolocation/geolocation';
import type { MapViewProps } from '../../../../services/device/map/map';
import { createFloatingSurface } from '../../../../ui/floatingSurface';
import { LIMITED_FONT_SCALE } from '../../../../ui/fontScale';
import { Icon } from '../../../../ui/Icon';
import { PressableScale } from '../../../../ui/PressableScale';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../../ui/theme';
import { usePinMapProps } from './usePinMapProps';

interface MapPreviewProps {
  MapView: ComponentType<MapViewProps>;
  position: Coordinates | null;
  hasError: boolean;
  onPress: () => void;
}

/** A map that takes no gestures, so that a drag across it scrolls the form. */
export function MapPreview({ MapView, position, hasError, onPress }: MapPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mapProps = usePinMapProps(position);

  return (
    <PressableScale
      aria-label={t(position ? 'storeForm.position.change' : 'storeForm.position.set')}
      onPress={onPress}
      style={[styles.frame, hasError && styles.invalidFrame]}
    >
      <View aria-hidden style={styles.map}>
        {/* A map reads initialRegion only when it mounts. */}
        <MapView key={JSON.stringify(mapProps.initialRegion)} {...mapProps} isStatic />
      </View>
      {!position && (
        <View style={styles.prompt}>
          <Icon name="map-marker-plus" color="primary" />
          <Text variant="label" color="primary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t('storeForm.position.set')}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 128,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  invalidFrame: { borderWidth: 2, borderColor: colors.error },
  map: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    ...createFloatingSurface(colors),
  },
}));
