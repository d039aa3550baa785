import { getDayKey } from '../domain/localCalendar';
import { planRestore } from '../domain/restorePlan';
import { toTimestamp } from '../domain/timestamp';
import { serializeBackup } from './backupFormat';

export function createBackupRepository(database, { clock }) {
  const { histories, state } = database;
  const previewsByBackup = new WeakMap();

  function previewRestore(backup) {
    const plan = planRestore(database.getTags(), backup, tagId =>
      database.isRemovalPending(tagId) ? [] : histories.readHistory(tagId),
    );
    previewsByBackup.set(backup, { plan, stateValue: state.getValue() });
    // Restoring also repairs an unreadable store, even if it adds nothing.
    return {
      ...plan,
      hasEffect: plan.changes.length > 0 || !database.isReady(),
    };
  }

  /** Reuses the preview's plan unless a change, such as a tap, followed it. */
  function getCurrentPlan(backup) {
    const preview = previewsByBackup.get(backup);
    return preview?.stateValue === state.getValue()
      ? preview.plan
      : previewRestore(backup);
  }

  /**
   * Returns the `tags` whose history a failed restore may remove: the new ones,
   * unless recovery has kept a history under that id.
   */
  function findRevertibleTags(tags) {
    if (!database.isReady()) {
      return [];
    }
    const keptTagIds = histories
      .getStoredTagIds()
      .filter(tagId => !database.isRemovalPending(tagId));
    return tags.filter(
      ({ id }) => !database.findTag(id) && !keptTagIds.includes(id),
    );
  }

  return {
    createBackupFile() {
      const nowMs = clock.getNowMs();
      const exportedAt = toTimestamp(nowMs);
      const tags = database.getTags();
      const tapEntries = tags.flatMap(tag => histories.readHistory(tag.id));
      return {
        fileName: `tapsince-backup-${getDayKey(nowMs)}.json`,
        text: serializeBackup({ exportedAt, tags, tapEntries }),
        exportedAt,
      };
    },

    previewRestore,

    /**
     * Returns status 'saved' with the applied `plan`, 'saveFailed' if nothing
     * changed, or 'partial' if some of the entries stay stored.
     */
    restoreBackup(backup) {
      const plan = getCurrentPlan(backup);
      const storedTags = database.getTags();
      const changedTags = plan.changes.map(change => change.tag);
      const tagsById = new Map(
        [...storedTags, ...changedTags].map(tag => [tag.id, tag]),
      );
      const revertibleTags = findRevertibleTags(changedTags);
      let isPartial = false;

      // Marks every stored tag, as an unreadable store was never reconciled.
      const isCommitted = database.runMutation(
        [...storedTags, ...revertibleTags].map(tag => tag.id),
        () => {
          for (const { tag, history } of plan.changes) {
            histories.writeHistory(tag.id, history);
            isPartial ||= !revertibleTags.includes(tag);
          }
          database.writeTags([...tagsById.values()]);
        },
      );
      if (isCommitted) {
        return { status: 'saved', plan };
      }
      return { status: isPartial ? 'partial' : 'saveFailed' };
    },
  };
}
