import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import AppText from '../AppText';
import SwipeToDelete from './SwipeToDelete';
import { useEntryDeletion } from './useEntryDeletion';

const HistoryRow = ({ tapEntry, isOpen, setOpenEntryId, onDeleted }) => {
  const { t } = useTranslation();
  const { formatWeekday, formatDate, formatTime } = useLocale();
  const { isLargeText } = useBreakpoints();
  const deleteEntry = useEntryDeletion();
  const heightRef = useRef(0);
  const weekday = formatWeekday(tapEntry.at);
  const date = formatDate(tapEntry.at);
  const time = formatTime(tapEntry.at);
  const source = t(`history.source.${tapEntry.source}`);

  function handleLayout({ nativeEvent }) {
    heightRef.current = nativeEvent.layout.height;
  }

  function handleDelete() {
    deleteEntry(tapEntry, () => onDeleted(tapEntry, heightRef.current));
  }

  return (
    <SwipeToDelete
      itemId={tapEntry.id}
      onDelete={handleDelete}
      isOpen={isOpen}
      onOpen={() => setOpenEntryId(tapEntry.id)}
      onClose={() => setOpenEntryId(id => (id === tapEntry.id ? null : id))}
    >
      <View
        testID="history-row"
        accessible
        aria-label={t('history.entryLabel', { weekday, date, time, source })}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={handleDelete}
        onLayout={handleLayout}
        className={`min-h-16 justify-between gap-x-3 bg-surface px-4 py-2.5 ${isLargeText ? '' : 'flex-row items-center'}`}
      >
        <View className="shrink">
          <AppText className="text-body font-medium text-foreground">
            {weekday}
          </AppText>
          <AppText className="text-caption text-mutedForeground">
            {date}
          </AppText>
        </View>
        <View className={isLargeText ? 'items-start' : 'items-end'}>
          <AppText className="text-body font-bold text-foreground">
            {time}
          </AppText>
          <AppText className="text-caption text-mutedForeground">
            {source}
          </AppText>
        </View>
      </View>
    </SwipeToDelete>
  );
};

export default memo(HistoryRow);
