const { openApp, openSampleApp } = require('./support/openApp');

const UID = '04A1B2C3D4E5F6';
const SPARE_UID = '04FFEEDDCCBBAA';

async function readFirstHistory(app) {
  const [tag] = await app.readStoredValue('tags');
  return app.readStoredValue(`taps:${tag.id}`);
}

async function registerTag() {
  const app = await openApp();
  await app.pressControl('Add your first tag');
  await app.presentTag(UID);
  await app.getControl('Name', 'textbox').fill('Water plants');
  await app.pressControl('Every day', 'radio');
  await app.pressControl('Save');
  return app;
}

test('2. Register a tag: its row reads "Never" in red', async () => {
  const app = await registerTag();

  const color = await app.page
    .getByText('Never')
    .evaluate(text => getComputedStyle(text).color);

  expect(color).toBe('rgb(198, 40, 40)');
});

test('3. Log by scan: one entry with source nfc', async () => {
  const app = await registerTag();

  await app.pressControl('Scan');
  await app.presentTag(UID);
  await app.waitForText('0 min');

  expect(await readFirstHistory(app)).toMatchObject([{ source: 'nfc' }]);
});

test('10. Tap without opening app: one entry, also after a reload', async () => {
  const app = await registerTag();
  const link = encodeURIComponent(`tapsince://app/tap?u=${UID}`);

  await app.page.goto(`${process.env.PREVIEW_URL}?link=${link}`);
  await app.waitForText('0 min');
  await app.page.evaluate(() => window.fakeClock.advanceTime(3_600_000));
  await app.page.reload();
  await app.waitForText('1 h 0 min');

  expect(await readFirstHistory(app)).toMatchObject([{ source: 'link' }]);
});

test('a replaced tag logs to the same history', async () => {
  const app = await openSampleApp();
  await app.getTagRow('Take medicine').click();
  await app.pressControl('Edit');
  await app.pressControl('Replace tag');
  await app.presentTag(SPARE_UID);
  await app.page.reload();

  await app.pressControl('Scan');
  await app.presentTag(SPARE_UID);

  expect(await readFirstHistory(app)).toHaveLength(1461);
});
