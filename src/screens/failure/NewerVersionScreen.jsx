import { faCircleArrowUp } from '@fortawesome/free-solid-svg-icons/faCircleArrowUp';
import { useTranslation } from 'react-i18next';
import FailurePage from './components/FailurePage';

const NewerVersionScreen = () => {
  const { t } = useTranslation();
  return (
    <FailurePage
      icon={faCircleArrowUp}
      tone="accent"
      title={t('failure.newerVersion.title')}
      body={t('failure.newerVersion.body')}
    />
  );
};

export default NewerVersionScreen;
