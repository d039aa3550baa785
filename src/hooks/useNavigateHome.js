import { useNavigationRef } from '../context/NavigationRefContext';

/** Returns `navigateHome`, which closes every stacked screen and shows Tags. */
export function useNavigateHome() {
  const navigationRef = useNavigationRef();
  return () =>
    navigationRef.navigate('MainTabs', { screen: 'Tags' }, { pop: true });
}
