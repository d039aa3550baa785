import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { TRANSITION_MS } from '../../constants/layout';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useTimeout } from '../../hooks/useTimeout';
import CollapsingGap from './CollapsingGap';
import HistoryCell from './HistoryCell';
import HistoryRow from './HistoryRow';
import { useEntryDeletion } from './useEntryDeletion';

/** A deleted entry is gone at once; a gap item collapses at its index. */
function insertGap(tapEntries, gap) {
  return gap
    ? [...tapEntries.slice(0, gap.index), gap, ...tapEntries.slice(gap.index)]
    : tapEntries;
}

/** A screen's scrolling content: `header`, deletable `tapEntries`, `footer`. */
const HistoryList = ({ tapEntries, header, footer, emptyState }) => {
  const deleteEntry = useEntryDeletion();
  const [openEntryId, setOpenEntryId] = useState(null);
  const [gap, setGap] = useState(null);
  const items = insertGap(tapEntries, gap);
  useTimeout(() => setGap(null), gap ? TRANSITION_MS : null, gap);

  function handleDelete(tapEntry, height) {
    const index = tapEntries.indexOf(tapEntry);
    setOpenEntryId(null);
    deleteEntry(tapEntry, () =>
      setGap({ id: `gap:${tapEntry.id}`, index, height }),
    );
  }

  function renderItem({ item, index }) {
    return (
      <HistoryCell isFirst={index === 0} isLast={index === items.length - 1}>
        {item === gap ? (
          <CollapsingGap key={gap.id} initialHeight={gap.height} />
        ) : (
          <HistoryRow
            tapEntry={item}
            isOpen={item.id === openEntryId}
            onOpen={() => setOpenEntryId(item.id)}
            onClose={() => setOpenEntryId(id => (id === item.id ? null : id))}
            onDelete={height => handleDelete(item, height)}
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
