import { openStorage, reopenStorage } from './support/storageDriver';

test('updateSettings keeps the other settings', () => {
  const { settingsRepository, store } = openStorage();

  settingsRepository.updateSettings({ language: 'ar' });
  settingsRepository.updateSettings({ appearance: 'dark' });

  expect(store.readValue('settings')).toEqual({
    language: 'ar',
    appearance: 'dark',
    schemaVersion: 1,
  });
});

test.each([
  ['rtl', false],
  ['ltr', true],
])(
  'after a restart into rtl, claimDirectionRestart(%s) is %s',
  (direction, expected) => {
    const storage = openStorage();
    storage.settingsRepository.claimDirectionRestart('rtl');

    const { settingsRepository } = reopenStorage(storage);

    expect(settingsRepository.claimDirectionRestart(direction)).toBe(expected);
  },
);

test('clearDirectionRestart allows the same direction again', () => {
  const { settingsRepository } = openStorage();
  settingsRepository.claimDirectionRestart('rtl');

  settingsRepository.clearDirectionRestart();

  expect(settingsRepository.claimDirectionRestart('rtl')).toBe(true);
});

test('claimDirectionRestart is false if the claim cannot be stored', () => {
  const { settingsRepository, store } = openStorage();
  store.failNextWrite();

  expect(settingsRepository.claimDirectionRestart('rtl')).toBe(false);
});
