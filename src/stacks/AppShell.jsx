import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import ErrorBoundary from '../components/ErrorBoundary';
import SheetHost from '../components/sheet/SheetHost';
import ThemeRoot from '../components/ThemeRoot';
import { useServices } from '../context/ServicesContext';
import { useStoreValue } from '../context/StoreContext';
import { useTheme } from '../context/ThemeContext';
import NewerVersionScreen from '../screens/failure/NewerVersionScreen';
import RecoveryScreen from '../screens/failure/RecoveryScreen';
import RenderErrorScreen from '../screens/failure/RenderErrorScreen';
import LaunchEffects from './LaunchEffects';
import RootStack from './RootStack';

const CONTENT_BY_STORE_STATUS = {
  ready: RootStack,
  unreadable: RecoveryScreen,
  newerVersion: NewerVersionScreen,
};

const AppShell = () => {
  const { splashScreen } = useServices();
  const { colorScheme } = useTheme();
  const Content = CONTENT_BY_STORE_STATUS[useStoreValue(state => state.status)];

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <>
      <LaunchEffects />
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeRoot>
          <ErrorBoundary Fallback={RenderErrorScreen}>
            <Content />
          </ErrorBoundary>
          <SheetHost />
        </ThemeRoot>
      </SafeAreaProvider>
    </>
  );
};

export default AppShell;
