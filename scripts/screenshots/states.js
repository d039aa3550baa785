const {
  callFake,
  chooseBackup,
  failFileReads,
  fillField,
  inflateFileSizes,
  openFirstTag,
  presentTag,
  pressKey,
  resizeViewport,
  scrollToEnd,
  swipeRow,
  toggleLink,
} = require('./steps');
const { NEW_UID, buildBackupText, getUid } = require('./storeData');

const NO_TAGS = { tagCount: 0 };
const NEVER_TAPPED = { firstTag: { entryCount: 0, linkWritten: false } };
const FUTURE_TAP = { tagCount: 3, firstTag: { elapsedHours: -5 } };
const IPHONE = { platform: 'ios' };

const SCAN = [pressKey('tabs.scan')];
const ADD = [pressKey('tags.addTag'), presentTag(NEW_UID)];
const NAMED = [...ADD, fillField('tagEdit.name', 'Walk the dog')];
const FILLED = [
  ...NAMED,
  pressKey('icons.dog', 'radio'),
  pressKey('threshold.long.24', 'radio'),
  toggleLink,
];
const WRITE = [...FILLED, pressKey('tagEdit.save')];
const EDIT = [openFirstTag, pressKey('tagDetail.edit')];
const EARLIER = [openFirstTag, pressKey('logEarlier.title')];
const CALENDAR = [openFirstTag, pressKey('tagDetail.calendar')];
const SETTINGS = [pressKey('tabs.settings', 'tab')];
const LINK_HELP = [...SETTINGS, pressKey('link.title')];
const RESTORE = [...SETTINGS, chooseBackup(buildBackupText())];
const RESTORE_TARGET = {
  tagCount: 1,
  firstTag: { icon: 'dog', name: 'Walk the dog' },
};

const failScan = kind => [
  callFake('fakeNfc', 'failNext', kind),
  presentTag(NEW_UID),
];
const refuseBackup = text => ({ steps: [...SETTINGS, chooseBackup(text)] });

/**
 * `store` holds options for `buildStore` and `rawValues` overwrites its keys.
 * A state with `isMain` is also captured in every language and with large text.
 */
