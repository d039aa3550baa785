import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import LogoMark from './LogoMark';

const PULSE_MS = 900;
const PULSE_MIN_SCALE = 0.84;

const ScanIllustration = ({ isPulsing = false }) => {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (isPulsing) {
      const pulse = withTiming(PULSE_MIN_SCALE, { duration: PULSE_MS });
      scale.set(withRepeat(pulse, -1, true));
    }
  }, [isPulsing, scale]);

  return (
    <View
      aria-hidden
      className="h-[156px] w-[156px] items-center justify-center"
    >
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="absolute inset-0 rounded-full bg-accentTint opacity-50" />
        <View className="m-[19px] flex-1 rounded-full bg-accentTint" />
      </Animated.View>
      <View className="h-20 w-20 items-center justify-center rounded-full bg-accent">
        <LogoMark size={40} />
      </View>
    </View>
  );
};

export default ScanIllustration;
