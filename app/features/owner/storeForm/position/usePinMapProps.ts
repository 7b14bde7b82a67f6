import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../../../services/device/geolocation/geolocation';
import type { MapPin, MapRegion, MapViewProps } from '../../../../services/device/map/map';
import { computeRegionAround } from '../../../common/location/geometry';
import { useSearchOrigin } from '../../../common/location/useSearchOrigin';

const STREET_RADIUS_KM = 0.2;
const DISTRICT_RADIUS_KM = 1;
const EUROPE_REGION: MapRegion = { lat: 48, lng: 12, latDelta: 30, lngDelta: 40 };

export function computeStreetRegion(position: Coordinates): MapRegion {
  return computeRegionAround(position, STREET_RADIUS_KM);
}

/** The props of a map that shows the store's pin, or the owner's surroundings while `position` is `null`. */
export function usePinMapProps(
  position: Coordinates | null,
  onDragEnd?: MapPin['onDragEnd'],
): Pick<MapViewProps, 'initialRegion' | 'pins'> {
  const { t } = useTranslation();
  const origin = useSearchOrigin();

  if (!position) {
    return { initialRegion: origin ? computeRegionAround(origin, DISTRICT_RADIUS_KM) : EUROPE_REGION, pins: [] };
  }
  return {
    initialRegion: computeStreetRegion(position),
    pins: [{ ...position, id: 'store', kind: 'store', label: t('storeForm.position.pin'), onDragEnd }],
  };
}
