import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Headline from '../../../components/Headline';
import IconTile from '../../../components/IconTile';

const EmptyHistory = () => {
  const { t } = useTranslation();
  return (
    <Card className="items-center gap-4 px-6 py-8">
      <IconTile icon={faClock} tone="neutral" size="large" />
      <Headline title={t('history.empty')} body={t('history.emptyBody')} />
    </Card>
  );
};

export default EmptyHistory;
