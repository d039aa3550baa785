import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createLinkSuppression } from '../domain/linkSuppression';
import { useServices } from './ServicesContext';

const LinkSuppressionContext = createContext(null);

export const LinkSuppressionProvider = ({ children }) => {
  const { clock } = useServices();
  const [linkSuppression] = useState(() => createLinkSuppression(clock));

  useEffect(() => {
    // Subscribes directly: a render can be delayed while in the background.
    const subscription = AppState.addEventListener(
      'change',
      linkSuppression.handleAppStateChange,
    );
    return () => subscription.remove();
  }, [linkSuppression]);

  return (
    <LinkSuppressionContext value={linkSuppression}>
      {children}
    </LinkSuppressionContext>
  );
};

export function useLinkSuppression() {
  return useContext(LinkSuppressionContext);
}
