import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ScalePressable from '../../../components/ScalePressable';
import TagAvatar from '../../../components/TagAvatar';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatThreshold } from '../../../localization/describeTag';
import ReorderTransition from './ReorderTransition';

/** Every prop after `onPress` comes from `describeTag`. */
const TagRow = ({
  tag,
  index,
  onPress,
  isOverdue,
  isInFuture,
  progressPercent,
  elapsedText,
  dueText,
  statusSentence,
}) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <ReorderTransition itemId={tag.id} index={index}>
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
          <View
            className={`flex-1 gap-x-2 ${isLargeText ? '' : 'flex-row items-center'}`}
          >
            <View className={isLargeText ? '' : 'flex-1'}>
              <AppText className="text-label font-medium text-foreground">
                {tag.name}
              </AppText>
              <AppText className="text-caption text-mutedForeground">
                {formatThreshold(t, tag.thresholdHours, 'long')}
              </AppText>
            </View>
            <View
              className={isLargeText ? 'items-start' : 'max-w-[60%] items-end'}
            >
              <AppText
                className={`text-figure font-bold ${isOverdue ? 'text-error' : 'text-foreground'}`}
              >
                {elapsedText}
              </AppText>
              {isOverdue && (
                <Badge label={t('tagStatus.overdue')} tone="error" />
              )}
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
    </ReorderTransition>
  );
};

export default memo(TagRow);
