import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { MapPin, MapRegion } from '../../../services/device/map/map';
import { useServices } from '../../../services/services';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { createThemedStyles } from '../../../ui/theme';

interface MiniMapProps {
  pin: MapPin;
  region: MapRegion;
  /** Opens the maps app. */
  onPress: () => void;
  /** Gives the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A static map with one pin. A build that has no MapView shows an icon. */
export function MiniMap({ pin, region, onPress, style }: MiniMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();

  return (
    <PressableScale aria-label={t('storeDetail.openMap')} onPress={() => onPress()} style={[styles.frame, style]}>
      {MapView ? (
        <View aria-hidden style={styles.map}>
          <MapView key={`${pin.lat},${pin.lng}`} initialRegion={region} pins={[pin]} isStatic />
        </View>
      ) : (
        <Icon name="map-marker" size={36} color="primary" />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  map: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
