import { useEffect, useEffectEvent, useState } from 'react';
import { useLinkSuppression } from '../../context/LinkSuppressionContext';
import { useNavigationRef } from '../../context/NavigationRefContext';
import { useServices } from '../../context/ServicesContext';
import { parseTapLink } from '../../domain/tapLink';
import { useNavigateHome } from '../../hooks/useNavigateHome';
import { useLogTap } from './useLogTap';

/**
 * Logs the launch link and every later one. React Navigation's `linking` prop
 * is not used: it abandons a slow `getInitialURL`, which would lose the tap.
 */
export function useTapLinks() {
  const { linking, clock } = useServices();
  const linkSuppression = useLinkSuppression();
  const navigationRef = useNavigationRef();
  const navigateHome = useNavigateHome();
  const logTap = useLogTap();
  const [isInitialUrlPending, setIsInitialUrlPending] = useState(true);

  const handleUrl = useEffectEvent((url, atMs) => {
    const uid = parseTapLink(url, linking.linkHost);
    if (uid === null || linkSuppression.isSuppressed(uid)) {
      return;
    }
    logTap({ uid, source: 'link', atMs });
    if (
      navigationRef.isReady() &&
      !navigationRef.getCurrentOptions()?.hasUnsavedInput
    ) {
      navigateHome();
    }
  });

  useEffect(() => {
    const launchMs = clock.getNowMs();
    const unsubscribe = linking.subscribe(url =>
      handleUrl(url, clock.getNowMs()),
    );
    linking.getInitialUrl().then(url => {
      handleUrl(url, launchMs);
      setIsInitialUrlPending(false);
    });
    return unsubscribe;
  }, [linking, clock]);

  return { isInitialUrlPending };
}
