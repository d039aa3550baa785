import { useDirectionRestart } from '../hooks/useDirectionRestart';
import { useTapLinks } from '../screens/scan/useTapLinks';

/** Must mount once per root: a remount would log the launch link again. */
const LaunchEffects = () => {
  const { isInitialUrlPending } = useTapLinks();
  useDirectionRestart({ isInitialUrlPending });
  return null;
};

export default LaunchEffects;
