import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Footnote from '../../../components/Footnote';

const HistoryFooter = ({ hasMore, onLoadMore }) => {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pb-6 pt-3">
      {hasMore && (
        <Button
          label={t('history.loadMore')}
          variant="tinted"
          onPress={onLoadMore}
        />
      )}
      <Footnote>{t('history.swipeHint')}</Footnote>
    </View>
  );
};

export default HistoryFooter;
