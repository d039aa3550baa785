import { useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

const TOP_MARGIN = 10;

// Android rasterizes an Svg at its layout size, so a thin strip is stretched.
const GRADIENT_STRIP_STYLE = {
  flex: 1,
  width: 8,
  transform: [{ scaleX: 200 }],
};

/** Draws the background and applies every safe-area inset except the bottom. */
const Screen = ({ children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  const padding = {
    paddingTop: insets.top + TOP_MARGIN,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <View className="flex-1 bg-backgroundTop" style={padding}>
      <View
        aria-hidden
        className="absolute inset-0 items-center overflow-hidden"
      >
        <View style={GRADIENT_STRIP_STYLE}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors.backgroundTop} />
                <Stop offset="1" stopColor={colors.backgroundBottom} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      </View>
      {children}
    </View>
  );
};

export default Screen;
