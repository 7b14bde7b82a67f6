import type { ReactElement } from 'react';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import { ClusterBadge } from './ClusterBadge';
import type { MapCluster, MapPin } from './map';
import { MARKER_LAYOUTS, type MarkerLayout, PIN_IMAGES } from './mapAppearance';
import { toCoordinates, toLatLng } from './nativeGeometry';

function createMarkerProps(
  marker: MapPin | MapCluster,
  { width, height, anchor, zIndex }: MarkerLayout,
): MapMarkerProps {
  return {
    coordinate: toLatLng(marker),
    accessibilityLabel: marker.label,
    // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
    anchor,
    centerOffset: { x: (0.5 - anchor.x) * width, y: (0.5 - anchor.y) * height },
    zIndex,
    onPress: () => marker.onPress?.(),
  };
}

export function NativePinMarker({ pin }: { pin: MapPin }): ReactElement {
  return (
    <Marker
      {...createMarkerProps(pin, MARKER_LAYOUTS[pin.kind])}
      image={PIN_IMAGES[pin.kind]}
      draggable={pin.onDragEnd !== undefined}
      onDragEnd={event => pin.onDragEnd?.(toCoordinates(event.nativeEvent.coordinate))}
    />
  );
}

export function NativeClusterMarker({ cluster }: { cluster: MapCluster }): ReactElement {
  return (
    <Marker {...createMarkerProps(cluster, MARKER_LAYOUTS.cluster)}>
      <ClusterBadge cluster={cluster} />
    </Marker>
  );
}
