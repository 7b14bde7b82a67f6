import { useCallback } from 'react';

import { useApi } from '../../../services/api/apiClient';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useServices } from '../../../services/services';
import { useAppStore } from '../../../state/hooks';
import { computeDistanceKm } from './geometry';
import { setDeviceLocation } from './locationSlice';

/** About 10 metres, which is all the precision that the server needs. */
const POSITION_DECIMAL_COUNT = 4;
/** Half the precision of a displayed distance. */
const MAX_JITTER_KM = 0.05;

function roundPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(POSITION_DECIMAL_COUNT)), lng: Number(lng.toFixed(POSITION_DECIMAL_COUNT)) };
}

function isJitter(lastPosition: Coordinates, position: Coordinates | null): boolean {
  return position !== null && computeDistanceKm(lastPosition, position) < MAX_JITTER_KM;
}

/** Returns the function that updates the device's location in the store. It never prompts for permission. */
export function useLocateDevice(): () => Promise<Coordinates | null> {
  const api = useApi();
  const { dispatch, getState } = useAppStore();
  const { permissions, geolocation } = useServices();

  return useCallback(async () => {
    if ((await permissions.checkPermission('location')) !== 'granted') {
      dispatch(setDeviceLocation({ status: 'denied', position: null }));
      return null;
    }
    const exactPosition = await geolocation.getCurrentPosition();
    const position = exactPosition && roundPosition(exactPosition);

    // Lists are cached by position, so the origin ignores jitter, and does not move while no list can be loaded.
    const { lastPosition } = getState();
    const keepsLastPosition = lastPosition && (isJitter(lastPosition, position) || !(await api.checkConnection()));
    const originPosition = keepsLastPosition ? lastPosition : position;
    dispatch(setDeviceLocation({ status: originPosition ? 'located' : 'unavailable', position: originPosition }));
    return position;
  }, [api, dispatch, getState, permissions, geolocation]);
}
