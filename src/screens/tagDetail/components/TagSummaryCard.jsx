import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import TagAvatar from '../../../components/TagAvatar';
import { useCurrentTimeMs } from '../../../context/CurrentTimeContext';
import { useLocale } from '../../../context/LocaleContext';
import { useServices } from '../../../context/ServicesContext';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import {
  describeTag,
  formatThreshold,
} from '../../../localization/describeTag';
import LogEarlierButton from '../../logEarlier/LogEarlierButton';
import { useLogTap } from '../../scan/useLogTap';

const TagSummaryCard = ({ tag }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDateTime } = useLocale();
  const { isNarrow, isLargeText } = useBreakpoints();
  const logTap = useLogTap();
  const { isOverdue, progressPercent, elapsedText } = describeTag(
    t,
    tag,
    useCurrentTimeMs(),
  );

  function handleLogNow() {
    logTap({ uid: tag.uid, source: 'manual', atMs: clock.getNowMs() });
  }

  return (
    <Card isHero className="gap-4 p-4">
      <View className={`gap-3.5 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <TagAvatar
          icon={tag.icon}
          size={isNarrow ? 56 : 84}
          progressPercent={progressPercent}
        />
        <View accessible className="shrink">
          <AppText
            className={`text-title font-bold ${isOverdue ? 'text-error' : 'text-foreground'}`}
          >
            {elapsedText}
          </AppText>
          {tag.lastTapAt && (
            <AppText className="text-caption text-mutedForeground">
              {t('tagDetail.lastTap', {
                dateTime: formatDateTime(tag.lastTapAt),
              })}
            </AppText>
          )}
          <View className="flex-row flex-wrap gap-1 pt-1.5">
            {isOverdue && <Badge label={t('tagStatus.overdue')} tone="error" />}
            <Badge
              label={formatThreshold(t, tag.thresholdHours, 'long')}
              tone="neutral"
            />
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <View className="max-w-full grow">
          <Button
            label={t('tagDetail.logNow')}
            icon={faCheck}
            onPress={handleLogNow}
          />
        </View>
        <View className="max-w-full grow">
          <LogEarlierButton tag={tag} />
        </View>
      </View>
    </Card>
  );
};

export default TagSummaryCard;
