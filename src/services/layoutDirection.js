import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

export const layoutDirection = {
  /** Returns the direction at start-up; `setRtl` does not change it. */
  isRtl: () => I18nManager.isRTL,

  /**
   * Persists the direction for the next start. Without `allowRTL(false)`, an
   * RTL system language overrides `forceRTL(false)`.
   */
  setRtl(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },

  restartApp() {
    // The linking service detects a restart by its reason being set.
    RNRestart.restart('language');
  },
};
