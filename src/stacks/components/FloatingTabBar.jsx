import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import ScanButton from './ScanButton';
import TabButton from './TabButton';

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

const FloatingTabBar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const selectedRouteName = state.routes[state.index].name;

  function renderTab(routeName, icon, label) {
    return (
      <TabButton
        icon={icon}
        label={label}
        isSelected={routeName === selectedRouteName}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  // The container includes the raised button, so all of it receives touches.
  return (
    <View
      role="tablist"
      className=" absolute end-4 start-4 flex-row items-end"
      style={[styles.container, { bottom: useBottomInset() }]}
    >
      <View
        className="absolute bottom-0 end-0 start-0 h-[68px] rounded-full bg-surface"
        style={useTheme().shadows.floating}
      />
      {renderTab('Tags', faTags, t('tabs.tags'))}
      <View className="mx-6">
        <ScanButton />
      </View>
      {renderTab('Settings', faGear, t('tabs.settings'))}
    </View>
  );
};

export default FloatingTabBar;
