import { useCallback } from 'react';

import type { Coordinates } from '../../services/device/geolocation/geolocation';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/hooks';
import { setDeviceLocation } from './locationSlice';

/** Returns the function that updates the device's location in the store. It never prompts for permission. */
export function useLocateDevice(): () => Promise<Coordinates | null> {
  const dispatch = useAppDispatch();
  const { permissions, geolocation } = useServices();

  return useCallback(async () => {
    if ((await permissions.checkPermission('location')) !== 'granted') {
      dispatch(setDeviceLocation({ status: 'denied', position: null }));
      return null;
    }
    const position = await geolocation.getCurrentPosition();
    dispatch(setDeviceLocation({ status: position ? 'located' : 'unavailable', position }));
    return position;
  }, [dispatch, permissions, geolocation]);
}
