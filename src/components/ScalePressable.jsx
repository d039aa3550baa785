import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 90 };

/** A Pressable that shrinks while pressed. `label` is its accessible name. */
const ScalePressable = ({
  label,
  role = 'button',
  isDisabled = false,
  ...pressableProps
}) => {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Animated.View style={scaleStyle}>
      <Pressable
        role={role}
        aria-label={label}
        disabled={isDisabled}
        onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
        onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
        {...pressableProps}
      />
    </Animated.View>
  );
};

export default ScalePressable;
