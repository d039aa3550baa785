import { isRepeatOfEntry } from '../domain/debounce';
import { findInsertionIndex, insertEntry } from '../domain/history';
import { toTimestamp } from '../domain/timestamp';
import { toSaveResult } from './tryWrite';

export function createTapRepository(database, { clock, createId }) {
  const { histories } = database;

  function commitHistory(tagId, history) {
    return database.runMutation([tagId], () =>
      histories.writeHistory(tagId, history),
    );
  }

  function updateHistory(tagId, getNextHistory) {
    if (!database.findTag(tagId)) {
      return { status: 'unknownTag' };
    }
    const history = getNextHistory(histories.readHistory(tagId));
    return toSaveResult(commitHistory(tagId, history));
  }

  return {
    readHistory: histories.readHistory,

    hasCorruptHistory: tagId =>
      histories.isCorrupt(tagId) || histories.hasCorruptCopy(tagId),

    /**
     * Finds the tag, debounces and persists in one synchronous step. Returns
     * status 'logged', 'debounced', 'unknownTag' or 'saveFailed'.
     */
    logTap({ uid, source, atMs }) {
      if (!database.isReady()) {
        return { status: 'saveFailed' };
      }
      const tag = database.findTagByUid(uid);
      if (!tag) {
        return { status: 'unknownTag' };
      }

      const history = histories.readHistory(tag.id);
      const at = toTimestamp(atMs);
      const tapEntry = { id: createId(), tagId: tag.id, at, source };
      const index = findInsertionIndex(history, tapEntry);
      const adjacentEntries = history.slice(Math.max(0, index - 1), index + 1);
      const repeatedEntry = adjacentEntries.find(adjacentEntry =>
        isRepeatOfEntry(adjacentEntry, atMs, clock.getNowMs()),
      );
      if (repeatedEntry) {
        return { status: 'debounced', tag, tapEntry: repeatedEntry };
      }

      return commitHistory(tag.id, insertEntry(history, tapEntry))
        ? { status: 'logged', tag, tapEntry, previousEntry: history[index] }
        : { status: 'saveFailed', tag };
    },

    deleteEntry: ({ id, tagId }) =>
      updateHistory(tagId, history =>
        history.filter(tapEntry => tapEntry.id !== id),
      ),

    /** Adds deleted entries back and keeps those logged since. */
    reinsertEntries: (tagId, tapEntries) =>
      updateHistory(tagId, history =>
        tapEntries
          .filter(({ id }) => !history.some(other => other.id === id))
          .reduce(insertEntry, history),
      ),
  };
}
