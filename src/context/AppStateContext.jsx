import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

const AppStateContext = createContext(null);

function describeAppState(appState) {
  const isBackground = appState === 'background';
  return { isBackground, isActive: !isBackground && appState !== 'inactive' };
}

export const AppStateProvider = ({ children }) => {
  const [initialAppState] = useState(() => AppState.currentState);
  const [appState, setAppState] = useState(() =>
    describeAppState(initialAppState),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', nextAppState =>
      setAppState(describeAppState(nextAppState)),
    );
    // The state can change between the first render and the subscription.
    if (AppState.currentState !== initialAppState) {
      setAppState(describeAppState(AppState.currentState));
    }
    return () => subscription.remove();
  }, [initialAppState]);

  return <AppStateContext value={appState}>{children}</AppStateContext>;
};

/** Returns a new `{ isActive, isBackground }` object on each AppState event. */
export function useAppState() {
  return useContext(AppStateContext);
}
