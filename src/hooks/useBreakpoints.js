import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 370;
const MIN_SIDE_BY_SIDE_WIDTH = 290;

/**
 * Widths are divided by the font scale. `isNarrow` and `isShort` ask for less
 * decoration; `isLargeText` means that side-by-side text must stack.
 */
export function useBreakpoints() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height < MIN_REGULAR_HEIGHT,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isLargeText: width / fontScale < MIN_SIDE_BY_SIDE_WIDTH,
  };
}
