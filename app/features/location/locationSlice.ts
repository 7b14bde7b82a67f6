import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates } from '../../services/device/geolocation/geolocation';

interface DeviceLocation {
  /** 'unavailable' means that permission is granted but the device gave no position. */
  status: 'locating' | 'located' | 'denied' | 'unavailable';
  position: Coordinates | null;
}

/** A city that the user chose to browse, or the centre of a map area that they searched. */
interface PickedOrigin extends Coordinates {
  source: 'pickedCity' | 'mapArea';
}

interface LocationState {
  device: DeviceLocation;
  pickedOrigin: PickedOrigin | null;
}

const initialState: LocationState = { device: { status: 'locating', position: null }, pickedOrigin: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setDeviceLocation: (state, { payload }: PayloadAction<DeviceLocation>) => ({ ...state, device: payload }),
    setPickedOrigin: (state, { payload }: PayloadAction<PickedOrigin | null>) => ({ ...state, pickedOrigin: payload }),
  },
});

export const { setDeviceLocation, setPickedOrigin } = locationSlice.actions;
