import { getCompassPoint } from './compass';

it.each([
  [22, 'north'],
  [23, 'northEast'],
  [180, 'south'],
  [270, 'west'],
  [350, 'north'],
])('names a bearing of %i degrees %s', (bearingDegrees, expected) => {
  expect(getCompassPoint(bearingDegrees)).toBe(expected);
});
