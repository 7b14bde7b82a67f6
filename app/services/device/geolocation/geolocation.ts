export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geolocation {
  /** Never prompts. Resolves to `null` without permission, with location services off, or after a timeout. */
  getCurrentPosition: () => Promise<Coordinates | null>;
}
