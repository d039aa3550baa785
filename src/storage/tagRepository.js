import { toTimestamp } from '../domain/timestamp';
import { ALL_DATA_ID } from './database';
import { parseTag } from './records';
import { toSaveResult } from './tryWrite';

export function createTagRepository(database, { clock, createId }) {
  /** Returns status 'saved', 'saveFailed', or 'duplicate' with the uid's tag. */
  function saveTag(fields) {
    const tag = parseTag(fields);
    if (!tag) {
      throw new Error(`Invalid tag fields: ${JSON.stringify(fields)}`);
    }
    const uidOwner = database.findTagByUid(tag.uid);
    if (uidOwner && uidOwner.id !== tag.id) {
      return { status: 'duplicate', tag: uidOwner };
    }
    const tags = database.findTag(tag.id)
      ? database.getTags().map(other => (other.id === tag.id ? tag : other))
      : [...database.getTags(), tag];
    const isSaved = database.runWrite(() => database.writeTags(tags));
    return { ...toSaveResult(isSaved), tag };
  }

  function updateTag(tagId, changes) {
    const tag = database.findTag(tagId);
    return tag ? saveTag({ ...tag, ...changes }) : { status: 'unknownTag' };
  }

  return {
    findTagByUid: database.findTagByUid,

    registerTag: ({ uid, name, icon, thresholdHours }) =>
      saveTag({
        id: createId(),
        uid,
        name,
        icon,
        thresholdHours,
        createdAt: toTimestamp(clock.getNowMs()),
        lastTapAt: null,
        linkWritten: false,
      }),

    updateTag,

    replaceUid: (tagId, uid) => updateTag(tagId, { uid, linkWritten: false }),

    deleteTag(tagId) {
      const tags = database.getTags().filter(tag => tag.id !== tagId);
      return toSaveResult(
        database.runMutation([tagId], () => database.writeTags(tags)),
      );
    },

    deleteAllData() {
      // With no tags to delete, storing ALL_DATA_ID is itself the commit.
      const isEmpty = database.isReady() && database.getTags().length === 0;
      return toSaveResult(
        database.runMutation([ALL_DATA_ID], () => {
          if (!isEmpty) {
            database.writeTags([]);
          }
        }),
      );
    },
  };
}
