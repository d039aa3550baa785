import { useNavigationContainerRef } from '@react-navigation/native';
import { createContext, useContext } from 'react';

const NavigationRefContext = createContext(null);

export const NavigationRefProvider = ({ children }) => (
  <NavigationRefContext value={useNavigationContainerRef()}>
    {children}
  </NavigationRefContext>
);

/** Lets code above the navigator (tap links, sheets) navigate. */
export function useNavigationRef() {
  return useContext(NavigationRefContext);
}
