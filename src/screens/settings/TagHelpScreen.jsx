import { faMagnet } from '@fortawesome/free-solid-svg-icons/faMagnet';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import HelpCard from './components/HelpCard';
import SettingsPage from './components/SettingsPage';

const TagHelpScreen = () => {
  const { t } = useTranslation();
  const { platform } = useServices();
  return (
    <SettingsPage title={t('help.tagsTitle')}>
      <HelpCard topic="compatible" icon={faTag} />
      <HelpCard topic="antenna" bodyKey={platform} icon={faMobileScreen} />
      <HelpCard topic="metal" icon={faMagnet} tone="warning" />
      <HelpCard topic="randomUid" icon={faShuffle} tone="warning" />
    </SettingsPage>
  );
};

export default TagHelpScreen;
