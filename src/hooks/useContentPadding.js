import { SCREEN_MARGIN } from '../constants/layout';
import { useBottomInset } from './useBottomInset';

const SHADOW_CLEARANCE = 6;

/** Returns the `contentContainerStyle` of a screen's scroll view or list. */
export function useContentPadding(bottomClearance = SCREEN_MARGIN) {
  return {
    paddingTop: SHADOW_CLEARANCE,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: useBottomInset() + bottomClearance,
  };
}
