import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import type { MapHandle, MapRegion } from '../../../services/device/map/map';
import { useAppDispatch } from '../../../state/hooks';
import { setPickedOrigin } from '../../common/location/locationSlice';
import { useRequestPosition } from '../../common/location/useRequestPosition';
import { computeAreaRegion, computeBounds, isSameArea, type SearchArea } from './regions';

/** The height that a preview card and the controls around it cover at the bottom of the window. */
const COVERED_HEIGHT = 260;

interface MapCamera {
  mapRef: RefObject<MapHandle | null>;
  /** The region at which the map last came to rest. */
  region: MapRegion;
  setRegion: (region: MapRegion) => void;
  showSearchArea: () => void;
  /** Pans just far enough that a preview card does not cover `position`. */
  revealPosition: (position: Coordinates) => void;
  searchVisibleArea: () => void;
  centerOnDevice: () => Promise<void>;
}

/** Moves the map when `searchArea` changes, and the search origin when the user asks for it. */
export function useMapCamera(searchArea: SearchArea): MapCamera {
  const dispatch = useAppDispatch();
  const requestPosition = useRequestPosition();
  const isFocused = useIsFocused();
  const { height: windowHeight } = useWindowDimensions();
  const mapRef = useRef<MapHandle>(null);
  const shownArea = useRef(searchArea);
  const [region, setRegion] = useState(computeAreaRegion(searchArea));

  function showArea(area: SearchArea): void {
    shownArea.current = area;
    mapRef.current?.animateToRegion(computeAreaRegion(area));
  }

  useEffect(() => {
    // The native view of a screen without focus is detached, and cannot animate.
    if (isFocused && !isSameArea(shownArea.current, searchArea)) {
      showArea(searchArea);
    }
  }, [isFocused, searchArea]);

  function revealPosition({ lat }: Coordinates): void {
    const minUncoveredLat = computeBounds(region).south + region.latDelta * (COVERED_HEIGHT / windowHeight);
    if (lat < minUncoveredLat) {
      mapRef.current?.animateToRegion({ ...region, lat: region.lat - (minUncoveredLat - lat) });
    }
  }

  function searchVisibleArea(): void {
    const center = { lat: region.lat, lng: region.lng };
    // Marking the new area as shown preserves the user's zoom level.
    shownArea.current = { ...center, radius: searchArea.radius };
    dispatch(setPickedOrigin({ source: 'mapArea', ...center }));
  }

  async function centerOnDevice(): Promise<void> {
    const position = await requestPosition();
    if (position) {
      dispatch(setPickedOrigin(null));
      showArea({ ...position, radius: shownArea.current.radius });
    }
  }

  return {
    mapRef,
    region,
    setRegion,
    showSearchArea: () => showArea(searchArea),
    revealPosition,
    searchVisibleArea,
    centerOnDevice,
  };
}
