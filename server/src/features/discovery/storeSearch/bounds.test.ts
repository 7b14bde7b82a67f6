import fc from 'fast-check';
import ngeohash from 'ngeohash';
import { describe, expect, it } from 'vitest';

import { computeDestination } from '../../../../test/geodesy.ts';
import { listCoveringCells } from './bounds.ts';

describe('listCoveringCells', () => {
  it('covers every point on the edge of the area', () => {
    const areaArbitrary = fc.record({
      lat: fc.integer({ min: -90_000, max: 90_000 }).map(millidegrees => millidegrees / 1000),
      lng: fc.integer({ min: -180_000, max: 180_000 }).map(millidegrees => millidegrees / 1000),
      radius: fc.constantFrom(0.01, 1, 5, 25, 100),
    });

    fc.assert(
      fc.property(areaArbitrary, fc.nat(359), (area, bearingDegrees) => {
        const cells = listCoveringCells(area);
        fc.pre(cells !== null);
        const { lat, lng } = computeDestination(area, area.radius * 0.9999, bearingDegrees);

        expect(cells).toContain(ngeohash.encode(lat, lng, cells[0].length));
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
