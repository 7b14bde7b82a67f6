import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { MapCluster, MapPin, MapRegion } from '../../../services/device/map/map';
import { computeGroupRegion, groupPins, isStreetLevel, spreadPins } from './pinGroups';

export interface MarkerLayer {
  pins: MapPin[];
  clusters: MapCluster[];
}

function isSelectedPin({ kind }: MapPin): boolean {
  return kind === 'storeSelected' || kind === 'serviceAreaSelected' || kind === 'landmarkSelected';
}

/**
 * Returns the function that replaces overlapping pins with clusters, which zoom in when pressed. Its `pins` are either
 * all stores or all landmarks. A selected pin joins no cluster.
 */
export function useClusterPins(
  region: MapRegion,
  onZoomIn: (clusterRegion: MapRegion) => void,
): (pins: MapPin[]) => MarkerLayer {
  const { t } = useTranslation();
  const { width: mapWidth } = useWindowDimensions();

  return pins => {
    if (isStreetLevel(region)) {
      return { pins: spreadPins(pins, region, mapWidth), clusters: [] };
    }

    const unselectedPins = pins.filter(pin => !isSelectedPin(pin));
    const groups = groupPins(unselectedPins, region, mapWidth).filter(group => group.pins.length > 1);
    const groupedPins = groups.flatMap(group => group.pins);

    const clusters = groups.map(group => {
      const { id, lat, lng, kind } = group.anchor;
      const count = group.pins.length;
      const isLandmark = kind === 'landmark';
      const label = t(isLandmark ? 'landmarks.clusterLabel' : 'stores.storeCount', { count });
      const onPress = (): void => onZoomIn(computeGroupRegion(group));
      return { id, lat, lng, count, isCountExact: true, isLandmark, label, onPress };
    });
    return { pins: pins.filter(pin => !groupedPins.includes(pin)), clusters };
  };
}
