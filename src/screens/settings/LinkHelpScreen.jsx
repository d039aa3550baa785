import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import HelpCard from './components/HelpCard';
import SettingsPage from './components/SettingsPage';

const TOPICS_BY_PLATFORM = {
  android: [
    { topic: 'unlock', icon: faLockOpen },
    { topic: 'launchSetting', icon: faGear },
  ],
  ios: [
    { topic: 'notification', icon: faBell },
    { topic: 'shortcuts', icon: faBolt },
  ],
};

const LinkHelpScreen = () => {
  const { t } = useTranslation();
  const { platform } = useServices();
  return (
    <SettingsPage title={t('link.title')}>
      <HelpCard topic="writeLink" icon={faLink} />
      {TOPICS_BY_PLATFORM[platform].map(({ topic, icon }) => (
        <HelpCard key={topic} topic={topic} icon={icon} />
      ))}
      <HelpCard topic="deletedTag" icon={faTrash} tone="neutral" />
    </SettingsPage>
  );
};

export default LinkHelpScreen;
