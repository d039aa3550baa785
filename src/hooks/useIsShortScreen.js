import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** Tells whether decoration would push a screen's main action out of view. */
export function useIsShortScreen() {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
