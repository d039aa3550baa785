import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ScalePressable from '../../../components/ScalePressable';
import TagAvatar from '../../../components/TagAvatar';
import { LONG_NAME_LENGTH } from '../../../constants/layout';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { formatThreshold } from '../../../localization/describeTag';

/** Every prop after `onPress` comes from `describeTag`. */
const TagRow = ({
  tag,
  onPress,
  isOverdue,
  isInFuture,
  progressPercent,
  elapsedText,
  dueText,
  statusSentence,
}) => {
  const { t } = useTranslation();
  const { isNarrow, isLargeText } = useBreakpoints();
  const isStacked =
    isLargeText || (isNarrow && tag.name.length > LONG_NAME_LENGTH);
  return (
    <ScalePressable
      testID="tag-row"
      label={statusSentence}
      onPress={() => onPress(tag.id)}
      className="mb-2.5"
    >
      <Card className="min-h-20 flex-row items-center gap-3 px-4 py-3">
        <TagAvatar
          icon={tag.icon}
          size={52}
          progressPercent={progressPercent}
        />
        <View className="flex-1">
          <View
            className={
              isStacked ? '' : 'flex-row items-end justify-between gap-2'
            }
          >
            <AppText className="shrink text-label font-medium text-foreground">
              {tag.name}
            </AppText>
            <AppText
              className={`shrink-0 text-figure font-bold ${isOverdue ? 'text-error' : 'text-foreground'}`}
            >
              {elapsedText}
            </AppText>
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText className="shrink text-caption text-mutedForeground">
              {formatThreshold(t, tag.thresholdHours, 'long')}
            </AppText>
            {isOverdue && <Badge label={t('tagStatus.overdue')} tone="error" />}
            {isInFuture && (
              <Badge label={t('tagStatus.future')} tone="warning" />
            )}
            {dueText && (
              <AppText className="text-caption text-mutedForeground">
                {dueText}
              </AppText>
            )}
          </View>
        </View>
      </Card>
    </ScalePressable>
  );
};

export default memo(TagRow);