// prettier-ignore
module.exports = {
  'tags-empty': { isMain: true, store: NO_TAGS },
  'tags-one': { store: { tagCount: 1 } },
  'tags-many': { isMain: true },
  'tags-end-of-list': { steps: [callFake('fakeNfc', 'setStatus', 'disabled'), scrollToEnd] },
  'tags-never-tapped': { store: NEVER_TAPPED },
  'tags-none-overdue': { store: { tagCount: 1, firstTag: { elapsedHours: 4 } } },
  'tags-future-tap': { isMain: true, store: FUTURE_TAP },
  'tags-long-name': { store: { firstTag: { name: 'Take the blue and white morning medicine' } } },
  'tags-no-nfc': { steps: [callFake('fakeNfc', 'setStatus', 'unsupported')] },
  'tags-nfc-off': { steps: [callFake('fakeNfc', 'setStatus', 'disabled')] },

  'scan-waiting': { isMain: true, steps: SCAN },
  'scan-logged': { isMain: true, steps: [...SCAN, presentTag(getUid(0))] },
  'scan-already-logged': { store: { firstTag: { elapsedHours: 0 } }, steps: [...SCAN, presentTag(getUid(0))] },
  'scan-register': { steps: [...SCAN, presentTag(NEW_UID)] },
  'scan-duplicate': { steps: [pressKey('tags.addTag'), presentTag(getUid(0))] },
  'scan-unreadable': { steps: [...SCAN, ...failScan('unreadable')] },
  'scan-random-uid': { steps: [...SCAN, presentTag('08A1B2C3')] },
  'scan-try-again': { steps: [...SCAN, ...failScan('error')] },
  'scan-nfc-off': { steps: [callFake('fakeNfc', 'setStatus', 'disabled'), ...SCAN, presentTag(NEW_UID)] },
  'scan-could-not-save': { steps: [...SCAN, callFake('fakeStore', 'failNextWrite'), presentTag(getUid(0))] },
  'link-writing': { steps: WRITE },
  'link-wrong-tag': { steps: [...WRITE, presentTag(getUid(0))] },
  'link-written': { steps: [...WRITE, presentTag(NEW_UID)] },
  'link-could-not-write': { steps: [...WRITE, ...failScan('writeFail')] },

  'edit-add': { isMain: true, steps: ADD },
  'edit-add-filled': { isMain: true, steps: FILLED },
  'edit-blank-name': { steps: [...ADD, pressKey('tagEdit.save')] },
  'edit-long-name': { steps: [...ADD, fillField('tagEdit.name', 'Water every plant on the kitchen windowsill')] },
  'edit-keyboard-open': { steps: [...NAMED, resizeViewport({ width: 390, height: 508 })] },
  'edit-discard': { steps: [...NAMED, pressKey('common.cancel')] },
  'edit-existing': { steps: EDIT },
  'edit-existing-iphone': { isMain: true, deviceState: IPHONE, steps: [...EDIT, scrollToEnd] },
  'edit-replaced': { steps: [...EDIT, pressKey('tagEdit.replace.action'), presentTag(NEW_UID)] },
  'edit-delete': { steps: [...EDIT, pressKey('tagEdit.delete.action')] },

  'detail-page': { isMain: true, steps: [openFirstTag] },
  'detail-no-taps': { store: NEVER_TAPPED, steps: [openFirstTag] },
  'detail-load-more': { steps: [openFirstTag, scrollToEnd] },
  'detail-last-page': { store: { firstTag: { entryCount: 3 } }, steps: [openFirstTag] },
  'detail-swiped': { isMain: true, steps: [openFirstTag, swipeRow] },
  'detail-undo': { steps: [openFirstTag, swipeRow, pressKey('common.delete')] },
  'detail-corrupt': { rawValues: { 'taps:pill': '[{"id":"pill-0","tagId":"pill","at":"2027-01-21T20:41:00.000Z","source":"nfc"},{"id":' }, steps: [openFirstTag] },
  'detail-future-tap': { store: FUTURE_TAP, steps: [openFirstTag] },
  'earlier-today': { isMain: true, steps: EARLIER },
  'earlier-other-day': { steps: [...EARLIER, pressKey('logEarlier.dayChoice.otherDay', 'radio')] },
  'earlier-future-error': { steps: [...EARLIER, fillField('logEarlier.time', '22:30'), pressKey('logEarlier.confirm')] },

  'calendar-day-with-taps': { isMain: true, store: { tagCount: 1, firstTag: { elapsedHours: 1.5 } }, steps: CALENDAR },
  'calendar-day-without-taps': { steps: CALENDAR },
  'calendar-too-few-entries': { store: { firstTag: { entryCount: 1 } }, steps: CALENDAR },

  'settings-main': { isMain: true, steps: SETTINGS },
  'settings-backup-saved': { steps: [...SETTINGS, pressKey('backup.action')] },
  'settings-language': { isMain: true, steps: [...SETTINGS, pressKey('settings.language')] },
  'settings-appearance': { steps: [...SETTINGS, pressKey('settings.appearance')] },
  'settings-help-tags': { steps: [...SETTINGS, pressKey('help.tagsTitle')] },
  'settings-help-android': { isMain: true, steps: LINK_HELP },
  'settings-help-iphone': { deviceState: IPHONE, steps: LINK_HELP },
  'settings-delete-all': { steps: [...SETTINGS, pressKey('settings.deleteAll.action')] },

  'restore-preview': { isMain: true, store: RESTORE_TARGET, steps: RESTORE },
  'restore-result': { store: NO_TAGS, steps: [...RESTORE, pressKey('restore.confirm')] },
  'restore-nothing-new': { steps: RESTORE },
  'restore-empty': refuseBackup(''),
  'restore-encoding': refuseBackup(Buffer.from(buildBackupText().replace('kettle', 'café'), 'latin1')),
  'restore-truncated': refuseBackup(buildBackupText().slice(0, 200)),
  'restore-foreign': refuseBackup('name,date'),
  'restore-newer-version': refuseBackup(buildBackupText({ schemaVersion: 2 })),
  'restore-invalid-tag': refuseBackup(buildBackupText({ tags: [{}] })),
  'restore-invalid-entry': refuseBackup(buildBackupText({ tapEntries: [{}] })),
  'restore-unreadable': { steps: [failFileReads, ...RESTORE] },
  'restore-too-large': { steps: [inflateFileSizes, ...RESTORE] },

  'failure-unreadable': { rawValues: { tags: '[{"id":' } },
  'failure-newer-version': { schemaVersion: 2 },
  // The help page has no topics for an unknown platform and throws.
  'failure-render-error': { deviceState: { platform: 'unknown' }, steps: LINK_HELP, hasExpectedError: true },
};
