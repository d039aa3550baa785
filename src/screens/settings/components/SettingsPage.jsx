import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollContent from '../../../components/ScrollContent';

const SettingsPage = ({ title, children }) => (
  <Screen>
    <ScreenHeader title={title} />
    <ScrollContent>{children}</ScrollContent>
  </Screen>
);

export default SettingsPage;
