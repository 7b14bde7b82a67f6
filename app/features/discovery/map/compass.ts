const COMPASS_POINTS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'] as const;
const SECTOR_DEGREES = 360 / COMPASS_POINTS.length;

export function getCompassPoint(bearingDegrees: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(bearingDegrees / SECTOR_DEGREES)] ?? 'north';
}
