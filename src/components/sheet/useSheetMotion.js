import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_MS } from '../../constants/layout';

const SLIDE_TIMING = {
  duration: TRANSITION_MS,
  easing: Easing.out(Easing.cubic),
};
const DRAG_START_DISTANCE = 10;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
const HANDLE_AREA = { top: 0, height: 44 };

/** Slides the sheet in and out and lets a downward drag dismiss it. */
export function useSheetMotion({
  isOpen,
  isDismissible,
  isScrollable,
  onDismiss,
}) {
  const sheetHeight = useSharedValue(useSafeAreaFrame().height);
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, SLIDE_TIMING));
  }, [isOpen, openProgress]);

  const dragGesture = usePanGesture({
    enabled: isDismissible,
    activeOffsetY: DRAG_START_DISTANCE,
    hitSlop: isScrollable ? HANDLE_AREA : 0,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      dragOffset.set(withTiming(0, { duration: TRANSITION_MS }));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const sheetStyle = useAnimatedStyle(() => {
    const hiddenHeight = (1 - openProgress.get()) * sheetHeight.get();
    return { transform: [{ translateY: hiddenHeight + dragOffset.get() }] };
  });

  function handleSheetLayout({ nativeEvent }) {
    sheetHeight.set(nativeEvent.layout.height);
  }

  return { dragGesture, scrimStyle, sheetStyle, handleSheetLayout };
}
