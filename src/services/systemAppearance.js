import { Appearance } from 'react-native';

export const systemAppearance = {
  /**
   * Applies 'system', 'light' or 'dark' to native views until the process ends.
   * After 'system', `useColorScheme` updates with the next native event.
   */
  setAppearance(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  },
};
