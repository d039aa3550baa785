import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onTimeout` after `delayMs`. A null `delayMs` stops the timer, and a
 * change of `resetKey` restarts it.
 */
export function useTimeout(onTimeout, delayMs, resetKey) {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, resetKey]);
}
