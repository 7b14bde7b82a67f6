import { useCallback } from 'react';

import { useApi } from '../../services/api/apiClient';
import type { Coordinates } from '../../services/device/geolocation/geolocation';
import { useServices } from '../../services/services';
import { useAppStore } from '../../state/hooks';
import { setDeviceLocation } from './locationSlice';

/** About 10 metres. The position is part of every list's query key, so finer jitter would refetch them all. */
const POSITION_DECIMAL_COUNT = 4;

function roundPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(POSITION_DECIMAL_COUNT)), lng: Number(lng.toFixed(POSITION_DECIMAL_COUNT)) };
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

    // Lists are cached by position, so the origin stays at the last one for as long as no list can be loaded.
    const { lastPosition } = getState();
    const originPosition = lastPosition && !(await api.checkConnection()) ? lastPosition : position;
    dispatch(setDeviceLocation({ status: originPosition ? 'located' : 'unavailable', position: originPosition }));
    return position;
  }, [api, dispatch, getState, permissions, geolocation]);
}
