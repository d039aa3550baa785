import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Figure from '../../../components/Figure';
import { useLocale } from '../../../context/LocaleContext';
import { countAdditions } from '../../../domain/restorePlan';
import TagNoteList from './TagNoteList';

const CountTile = ({ count, label }) => (
  <View className="flex-1 rounded-card bg-surfaceVariant">
    <Figure value={useLocale().formatNumber(count)} label={label} />
  </View>
);

/** What a restore adds and skips; a preview also lists the last-tap changes. */
const RestoreSummary = ({ plan, isPreview = false }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useLocale();
  const { tagCount, entryCount } = countAdditions(plan);
  const lastTapChanges = plan.changes.filter(
    ({ tag, previousLastTapAt }) => tag.lastTapAt !== previousLastTapAt,
  );

  function describeLastTapChange({ tag, previousLastTapAt }) {
    const next = formatDateTime(tag.lastTapAt);
    const text = previousLastTapAt
      ? t('restore.lastTapChange', {
          previous: formatDateTime(previousLastTapAt),
          next,
        })
      : t('restore.lastTapSet', { next });
    return { tag, text };
  }

  function describeConflict({ backupTag, storedTag }) {
    return {
      tag: backupTag,
      text: t('restore.conflict', { name: storedTag.name }),
    };
  }

  return (
    <>
      {plan.changes.length > 0 && (
        <View className="flex-row gap-2.5">
          <CountTile count={tagCount} label={t('restore.newTags')} />
          <CountTile count={entryCount} label={t('restore.newTaps')} />
        </View>
      )}
      {isPreview && (
        <TagNoteList
          title={t('restore.lastTapChanges')}
          notes={lastTapChanges.map(describeLastTapChange)}
        />
      )}
      <TagNoteList
        title={t('restore.skipped')}
        notes={plan.conflicts.map(describeConflict)}
      />
    </>
  );
};

export default RestoreSummary;
