import type { Coordinates, Geolocation } from '../../../app/services/device/geolocation/geolocation';

/** Sonnenallee in Berlin, among the demo stores. */
const DEFAULT_POSITION: Coordinates = { lat: 52.4839, lng: 13.4353 };

/** To be elsewhere, store `{"lat":…,"lng":…}` under this localStorage key and reload. */
const storedPosition = localStorage.getItem('device.position');

export const PREVIEW_POSITION: Coordinates = storedPosition ? JSON.parse(storedPosition) : DEFAULT_POSITION;

export const previewGeolocation: Geolocation = {
  getCurrentPosition: async () => PREVIEW_POSITION,
};
