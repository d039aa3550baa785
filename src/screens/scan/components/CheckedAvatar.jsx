import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import TagAvatar from '../../../components/TagAvatar';
import { TONES } from '../../../components/tones';
import { useTheme } from '../../../context/ThemeContext';

const CHECK_DELAY_MS = 120;
const CHECK_SPRING = { duration: 300, dampingRatio: 0.55 };

const CheckedAvatar = ({ tagIcon, checkIcon, tone }) => {
  const backgroundColor = useTheme().colors[TONES[tone].color];
  const scale = useSharedValue(0);
  const checkStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withDelay(CHECK_DELAY_MS, withSpring(1, CHECK_SPRING)));
  }, [scale]);

  return (
    <View>
      <TagAvatar
        icon={tagIcon}
        size={96}
        progressPercent={100}
        tone={TONES[tone]}
      />
      <View className="absolute -bottom-1 -end-1">
        <Animated.View style={checkStyle}>
          <View className="rounded-full bg-surface p-[3px]">
            <View
              className="h-8 w-8 items-center justify-center rounded-full"
              style={{ backgroundColor }}
            >
              <Icon icon={checkIcon} color="onAccent" />
            </View>
          </View>
        </Animated.View>
      </View>
    </View>
  );
};

export default CheckedAvatar;
