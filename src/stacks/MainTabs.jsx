import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TagsScreen from '../screens/tags/TagsScreen';
import FloatingTabBar from './components/FloatingTabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

const MainTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Tags" component={TagsScreen} />
    <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
  </Tabs.Navigator>
);

export default MainTabs;
