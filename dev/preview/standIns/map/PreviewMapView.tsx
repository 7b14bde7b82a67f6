import * as Leaflet from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Image } from 'react-native';

import { ClusterBadge } from '../../../../app/services/device/map/ClusterBadge';
import type { MapRegion, MapViewProps } from '../../../../app/services/device/map/map';
import {
  APPROXIMATE_PIN_RADIUS_KM,
  CIRCLE_STYLE,
  isApproximatePin,
  PIN_IMAGES,
  REGION_ANIMATION_DURATION_MS,
} from '../../../../app/services/device/map/mapAppearance';
import { lightColors, useTheme } from '../../../../app/ui/theme';
import { PREVIEW_POSITION } from '../previewGeolocation';
import { PreviewMarker } from './PreviewMarker';
import { MAP_PALETTES, StreetPatternLayer } from './StreetPatternLayer';

const MAP_OPTIONS: Leaflet.MapOptions = {
  attributionControl: false,
  zoomControl: false,
  fadeAnimation: false,
  trackResize: false,
  keyboard: false,
  zoomSnap: 0,
  minZoom: 3,
  maxZoom: 19,
};
const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0 } as const;

function toBounds({ lat, lng, latDelta, lngDelta }: MapRegion): Leaflet.LatLngBounds {
  return Leaflet.latLngBounds([lat - latDelta / 2, lng - lngDelta / 2], [lat + latDelta / 2, lng + lngDelta / 2]);
}

function getRegion(map: Leaflet.Map): MapRegion {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter().wrap();
  return { lat, lng, latDelta: bounds.getNorth() - bounds.getSouth(), lngDelta: bounds.getEast() - bounds.getWest() };
}

function createCircleLayer({ center, radiusKm }: NonNullable<MapViewProps['circle']>): Leaflet.Layer {
  const { strokeColor: color, strokeWidth: weight, fillColor } = CIRCLE_STYLE;
  return Leaflet.circle(center, {
    radius: radiusKm * 1000,
    color,
    weight,
    fillColor,
    fillOpacity: 1,
    interactive: false,
  });
}

function createUserLocationLayer(): Leaflet.Layer {
  const style = { color: lightColors.surface, fillColor: lightColors.location, interactive: false };
  return Leaflet.layerGroup([
    Leaflet.circleMarker(PREVIEW_POSITION, { ...style, radius: 20, stroke: false, fillOpacity: 0.16 }),
    Leaflet.circleMarker(PREVIEW_POSITION, { ...style, radius: 8, fillOpacity: 1 }),
  ]);
}

function useLayer(map: Leaflet.Map | null, layer: Leaflet.Layer | null): void {
  useEffect(() => {
    if (map && layer) {
      layer.addTo(map);
    }
    return () => {
      layer?.remove();
    };
  }, [map, layer]);
}

export function PreviewMapView({
  ref,
  initialRegion,
  pins,
  clusters = [],
  circle,
  showsUserLocation,
  isStatic,
  onPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const { colorScheme } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const [initialBounds] = useState(() => toBounds(initialRegion));
  const handlePress = useEffectEvent(({ lat, lng }: Leaflet.LatLng) => onPress?.({ lat, lng }));
  const handleRegionChange = useEffectEvent((region: MapRegion) => onRegionChange?.(region));

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const leafletMap = Leaflet.map(container, MAP_OPTIONS).fitBounds(initialBounds);
    leafletMap.on('click', event => handlePress(event.latlng.wrap()));
    leafletMap.on('moveend', () => handleRegionChange(getRegion(leafletMap)));
    // The container has no size while its screen is behind another.
    const resizeObserver = new ResizeObserver(() => container.clientHeight > 0 && leafletMap.invalidateSize());
    resizeObserver.observe(container);
    setMap(leafletMap);
    return () => {
      resizeObserver.disconnect();
      leafletMap.remove();
    };
  }, [initialBounds]);

  useImperativeHandle(ref, () => ({
    animateToRegion: region => map?.flyToBounds(toBounds(region), { duration: REGION_ANIMATION_DURATION_MS / 1000 }),
  }));

  const streetLayer = useMemo(() => new StreetPatternLayer(colorScheme), [colorScheme]);
  useLayer(map, streetLayer);
  useLayer(map, circle ? createCircleLayer(circle) : null);
  const pinCircles = pins.filter(isApproximatePin).map(center => ({ center, radiusKm: APPROXIMATE_PIN_RADIUS_KM }));
  useLayer(map, Leaflet.layerGroup(pinCircles.map(createCircleLayer)));
  useLayer(map, showsUserLocation ? createUserLocationLayer() : null);

  return (
    <>
      <div
        ref={containerRef}
        data-testid="map"
        dir="ltr"
        inert={isStatic}
        style={{ ...CONTAINER_STYLE, background: MAP_PALETTES[colorScheme].land }}
      />
      {map &&
        clusters.map(cluster => (
          <PreviewMarker key={cluster.id} map={map} kind="cluster" {...cluster}>
            <ClusterBadge cluster={cluster} />
          </PreviewMarker>
        ))}
      {map &&
        pins.map(pin => (
          <PreviewMarker key={pin.id} map={map} {...pin}>
            <Image source={PIN_IMAGES[pin.kind]} />
          </PreviewMarker>
        ))}
    </>
  );
}
