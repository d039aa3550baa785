import { getDayKey } from '../domain/localCalendar';
import { planRestore } from '../domain/restorePlan';
import { toTimestamp } from '../domain/timestamp';
import { serializeBackup } from './backupFormat';

export function createBackupRepository(database, { clock }) {
  const { histories } = database;

  function previewRestore(backup) {
    const plan = planRestore(database.getTags(), backup, tagId =>
      database.isRemovalPending(tagId) ? [] : histories.readHistory(tagId),
    );
    // Restoring also repairs an unreadable store, even if it adds nothing.
    return {
      ...plan,
      hasEffect: plan.changes.length > 0 || !database.isReady(),
    };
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
     * changed, or 'partial' if some stored tags already gained their entries.
     */
    restoreBackup(backup) {
      const plan = previewRestore(backup);
      const changedTags = plan.changes.map(change => change.tag);
      const tagsById = new Map(
        [...database.getTags(), ...changedTags].map(tag => [tag.id, tag]),
      );
      const tags = [...tagsById.values()];
      // An unreadable store skips start-up reconciliation, so any tag is stale.
      const dirtyTags = database.isReady() ? changedTags : tags;
      let hasChangedStoredTag = false;

      const isCommitted = database.runMutation(
        dirtyTags.map(tag => tag.id),
        () => {
          for (const { tag, history, isNewTag } of plan.changes) {
            histories.writeHistory(tag.id, history);
            hasChangedStoredTag ||= !isNewTag;
          }
          database.writeTags(tags);
        },
      );
      if (isCommitted) {
        return { status: 'saved', plan };
      }
      return { status: hasChangedStoredTag ? 'partial' : 'saveFailed' };
    },
  };
}
