import type { ReactElement } from 'react';
import { Image, Platform } from 'react-native';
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
  const layout = MARKER_LAYOUTS[pin.kind];
  const markerProps: MapMarkerProps = {
    ...createMarkerProps(pin, layout),
    draggable: pin.onDragEnd !== undefined,
    onDragEnd: event => pin.onDragEnd?.(toCoordinates(event.nativeEvent.coordinate)),
  };

  if (Platform.OS === 'android') {
    return <Marker {...markerProps} image={PIN_IMAGES[pin.kind]} />;
  }
  // On iOS, react-native-maps loads `image` through RCTBridge, which React Native 0.86 no longer provides.
  return (
    <Marker {...markerProps}>
      <Image source={PIN_IMAGES[pin.kind]} style={{ width: layout.width, height: layout.height }} />
    </Marker>
  );
}

export function NativeClusterMarker({ cluster }: { cluster: MapCluster }): ReactElement {
  return (
    <Marker {...createMarkerProps(cluster, MARKER_LAYOUTS.cluster)}>
      <ClusterBadge cluster={cluster} />
    </Marker>
  );
}
