import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../context/ThemeContext';

function createColorVariables(colors) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [`--${token}`, color]),
    ),
  );
}

/** Root of a native window. A Modal inherits neither colours nor gestures. */
const ThemeRoot = ({ children }) => {
  const { colors } = useTheme();
  const colorVariables = useMemo(() => createColorVariables(colors), [colors]);
  return (
    <GestureHandlerRootView>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
};

export default ThemeRoot;
