import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import FailurePage from './components/FailurePage';

const RenderErrorScreen = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <FailurePage
      icon={faTriangleExclamation}
      tone="warning"
      title={t('failure.render.title')}
      body={t('failure.render.body')}
      actions={[{ label: t('common.tryAgain'), onPress: onRetry }]}
    />
  );
};

export default RenderErrorScreen;
