import { MIN_TOUCH_TARGET } from '../../../../ui/theme';

/** An offset in dp from the centre of the dial: `x` is eastward and `y` is southward. */
export interface DialPoint {
  x: number;
  y: number;
}

interface PolarPosition {
  /** The distance as a fraction of the search radius. */
  distanceRatio: number;
  bearingDegrees: number;
}

/** The distances of the rings, as fractions of the search radius. */
export const RING_DISTANCE_RATIOS = [0.2, 0.5, 1];
export const BLIP_SIZE = 34;

/** Keeps blips off the origin marker. */
const MIN_BLIP_OFFSET = 32;
const LABEL_CLEARANCE = { x: 38, y: 27 };
const OFFSET_SHIFTS = [0, 10, -10, 20, -20, 30];
/** Within half a compass sector, so a moved blip still agrees with its direction in the list. */
const BEARING_SHIFTS_DEGREES = [0, 7, -7, 14, -14, 21, -21];

/** The square root spreads out the nearest places, which are the most relevant. */
export function computeDialOffset(distanceRatio: number, dialRadius: number): number {
  return dialRadius * Math.sqrt(distanceRatio);
}

export function computeDialPoint(offset: number, bearingDegrees: number): DialPoint {
  const bearingRadians = (bearingDegrees * Math.PI) / 180;
  return { x: offset * Math.sin(bearingRadians), y: -offset * Math.cos(bearingRadians) };
}

function measureDistance(first: DialPoint, second: DialPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Labels lie on the north-south axis, at `labelY`. */
export function isClearOfLabel({ x, y }: DialPoint, labelY: number): boolean {
  return Math.abs(x) >= LABEL_CLEARANCE.x || Math.abs(y - labelY) >= LABEL_CLEARANCE.y;
}

/** The points at which a blip may be drawn, the most accurate first. */
function listCandidatePoints({ distanceRatio, bearingDegrees }: PolarPosition, dialRadius: number): DialPoint[] {
  const maxOffset = dialRadius - BLIP_SIZE / 4;
  const offset = Math.min(maxOffset, Math.max(MIN_BLIP_OFFSET, computeDialOffset(distanceRatio, dialRadius)));
  const northLabelY = -dialRadius;
  const outerRingLabelY = dialRadius;
  const exactPoint = computeDialPoint(offset, bearingDegrees);

  return OFFSET_SHIFTS.map(shift => offset + shift)
    .filter(shiftedOffset => shiftedOffset >= MIN_BLIP_OFFSET && shiftedOffset <= maxOffset)
    .flatMap(shiftedOffset =>
      BEARING_SHIFTS_DEGREES.map(shift => computeDialPoint(shiftedOffset, bearingDegrees + shift)),
    )
    .filter(point => isClearOfLabel(point, northLabelY) && isClearOfLabel(point, outerRingLabelY))
    .sort((first, second) => measureDistance(first, exactPoint) - measureDistance(second, exactPoint));
}

/**
 * Gives each blip the most accurate point at which its touch target overlaps no earlier one. `blips` are in order of
 * priority, and one that has no such point is omitted.
 */
export function layOutBlips<Blip extends PolarPosition>(blips: Blip[], dialRadius: number): (Blip & DialPoint)[] {
  const ringOffsets = RING_DISTANCE_RATIOS.map(ratio => computeDialOffset(ratio, dialRadius));
  const positionedBlips: (Blip & DialPoint)[] = [];

  for (const blip of blips) {
    const freePoints = listCandidatePoints(blip, dialRadius).filter(candidate =>
      positionedBlips.every(other => measureDistance(candidate, other) >= MIN_TOUCH_TARGET),
    );
    const point =
      freePoints.find(candidate => ringOffsets.every(labelY => isClearOfLabel(candidate, labelY))) ?? freePoints[0];
    if (point) {
      positionedBlips.push({ ...blip, ...point });
    }
  }
  return positionedBlips;
}
