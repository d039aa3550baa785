import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { TRANSITION_MS } from '../../constants/layout';
import { insertEntry } from '../../domain/history';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useTimeout } from '../../hooks/useTimeout';
import CollapsingGap from './CollapsingGap';
import HistoryCell from './HistoryCell';
import HistoryRow from './HistoryRow';

/** A screen's scrolling content: `header`, deletable `tapEntries`, `footer`. */
const HistoryList = ({ tapEntries, header, footer, emptyState }) => {
  const [openEntryId, setOpenEntryId] = useState(null);
  // A deleted entry with its row's `height`, listed until the gap has collapsed.
  const [gap, setGap] = useState(null);
  const items = gap ? insertEntry(tapEntries, gap) : tapEntries;
  useTimeout(() => setGap(null), gap ? TRANSITION_MS : null, gap);

  const handleDeleted = useCallback((tapEntry, height) => {
    setOpenEntryId(null);
    setGap({ ...tapEntry, id: `gap:${tapEntry.id}`, height });
  }, []);

  function renderItem({ item, index }) {
    return (
      <HistoryCell isFirst={index === 0} isLast={index === items.length - 1}>
        {item === gap ? (
          <CollapsingGap key={gap.id} initialHeight={gap.height} />
        ) : (
          <HistoryRow
            tapEntry={item}
            isOpen={item.id === openEntryId}
            setOpenEntryId={setOpenEntryId}
            onDeleted={handleDeleted}
          />
        )}
      </HistoryCell>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.id}
      getItemType={item => (item === gap ? 'gap' : 'entry')}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
};

export default HistoryList;
