import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, type MapPressEvent, type Region } from 'react-native-maps';

import { useTheme } from '../../../ui/theme';
import type { MapViewProps } from './map';
import {
  APPROXIMATE_PIN_RADIUS_KM,
  CIRCLE_STYLE,
  isApproximatePin,
  REGION_ANIMATION_DURATION_MS,
} from './mapAppearance';
import { toCoordinates, toLatLng, toMapRegion, toNativeRegion } from './nativeGeometry';
import { NativeClusterMarker, NativePinMarker } from './NativeMarkers';

/** Apple Maps reports a marker's tap again as a map press, once its double-tap recognizer has timed out. */
const DOUBLE_TAP_TIMEOUT_MS = 600;

export function NativeMapView({
  ref,
  initialRegion,
  pins,
  clusters = [],
  circle,
  showsUserLocation = false,
  isStatic,
  onPress,
  onRegionChange,
}: MapViewProps): ReactElement | null {
  const { colorScheme } = useTheme();
  const isFocused = useIsFocused();
  const mapRef = useRef<MapView>(null);
  const lastMarkerPressTime = useRef(0);
  // A map that remounts, or that was not ready for animateToRegion, starts at this region.
  const [latestRegion, setLatestRegion] = useState(toNativeRegion(initialRegion));

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      const nativeRegion = toNativeRegion(region);
      setLatestRegion(nativeRegion);
      mapRef.current?.animateToRegion(nativeRegion, REGION_ANIMATION_DURATION_MS);
    },
  }));

  function recordMarkerPress(): void {
    lastMarkerPressTime.current = Date.now();
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    const isMarkerPress =
      nativeEvent.action === 'marker-press' || Date.now() - lastMarkerPressTime.current < DOUBLE_TAP_TIMEOUT_MS;
    if (!isMarkerPress) {
      onPress?.(toCoordinates(nativeEvent.coordinate));
    }
  }

  function handleRegionChangeComplete(region: Region): void {
    setLatestRegion(region);
    onRegionChange?.(toMapRegion(region));
  }

  // An Android map that is detached with its screen and attached again leaks its renderer and restores a stale circle.
  if (Platform.OS === 'android' && !isFocused) {
    return null;
  }
  // The keys force remounts: Android reads userInterfaceStyle once, and draws each marker from a cached bitmap.
  return (
    <View style={[StyleSheet.absoluteFill, styles.container, isStatic && styles.static]}>
      <MapView
        key={colorScheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={latestRegion}
        userInterfaceStyle={colorScheme}
        showsUserLocation={showsUserLocation}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        poiClickEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        onPress={handlePress}
        onMarkerPress={recordMarkerPress}
        onRegionChangeComplete={handleRegionChangeComplete}
      >
        {circle && <Circle center={toLatLng(circle.center)} radius={circle.radiusKm * 1000} {...CIRCLE_STYLE} />}
        {pins.filter(isApproximatePin).map(pin => (
          <Circle key={pin.id} center={toLatLng(pin)} radius={APPROXIMATE_PIN_RADIUS_KM * 1000} {...CIRCLE_STYLE} />
        ))}
        {clusters.map(cluster => (
          <NativeClusterMarker
            key={`${cluster.id}:${cluster.count}:${cluster.isCountExact}:${cluster.hasPromotedStore}`}
            cluster={cluster}
          />
        ))}
        {pins.map(pin => (
          <NativePinMarker key={`${pin.id}:${pin.kind}`} pin={pin} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { direction: 'ltr' },
  static: { pointerEvents: 'none' },
});
