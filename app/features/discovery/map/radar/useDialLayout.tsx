import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Schemas } from '../../../../services/api/apiTypes';
import { computeBearingDegrees, computeDistanceKm } from '../../../common/location/geometry';
import type { SearchArea } from '../regions';
import { getStoreLabel } from '../storeLabel';
import { type DialPoint, layOutBlips } from './dialLayout';
import { LandmarkBlipSymbol } from './LandmarkBlipSymbol';
import { StoreBlipSymbol } from './StoreBlipSymbol';

const MAX_DIAL_RADIUS = 156;
/** Leaves the start of the list visible on a short screen. */
const MAX_RADIUS_TO_WINDOW_HEIGHT_RATIO = 0.21;
/** The number of stores that take priority over landmarks on a crowded dial. */
const PRIORITY_STORE_COUNT = 8;

/** A place of any kind on the dial. */
interface RadarBlip extends DialPoint {
  id: string;
  /** Read by screen readers. */
  label: string;
  /** A view whose width and height are BLIP_SIZE. */
  symbol: ReactNode;
}

export interface DialLayout {
  radius: number;
  blips: RadarBlip[];
  /** The number of stores for which the dial has no room. */
  omittedStoreCount: number;
}

/** The ranking puts promoted stores first, which could leave no room for the nearest one. */
function moveNearestToStart(stores: Schemas['NearbyStore'][]): Schemas['NearbyStore'][] {
  const [nearestStore] = [...stores].sort((first, second) => first.distanceKm - second.distanceKm);
  return nearestStore ? [nearestStore, ...stores.filter(store => store !== nearestStore)] : [];
}

export function useDialLayout(
  area: SearchArea,
  stores: Schemas['NearbyStore'][],
  landmarks: Schemas['NearbyLandmark'][],
): DialLayout {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const radius = Math.min(MAX_DIAL_RADIUS, Math.round(windowHeight * MAX_RADIUS_TO_WINDOW_HEIGHT_RATIO));

  const storeBlips = moveNearestToStart(stores).map(store => ({
    ...store,
    label: getStoreLabel(t, store),
    symbol: <StoreBlipSymbol store={store} />,
  }));
  const landmarkBlips = landmarks.map(landmark => ({
    ...landmark,
    label: t('landmarks.pinLabel', { name: landmark.name }),
    symbol: <LandmarkBlipSymbol />,
  }));
  const polarBlips = [
    ...storeBlips.slice(0, PRIORITY_STORE_COUNT),
    ...landmarkBlips,
    ...storeBlips.slice(PRIORITY_STORE_COUNT),
  ].map(blip => ({
    ...blip,
    distanceRatio: computeDistanceKm(area, blip) / area.radius,
    bearingDegrees: computeBearingDegrees(area, blip),
  }));

  const blips = layOutBlips(polarBlips, radius);
  const blipIds = new Set(blips.map(blip => blip.id));
  return { radius, blips, omittedStoreCount: stores.filter(store => !blipIds.has(store.id)).length };
}
