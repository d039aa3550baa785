const { openApp, openSampleApp } = require('./support/openApp');

test('dragging the scan sheet down ends the session', async () => {
  const app = await openApp();
  await app.pressControl('Scan');

  await app.dragElement(app.page.getByText('Hold near a tag'), { y: 150 });
  await app.waitForSheetToClose();

  expect(
    await app.page.evaluate(() => window.fakeNfc.getPromptMessage()),
  ).toBeUndefined();
});

test('keyboard focus stays inside a sheet', async () => {
  const app = await openApp();
  await app.pressControl('Scan');
  await app.getControl('Cancel').focus();

  await app.page.keyboard.press('Tab');
  await app.page.keyboard.press('Tab');

  expect(await app.page.getByRole('dialog').locator(':focus').count()).toBe(1);
});

test('the second press of a double press does not dismiss a sheet', async () => {
  const app = await openSampleApp();

  await app.getControl('Add tag').dblclick({ delay: 20 });

  expect(await app.page.evaluate(() => window.fakeNfc.getPromptMessage())).toBe(
    'Hold near a tag',
  );
});
