import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../constants/layout';

const SYSTEM_BAR_GAP = 4;

/** Returns the distance that content keeps from the bottom of the screen. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_GAP, SCREEN_MARGIN);
}
