import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** Tells whether side-by-side text must stack at the current font scale. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
