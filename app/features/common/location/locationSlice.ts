import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { endSession } from '../session/sessionSlices';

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
  /** The `pickedOrigin` with which the previous launch ended. */
  previousLaunchOrigin: PickedOrigin | null;
  /** The user closed the Map's LocationBanner. */
  isBannerDismissed: boolean;
}

const initialState: LocationState = {
  device: { status: 'locating', position: null },
  pickedOrigin: null,
  previousLaunchOrigin: null,
  isBannerDismissed: false,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setDeviceLocation(state, { payload: { status, position } }: PayloadAction<DeviceLocation>) {
      // A user who has just granted permission expects results around the device.
      if (state.device.status === 'denied' && status === 'located') {
        state.pickedOrigin = null;
      }
      state.device.status = status;
      // An equal position keeps its identity, so that effects that depend on the origin do not run again.
      if (!shallowEqual(state.device.position, position)) {
        state.device.position = position;
      }
    },
    setPickedOrigin: (state, { payload }: PayloadAction<PickedOrigin | null>) => ({ ...state, pickedOrigin: payload }),
    setIsBannerDismissed: (state, { payload }: PayloadAction<boolean>) => ({ ...state, isBannerDismissed: payload }),
    restorePickedOrigin: state => ({ ...state, pickedOrigin: state.pickedOrigin ?? state.previousLaunchOrigin }),
  },
  extraReducers: builder => {
    builder.addCase(endSession, ({ device }) => ({ ...initialState, device }));
  },
});

export const { setDeviceLocation, setPickedOrigin, setIsBannerDismissed, restorePickedOrigin } = locationSlice.actions;

/** The device position of the cached lists. It is persisted, so that a launch can show them before it has a position. */
export const lastPositionSlice = createSlice({
  name: 'lastPosition',
  initialState: null as Coordinates | null,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(setDeviceLocation, (_lastPosition, { payload }) => payload.position);
  },
});
