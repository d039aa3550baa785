import { parseRecordList } from '../src/storage/json';
import { parseTag } from '../src/storage/records';
import { TAGS_KEY } from '../src/storage/storageKeys';
import { browserFileSystem } from './browserFileSystem';
import { createBrowserStore } from './browserStore';
import BrowserTimePicker from './BrowserTimePicker';
import { deviceState, updateDeviceState } from './deviceState';
import { createFakeLinking } from './fakeLinking';
import { createFakeNfc } from './fakeNfc';
import { writeSampleData } from './sampleData';

/** Removes the parameters from the address, so a reload does not repeat them. */
function consumeLaunchParameters() {
  const parameters = new URLSearchParams(window.location.search);
  window.history.replaceState(null, '', window.location.pathname);
  return parameters;
}

/** The physical tags that carry a link, including those of loaded data. */
function createLinkedUids(store) {
  const { records: tags } = parseRecordList(
    store.getItem(TAGS_KEY) ?? '[]',
    parseTag,
  );
  const linkedUids = {
    has: uid => deviceState.linkedUids.includes(uid),
    add: uid =>
      updateDeviceState({
        linkedUids: [...new Set([...deviceState.linkedUids, uid])],
      }),
  };
  tags.filter(tag => tag.linkWritten).forEach(tag => linkedUids.add(tag.uid));
  return linkedUids;
}

const clock = {
  getNowMs: () => Date.now() + deviceState.clockOffsetMs,

  /** Moves the clock and brings the app to the foreground, so it refreshes. */
  advanceTime(durationMs) {
    updateDeviceState({
      clockOffsetMs: deviceState.clockOffsetMs + durationMs,
    });
    document.dispatchEvent(new window.Event('visibilitychange'));
  },
};

const deviceLocale = {
  getLanguageTags: () => [...navigator.languages],
  is24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
};

export function createPreviewServices() {
  const parameters = consumeLaunchParameters();
  const keyValueStore = createBrowserStore();
  if (parameters.get('data') === 'sample') {
    writeSampleData(keyValueStore, clock.getNowMs());
  }
  const linking = createFakeLinking({ initialUrl: parameters.get('link') });
  const { platform, isRtl } = deviceState;

  return {
    platform,
    keyValueStore,
    clock,
    createId: () => window.crypto.randomUUID(),
    linking,
    nfc: createFakeNfc({
      linking,
      linkedUids: createLinkedUids(keyValueStore),
    }),
    deviceLocale,
    layoutDirection: {
      isRtl: () => isRtl,
      setRtl: nextIsRtl => updateDeviceState({ isRtl: nextIsRtl }),
      restartApp: () => window.location.reload(),
    },
    fileSystem: browserFileSystem,
    TimePicker: BrowserTimePicker,
    // A browser has no counterpart to these three.
    haptics: { playFeedback() {} },
    splashScreen: { hide() {} },
    systemAppearance: { setAppearance() {} },
  };
}
