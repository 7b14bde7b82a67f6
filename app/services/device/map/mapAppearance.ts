import type { ImageRequireSource } from 'react-native';

import { applyOpacity, lightColors } from '../../../ui/theme';
import type { MapPin, PinKind } from './map';

export interface MarkerLayout {
  width: number;
  height: number;
  /** The point that lies on the marker's coordinates, as fractions of `width` and `height`. */
  anchor: { x: number; y: number };
  zIndex: number;
}

const TIP_ANCHOR = { x: 0.5, y: 1 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const PIN_IMAGES: Record<PinKind, ImageRequireSource> = {
  store: require('./pins/store.png'),
  storePromoted: require('./pins/store-promoted.png'),
  storeSelected: require('./pins/store-selected.png'),
  serviceArea: require('./pins/service-area.png'),
  serviceAreaPromoted: require('./pins/service-area-promoted.png'),
  serviceAreaSelected: require('./pins/service-area-selected.png'),
  landmark: require('./pins/landmark.png'),
  landmarkSelected: require('./pins/landmark-selected.png'),
};

export const PROMOTED_BADGE_IMAGE: ImageRequireSource = require('./pins/promoted-badge.png');

export const MARKER_LAYOUTS: Record<PinKind | 'cluster', MarkerLayout> = {
  landmark: { width: 44, height: 44, anchor: CENTER_ANCHOR, zIndex: 1 },
  cluster: { width: 48, height: 48, anchor: CENTER_ANCHOR, zIndex: 2 },
  store: { width: 36, height: 44, anchor: TIP_ANCHOR, zIndex: 3 },
  storePromoted: { width: 36, height: 44, anchor: TIP_ANCHOR, zIndex: 4 },
  storeSelected: { width: 50, height: 61, anchor: TIP_ANCHOR, zIndex: 5 },
  serviceArea: { width: 48, height: 48, anchor: CENTER_ANCHOR, zIndex: 2 },
  serviceAreaPromoted: { width: 48, height: 48, anchor: CENTER_ANCHOR, zIndex: 4 },
  serviceAreaSelected: { width: 62, height: 62, anchor: CENTER_ANCHOR, zIndex: 5 },
  landmarkSelected: { width: 58, height: 58, anchor: CENTER_ANCHOR, zIndex: 5 },
};

export const CIRCLE_STYLE = {
  strokeColor: lightColors.accent,
  strokeWidth: 1.5,
  fillColor: applyOpacity(lightColors.accent, 0.08),
};

/** A map draws a circle of this radius around an approximate pin, so that at street level it marks no house. */
export const APPROXIMATE_PIN_RADIUS_KM = 0.8;

export function isApproximatePin({ kind }: MapPin): boolean {
  return kind === 'serviceArea' || kind === 'serviceAreaPromoted' || kind === 'serviceAreaSelected';
}

export const REGION_ANIMATION_DURATION_MS = 400;
