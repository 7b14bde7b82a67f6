import type { Coordinates, Geolocation } from '../../../app/services/device/geolocation/geolocation';

/** Sonnenallee in Berlin, among the demo stores. */
export const PREVIEW_POSITION: Coordinates = { lat: 52.4839, lng: 13.4353 };

export const previewGeolocation: Geolocation = {
  getCurrentPosition: async () => PREVIEW_POSITION,
};
