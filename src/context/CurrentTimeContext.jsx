import { createContext, useContext, useEffect, useState } from 'react';
import { MINUTE_MS } from '../constants/time';
import { useAppState } from './AppStateContext';
import { useServices } from './ServicesContext';
import { useTags } from './StoreContext';

const CurrentTimeContext = createContext(null);

/** Reads the clock each minute, on foreground and after each change of tags. */
export const CurrentTimeProvider = ({ children }) => {
  const { clock } = useServices();
  const { isBackground } = useAppState();
  const [, setTickCount] = useState(0);
  // Against an older reading, a new tap would look dated in the future.
  useTags();

  useEffect(() => {
    if (isBackground) {
      return undefined;
    }
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      MINUTE_MS,
    );
    return () => clearInterval(timer);
  }, [isBackground]);

  return (
    <CurrentTimeContext value={clock.getNowMs()}>{children}</CurrentTimeContext>
  );
};

/** For display only: up to a minute old. Taps are timed by `clock`. */
export function useCurrentTimeMs() {
  return useContext(CurrentTimeContext);
}
