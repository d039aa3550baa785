import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import SnackbarHost from '../components/SnackbarHost';
import { FORM_FOOTER_CLEARANCE, TAB_BAR_CLEARANCE } from '../constants/layout';
import { useLocale } from '../context/LocaleContext';
import { useNavigationRef } from '../context/NavigationRefContext';
import { useTheme } from '../context/ThemeContext';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import AppearanceScreen from '../screens/settings/AppearanceScreen';
import LanguageScreen from '../screens/settings/LanguageScreen';
import LinkHelpScreen from '../screens/settings/LinkHelpScreen';
import TagHelpScreen from '../screens/settings/TagHelpScreen';
import TagDetailScreen from '../screens/tagDetail/TagDetailScreen';
import AddTagScreen from '../screens/tagEdit/AddTagScreen';
import EditTagScreen from '../screens/tagEdit/EditTagScreen';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();

const SNACKBAR_CLEARANCE_BY_ROUTE = {
  MainTabs: TAB_BAR_CLEARANCE,
  AddTag: FORM_FOOTER_CLEARANCE,
  EditTag: FORM_FOOTER_CLEARANCE,
};

function createNavigationTheme({ colorScheme, colors }) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.backgroundTop },
  };
}

const RootStack = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [routeName, setRouteName] = useState('MainTabs');

  // With Metro's inline requires, getComponent loads a screen on first use.
  return (
    <NavigationContainer
      ref={useNavigationRef()}
      theme={navigationTheme}
      direction={useLocale().isRtl ? 'rtl' : 'ltr'}
      onStateChange={state => setRouteName(state.routes[state.index].name)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="MainTabs" component={MainTabs} />
        <Stack.Screen name="AddTag" getComponent={() => AddTagScreen} />
        <Stack.Screen name="EditTag" getComponent={() => EditTagScreen} />
        <Stack.Screen name="TagDetail" getComponent={() => TagDetailScreen} />
        <Stack.Screen name="Calendar" getComponent={() => CalendarScreen} />
        <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
        <Stack.Screen name="Appearance" getComponent={() => AppearanceScreen} />
        <Stack.Screen name="TagHelp" getComponent={() => TagHelpScreen} />
        <Stack.Screen name="LinkHelp" getComponent={() => LinkHelpScreen} />
      </Stack.Navigator>
      <SnackbarHost
        bottomClearance={SNACKBAR_CLEARANCE_BY_ROUTE[routeName] ?? 0}
      />
    </NavigationContainer>
  );
};

export default RootStack;
