const GRACE_PERIOD_MS = 3000;

/**
 * Android can dispatch a tag again, as a tap link, when an NFC session ends.
 * After a session that logs nothing by design, that link would be a false tap,
 * so the session's sheet or form suppresses the uid while it is open and for
 * GRACE_PERIOD_MS afterwards.
 *
 * Leaving the app for GRACE_PERIOD_MS ends all suppression: a sheet left open
 * must not discard a real tap later. A dispatch pauses the app for less.
 */
export function createLinkSuppression(clock) {
  let suppressions = [];
  let backgroundStartMs = null;

  function hasGracePeriodEnded(startMs) {
    return (
      startMs !== null &&
      Math.abs(clock.getNowMs() - startMs) >= GRACE_PERIOD_MS
    );
  }

  function removeExpired() {
    suppressions = hasGracePeriodEnded(backgroundStartMs)
      ? []
      : suppressions.filter(({ releaseMs }) => !hasGracePeriodEnded(releaseMs));
  }

  return {
    /** Returns the function that releases this suppression. */
    suppressUid(uid) {
      const suppression = { uid, releaseMs: null };
      suppressions.push(suppression);
      return () => {
        suppression.releaseMs = clock.getNowMs();
      };
    },

    isSuppressed(uid) {
      removeExpired();
      return suppressions.some(suppression => suppression.uid === uid);
    },

    handleAppStateChange(appState) {
      removeExpired();
      backgroundStartMs = appState === 'background' ? clock.getNowMs() : null;
    },
  };
}
