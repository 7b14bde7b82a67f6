import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_NARROW_WIDTH = 185;

/** True on a small phone, and on any phone whose text is enlarged enough to leave as little room. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True for the largest text sizes on a small phone, where a picture beside or above a text would displace it. */
export function useIsExtraNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_NARROW_WIDTH;
}
