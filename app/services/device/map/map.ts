import type { Ref } from 'react';

import type { Coordinates } from '../geolocation/geolocation';

/** A centre, and the spans in degrees that are visible around it. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export type PinKind =
  | 'store'
  | 'storePromoted'
  | 'storeSelected'
  | 'serviceArea'
  | 'serviceAreaPromoted'
  | 'serviceAreaSelected'
  | 'landmark'
  | 'landmarkSelected';

export interface MapPin extends Coordinates {
  id: string;
  kind: PinKind;
  /** Read by screen readers. */
  label: string;
  onPress?: () => void;
  /** Makes the pin draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

export interface MapCluster extends Coordinates {
  id: string;
  count: number;
  /** When false, the cluster has at least `count` stores. */
  isCountExact: boolean;
  /** The cluster holds landmarks instead of stores, and has their colour. */
  isLandmark?: boolean;
  hasPromotedStore?: boolean;
  label: string;
  onPress: () => void;
}

export interface MapHandle {
  animateToRegion: (region: MapRegion) => void;
}

/** A map that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  pins: MapPin[];
  clusters?: MapCluster[];
  circle?: { center: Coordinates; radiusKm: number };
  /** Set it only while location permission is granted: on iOS it prompts otherwise. */
  showsUserLocation?: boolean;
  /** A static map ignores every gesture. */
  isStatic?: boolean;
  onPress?: (position: Coordinates) => void;
  /** Called when the map comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
}
