import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a small phone, and on any phone whose text is enlarged enough to leave as little room. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
