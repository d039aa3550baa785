import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createFakeLinking } from '../../dev/fakeLinking';
import { createFakeNfc } from '../../dev/fakeNfc';
import { createMemoryStore } from './memoryStore';

const FakeTimePicker = ({ label, onChange, renderButton }) => (
  <View aria-label={label} onChange={onChange}>
    {renderButton()}
  </View>
);

/** The clock follows Jest's fake timers. */
export function createFakeServices({
  storedValues,
  platform = 'android',
  languageTags = ['en-US'],
  is24HourClock = false,
  isRtl = false,
  ...linkingOptions
} = {}) {
  const linking = createFakeLinking(linkingOptions);
  return {
    platform,
    keyValueStore: createMemoryStore(storedValues),
    clock: { getNowMs: () => Date.now() },
    createId: randomUUID,
    linking,
    nfc: createFakeNfc({ linking, hasSystemPrompt: platform === 'ios' }),
    haptics: { playFeedback: jest.fn() },
    deviceLocale: {
      getLanguageTags: jest.fn(() => languageTags),
      is24HourClock: () => is24HourClock,
    },
    layoutDirection: {
      isRtl: () => isRtl,
      setRtl: jest.fn(),
      restartApp: jest.fn(),
    },
    systemAppearance: { setAppearance: jest.fn() },
    splashScreen: { hide: jest.fn() },
    fileSystem: {
      saveTextFile: jest.fn(async () => ({ status: 'saved' })),
      openTextFile: jest.fn(async () => ({ status: 'cancelled' })),
    },
    TimePicker: FakeTimePicker,
  };
}
