import { Linking, Platform } from 'react-native';
import RNRestart from 'react-native-restart';

export function createLinking({ linkHost }) {
  let hasReadLaunchUrl = false;

  // iOS keeps the launch URL for the life of the process, and returns it again
  // to a second root view and to the runtime that a restart creates.
  async function consumeIosLaunchUrl() {
    if (hasReadLaunchUrl) {
      return null;
    }
    hasReadLaunchUrl = true;
    const restartReason = await RNRestart.getReason();
    return restartReason ? null : Linking.getInitialURL();
  }

  return {
    linkHost,

    /**
     * Resolves to the URL that opened the app, or null. Call it once per root
     * mount: Android returns the activity's latest link on every call, and has
     * no guard here because one runtime serves successive activities.
     */
    async getInitialUrl() {
      try {
        const url =
          Platform.OS === 'ios'
            ? await consumeIosLaunchUrl()
            : await Linking.getInitialURL();
        return url ?? null;
      } catch {
        return null;
      }
    },

    /** A URL that arrives while there is no subscriber is not delivered later. */
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
