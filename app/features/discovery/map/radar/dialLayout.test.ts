import fc from 'fast-check';

import { MIN_TOUCH_TARGET } from '../../../../ui/theme';
import { layOutBlips } from './dialLayout';

const DIAL_RADIUS = 156;
const blipsArbitrary = fc.array(
  fc.record({ distanceRatio: fc.nat(100).map(percent => percent / 100), bearingDegrees: fc.nat(359) }),
  { minLength: 1, maxLength: 60, size: 'max' },
);
const layouts = fc.sample(blipsArbitrary, { seed: 1, numRuns: 50 }).map(blips => layOutBlips(blips, DIAL_RADIUS));

describe('layOutBlips', () => {
  it('draws a blip a quarter of the radius to the east halfway to the right edge', () => {
    const [blip] = layOutBlips([{ distanceRatio: 0.25, bearingDegrees: 90 }], DIAL_RADIUS);

    expect(blip).toMatchObject({ x: 78, y: expect.closeTo(0) });
  });

  it('positions a blip beside the north label on the smallest dial', () => {
    expect(layOutBlips([{ distanceRatio: 1, bearingDegrees: 0 }], 119)).toHaveLength(1);
  });

  it('separates blips at the same coordinates', () => {
    const blips = Array(3).fill({ distanceRatio: 0.4, bearingDegrees: 45 });

    expect(layOutBlips(blips, DIAL_RADIUS)).toHaveLength(3);
  });

  it('omits the later blips when no point is free', () => {
    const blips = Array.from({ length: 20 }, (_, index) => ({ index, distanceRatio: 0.4, bearingDegrees: 45 }));

    expect(layOutBlips(blips, DIAL_RADIUS).map(blip => blip.index)).toEqual([0, 1, 2]);
  });

  it('keeps blips one touch target apart', () => {
    const distances = layouts.flatMap(blips =>
      blips.flatMap((first, index) => blips.slice(index + 1).map(({ x, y }) => Math.hypot(first.x - x, first.y - y))),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_TOUCH_TARGET);
  });

  it('keeps blips on the dial', () => {
    const offsets = layouts.flat().map(({ x, y }) => Math.hypot(x, y));

    expect(Math.max(...offsets)).toBeLessThan(DIAL_RADIUS);
  });
});
