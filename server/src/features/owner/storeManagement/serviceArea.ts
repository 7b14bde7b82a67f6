/** A hundredth of a degree of latitude is 1.1 km. */
const CELLS_PER_DEGREE = 100;

/** Returns the nearest point of a grid with cells of about a kilometre. A point of the grid is returned unchanged. */
export function roundPosition(lat: number, lng: number): { lat: number; lng: number } {
  const roundedLat = Math.round(lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  // Meridians converge, so a cell spans more hundredths of a degree of longitude at higher latitudes.
  const lngStep = Math.round(1 / Math.cos((roundedLat * Math.PI) / 180));
  const roundedLng = (Math.round((lng * CELLS_PER_DEGREE) / lngStep) * lngStep) / CELLS_PER_DEGREE;
  return { lat: roundedLat, lng: Math.max(-180, Math.min(180, roundedLng)) };
}
