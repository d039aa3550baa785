const { openSampleApp } = require('./support/openApp');

function readStore(app) {
  return app.page.evaluate(() => ({ ...localStorage }));
}

test('backup, "Delete all data" and restore return identical records', async () => {
  const app = await openSampleApp();
  const expectedStore = await readStore(app);
  await app.pressControl('Settings', 'tab');
  const download = app.page.waitForEvent('download');
  await app.pressControl('Save a backup');
  const backupPath = await (await download).path();
  await app.pressControl('Delete all data');
  await app.pressControl('Delete everything');

  await app.chooseFile('Restore from a backup', backupPath);
  await app.pressControl('Restore');
  await app.waitForText('Backup restored');

  expect(await readStore(app)).toEqual(expectedStore);
});
