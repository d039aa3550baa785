// A step is `async (driver, { t })`, where `t` returns a translation by key.

const pressKey =
  (key, role) =>
  (driver, { t }) =>
    driver.pressControl(t(key), role);

const presentTag = uid => driver => driver.presentTag(uid);

const callFake = (fakeName, methodName, argument) => driver =>
  driver.page.evaluate(
    ([name, method, value]) => window[name][method](value),
    [fakeName, methodName, argument],
  );

const fillField =
  (key, text) =>
  (driver, { t }) =>
    driver.page.locator(`input[aria-label="${t(key)}"]`).fill(text);

const chooseBackup =
  text =>
  (driver, { t }) =>
    driver.chooseFile(t('restore.action'), {
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });

const resizeViewport = viewport => driver =>
  driver.page.setViewportSize(viewport);

async function openFirstTag(driver) {
  await driver.getTagRow('💊').click();
}

async function toggleLink({ page }) {
  await page.getByRole('switch').click();
}

async function scrollToEnd({ page }) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 10_000);
}

async function swipeRow(driver, { isRtl }) {
  const row = driver.page.getByTestId('history-row').nth(1);
  await driver.dragElement(row, { x: isRtl ? 110 : -110 });
}

async function inflateFileSizes({ page }) {
  await page.evaluate(() => {
    Object.defineProperty(File.prototype, 'size', { value: Infinity });
  });
}

async function failFileReads({ page }) {
  await page.evaluate(() => {
    File.prototype.text = () =>
      Promise.reject(new Error('Simulated read failure'));
  });
}

module.exports = {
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
};
