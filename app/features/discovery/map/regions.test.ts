import { computeRegionAround } from '../../common/location/geometry';
import { computeBounds, hasLeftArea, isSameArea } from './regions';

const AREA = { lat: 52.5, lng: 13.4, radius: 5 };

describe('computeBounds', () => {
  it('wraps a region that crosses the antimeridian', () => {
    expect(computeBounds({ lat: -17, lng: 179, latDelta: 2, lngDelta: 4 })).toMatchObject({ west: 177, east: -179 });
  });

  it('limits a region larger than the world to valid coordinates', () => {
    const bounds = computeBounds({ lat: 10, lng: 13, latDelta: 220, lngDelta: 400 });

    expect(bounds).toEqual({ south: -90, west: -180, north: 90, east: 180 });
  });
});

describe('isSameArea', () => {
  it('tolerates a position drift of 50 m', () => {
    expect(isSameArea(AREA, { ...AREA, lat: 52.50045 })).toBe(true);
  });

  it('distinguishes radii', () => {
    expect(isSameArea(AREA, { ...AREA, radius: 10 })).toBe(false);
  });
});

describe('hasLeftArea', () => {
  it.each([
    ['zooming out', 52.5, 50, false],
    ['zooming in on a part of the area', 52.52, 1, false],
    ['panning across the edge', 52.52, 5, true],
  ])('after %s (lat %d, visible radius %d km) is %s', (_, lat, visibleRadiusKm, expected) => {
    expect(hasLeftArea(computeRegionAround({ lat, lng: AREA.lng }, visibleRadiusKm), AREA)).toBe(expected);
  });
});
