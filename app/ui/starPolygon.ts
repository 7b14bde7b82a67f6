const VERTEX_COUNT = 16;
const INNER_RADIUS_RATIO = 0.765;

/** Returns the `points` of the eight-pointed star that fills a square with the edge `size`. */
export function computeStarPoints(size: number, left = 0, top = 0): string {
  const center = size / 2;

  return Array.from({ length: VERTEX_COUNT }, (_, vertexIndex) => {
    const radius = vertexIndex % 2 === 0 ? center : center * INNER_RADIUS_RATIO;
    const angle = (2 * Math.PI * vertexIndex) / VERTEX_COUNT;
    return `${(left + center + radius * Math.cos(angle)).toFixed(2)},${(top + center + radius * Math.sin(angle)).toFixed(2)}`;
  }).join(' ');
}
