import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import palettes from '../constants/palettes.json';
import { useServices } from './ServicesContext';
import { useSettings } from './StoreContext';

const ThemeContext = createContext(null);

function createTheme(colorScheme) {
  const colors = palettes[colorScheme];
  const shadows = {
    card: { boxShadow: `0px 2px 10px ${colors.cardShadow}` },
    floating: { boxShadow: `0px 8px 24px ${colors.floatingShadow}` },
  };
  return { colorScheme, colors, shadows };
}

const LIGHT_THEME = createTheme('light');
const DARK_THEME = createTheme('dark');

export const ThemeProvider = ({ children }) => {
  const { systemAppearance } = useServices();
  const { appearance } = useSettings();
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [systemAppearance, appearance]);

  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
};

export function useTheme() {
  return useContext(ThemeContext);
}
