import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '../../services/device/geolocation/geolocation';
import { useServices } from '../../services/services';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { createThemedStyles, radii } from '../../ui/theme';
import { computeRegionAround } from '../location/geometry';

const MAP_RADIUS_KM = 0.15;

interface StoreMiniMapProps {
  name: string;
  position: Coordinates;
  onPress: () => void;
}

export function StoreMiniMap({ name, position, onPress }: StoreMiniMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices();
  const region = computeRegionAround(position, MAP_RADIUS_KM);
  // A pin stands above its position, so the centre moves north to keep the whole pin inside the small frame.
  const initialRegion = { ...region, lat: region.lat + region.latDelta / 4 };

  return (
    <PressableScale aria-label={t('storeDetail.openMap')} onPress={() => onPress()} style={styles.frame}>
      {MapView ? (
        <View aria-hidden style={styles.map}>
          <MapView
            key={`${position.lat},${position.lng}`}
            initialRegion={initialRegion}
            pins={[{ id: 'store', kind: 'store', label: name, ...position }]}
            isStatic
          />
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
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: 88,
    minHeight: 84,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  map: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
