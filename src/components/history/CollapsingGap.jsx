import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_MS } from '../../constants/layout';

const CollapsingGap = ({ initialHeight }) => {
  const height = useSharedValue(initialHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    height.set(withTiming(0, { duration: TRANSITION_MS }));
  }, [height]);

  return <Animated.View style={heightStyle} />;
};

export default CollapsingGap;
