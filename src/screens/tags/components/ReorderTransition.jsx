import { useLayoutEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const REORDER_MS = 380;

/**
 * Slides a list item from its previous index to `index`. A layout transition
 * would also animate each cell that FlashList recycles while scrolling.
 */
const ReorderTransition = ({ itemId, index, children }) => {
  const previousRef = useRef({ itemId, index });
  const heightRef = useRef(0);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { itemId, index };
    if (previous.itemId !== itemId) {
      offset.set(0);
    } else if (previous.index !== index) {
      offset.set((previous.index - index) * heightRef.current);
      offset.set(withTiming(0, { duration: REORDER_MS }));
    }
  }, [itemId, index, offset]);

  function handleLayout({ nativeEvent }) {
    heightRef.current = nativeEvent.layout.height;
  }

  return (
    <Animated.View style={offsetStyle} onLayout={handleLayout}>
      {children}
    </Animated.View>
  );
};

export default ReorderTransition;
