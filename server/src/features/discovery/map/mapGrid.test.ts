import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeDestination } from '../../../../test/geodesy.ts';
import { computeEnclosingBounds } from '../storeSearch/bounds.ts';
import { computeMapScale } from './clustering.ts';
import { computeCellSize, listGridCells } from './mapGrid.ts';

const RUN_OPTIONS = { seed: 20270201, numRuns: 500 };

const areaArbitrary = fc.record({
  lat: fc.integer({ min: -8999, max: 8999 }).map(centidegrees => centidegrees / 100),
  lng: fc.integer({ min: -18_000, max: 18_000 }).map(centidegrees => centidegrees / 100),
  radius: fc.constantFrom(0.01, 1, 25, 100),
});

function listCells(area, viewport) {
  return listGridCells(area, viewport, computeCellSize(computeMapScale(viewport, area.lat)));
}

describe('listGridCells', () => {
  it('covers every point on the edge of the area', () => {
    fc.assert(
      fc.property(areaArbitrary, fc.nat(359), (area, bearing) => {
        const { lat, lng } = computeDestination(area, area.radius * 0.999, bearing);

        const cells = listCells(area, computeEnclosingBounds(area));

        expect(cells.some(cell => cell.south <= lat && lat <= cell.north && cell.west <= lng && lng <= cell.east)).toBe(
          true,
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('lists at most 300 cells for a viewport of any size', () => {
    fc.assert(
      fc.property(areaArbitrary, fc.constantFrom(0, 0.001, 1, 5000), (area, viewportRadius) => {
        const cells = listCells(area, computeEnclosingBounds({ ...area, radius: viewportRadius }));

        expect(cells.length).toBeLessThanOrEqual(300);
      }),
      RUN_OPTIONS,
    );
  });
});
