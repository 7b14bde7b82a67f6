import { layOutMarkers } from './markerLayout';

const LNG_PER_DP = 0.001;

/** `x` and `y` are in dp from a point on the equator. */
function createPosition(x, y) {
  return { lat: y * LNG_PER_DP, lng: x * LNG_PER_DP };
}

function measureDistanceDp(first, second) {
  return Math.hypot(first.lat - second.lat, first.lng - second.lng) / LNG_PER_DP;
}

describe('layOutMarkers', () => {
  it('does not move a cluster that covers nothing', () => {
    const clusters = [createPosition(0, 0)];

    expect(layOutMarkers(clusters, [createPosition(50, 0)], LNG_PER_DP)).toEqual(clusters);
  });

  it('moves a cluster off a pin', () => {
    const pin = createPosition(5, 5);

    const [cluster] = layOutMarkers([createPosition(0, 0)], [pin], LNG_PER_DP);

    expect(measureDistanceDp(cluster, pin)).toBeGreaterThanOrEqual(38);
  });

  it('moves a cluster off the body of a pin whose tip is clear of it', () => {
    const pin = { ...createPosition(0, -40), kind: 'store' };

    const [cluster] = layOutMarkers([createPosition(0, 0)], [pin], LNG_PER_DP);

    expect(cluster.lat).toBeGreaterThan(0);
  });

  it('does not move a cluster onto another', () => {
    const clusters = [createPosition(0, 0), createPosition(60, 0)];

    const [first, second] = layOutMarkers(clusters, [createPosition(-5, 0)], LNG_PER_DP);

    expect(measureDistanceDp(first, second)).toBeGreaterThanOrEqual(38);
  });

  it('moves a cluster that has no free point nearby to the least covered one', () => {
    const pins = [-40, 0, 40].flatMap(x => [-40, 0, 40].map(y => createPosition(x, y)));

    const [cluster] = layOutMarkers([createPosition(0, 0)], pins, LNG_PER_DP);

    expect(Math.min(...pins.map(pin => measureDistanceDp(cluster, pin)))).toBeGreaterThan(20);
  });
});
