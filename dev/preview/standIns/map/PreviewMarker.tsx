import { divIcon, type Map as LeafletMap, marker } from 'leaflet';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { Coordinates } from '../../../../app/services/device/geolocation/geolocation';
import type { MapPin } from '../../../../app/services/device/map/map';
import { MARKER_LAYOUTS } from '../../../../app/services/device/map/mapAppearance';

/** Leaflet adds a marker's y position in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

interface PreviewMarkerProps extends Omit<MapPin, 'id' | 'kind'> {
  map: LeafletMap;
  kind: keyof typeof MARKER_LAYOUTS;
  children: ReactNode;
}

/** A pressable or draggable marker is a button named by `label`. Every marker has the test id `marker-<kind>`. */
export function PreviewMarker({
  map,
  kind,
  lat,
  lng,
  label,
  onPress,
  onDragEnd,
  children,
}: PreviewMarkerProps): ReactElement {
  const [content] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => onPress?.());
  const handleDragEnd = useEffectEvent((position: Coordinates) => onDragEnd?.(position));
  const isDraggable = onDragEnd !== undefined;
  const isInteractive = isDraggable || onPress !== undefined;

  useEffect(() => {
    const { width, height, anchor, zIndex } = MARKER_LAYOUTS[kind];
    const layer = marker([lat, lng], {
      icon: divIcon({
        html: content,
        className: '',
        iconSize: [width, height],
        iconAnchor: [anchor.x * width, anchor.y * height],
      }),
      zIndexOffset: zIndex * Z_INDEX_STEP,
      draggable: isDraggable,
      interactive: isInteractive,
      keyboard: isInteractive,
      autoPanOnFocus: false,
    }).addTo(map);
    layer.on('click', () => handlePress());
    layer.on('dragend', () => handleDragEnd({ ...layer.getLatLng().wrap() }));
    layer.getElement()?.setAttribute('aria-label', label);
    layer.getElement()?.setAttribute('data-testid', `marker-${kind}`);
    return () => {
      layer.remove();
    };
  }, [map, content, kind, lat, lng, label, isDraggable, isInteractive]);

  return createPortal(children, content);
}
