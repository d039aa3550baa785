import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ScreenTitle from '../../../components/ScreenTitle';
import { useCurrentTimeMs } from '../../../context/CurrentTimeContext';
import { isOverdue } from '../../../domain/tagStatus';
import AddTagButton from './AddTagButton';

const OverdueSummary = ({ tags }) => {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const overdueCount = tags.filter(tag => isOverdue(tag, nowMs)).length;
  return (
    <AppText className="text-body text-mutedForeground">
      {overdueCount === 0 ? (
        t('tags.noneOverdue')
      ) : (
        <Trans
          i18nKey="tags.overdueSummary"
          count={overdueCount}
          values={{ total: tags.length }}
          components={{ em: <AppText className="font-bold text-error" /> }}
        />
      )}
    </AppText>
  );
};

const TagsHeader = ({ tags }) => {
  const { t } = useTranslation();
  const hasTags = tags.length > 0;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-5 pb-3">
      <View className="shrink">
        <ScreenTitle>{t('tabs.tags')}</ScreenTitle>
        {hasTags && <OverdueSummary tags={tags} />}
      </View>
      {hasTags && (
        <AddTagButton
          label={t('tags.addTag')}
          variant="tinted"
          size="compact"
        />
      )}
    </View>
  );
};

export default TagsHeader;
