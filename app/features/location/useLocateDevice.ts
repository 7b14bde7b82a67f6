import { useCallback } from 'react';

import type { Coordinates } from '../../services/device/geolocation/geolocation';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/hooks';
import { setDeviceLocation } from './locationSlice';

/** About 10 metres. The position is part of every list's query key, so finer jitter would refetch them all. */
const POSITION_DECIMAL_COUNT = 4;

function roundPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(POSITION_DECIMAL_COUNT)), lng: Number(lng.toFixed(POSITION_DECIMAL_COUNT)) };
}

/** Returns the function that updates the device's location in the store. It never prompts for permission. */
export function useLocateDevice(): () => Promise<Coordinates | null> {
  const dispatch = useAppDispatch();
  const { permissions, geolocation } = useServices();

  return useCallback(async () => {
    if ((await permissions.checkPermission('location')) !== 'granted') {
      dispatch(setDeviceLocation({ status: 'denied', position: null }));
      return null;
    }
    const exactPosition = await geolocation.getCurrentPosition();
    const position = exactPosition && roundPosition(exactPosition);
    dispatch(setDeviceLocation({ status: position ? 'located' : 'unavailable', position }));
    return position;
  }, [dispatch, permissions, geolocation]);
}
