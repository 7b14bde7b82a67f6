import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { computeRegionAround } from '../../common/location/geometry';
import { MiniMap } from '../../common/location/MiniMap';

const MAP_RADIUS_KM = 0.15;

interface StoreMiniMapProps {
  name: string;
  position: Coordinates;
  onPress: () => void;
}

export function StoreMiniMap({ name, position, onPress }: StoreMiniMapProps): ReactElement {
  const centeredRegion = computeRegionAround(position, MAP_RADIUS_KM);
  // A pin stands above its position, so the centre moves north to keep the whole pin inside the small frame.
  const region = { ...centeredRegion, lat: centeredRegion.lat + centeredRegion.latDelta / 4 };

  return (
    <MiniMap
      pin={{ id: 'store', kind: 'store', label: name, ...position }}
      region={region}
      onPress={onPress}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 96 },
});
