const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 20_000;
const FIRST_LOAD_TIMEOUT_MS = 180_000;

/** Runs in the page before the app, and only before its first start. */
function seedBrowserStorage({ storedValues, deviceState }) {
  if (window.sessionStorage.length === 0) {
    window.sessionStorage.setItem('deviceState', JSON.stringify(deviceState));
    for (const [key, value] of Object.entries(storedValues)) {
      localStorage.setItem(
        key,
        typeof value === 'string' ? value : JSON.stringify(value),
      );
    }
  }
}

function createDriver(page, consoleProblems) {
  function getControl(name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).last();
  }

  return {
    page,
    consoleProblems,
    getControl,
    getTagRow: text => page.getByTestId('tag-row').filter({ hasText: text }),
    pressControl: (name, role) => getControl(name, role).click(),
    waitForText: text =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .first()
        .waitFor(),
    waitForSheetToClose: () =>
      page.getByTestId('sheet').waitFor({ state: 'detached' }),
    presentTag: uid => page.evaluate(hex => window.fakeNfc.tapUid(hex), uid),
    readStoredValue: key =>
      page.evaluate(name => JSON.parse(localStorage.getItem(name)), key),

    async dragElement(locator, { x = 0, y = 0 }) {
      await locator.hover();
      const box = await locator.boundingBox();
      await page.mouse.down();
      await page.mouse.move(
        box.x + box.width / 2 + x,
        box.y + box.height / 2 + y,
        { steps: 12 },
      );
      await page.mouse.up();
    },

    /** Presses a button and answers its file dialog with a path or a payload. */
    async chooseFile(buttonName, file) {
      const fileChooser = page.waitForEvent('filechooser');
      await getControl(buttonName).click();
      await (await fileChooser).setFiles(file);
    },

    closePreview: () => page.context().close(),
  };
}

/**
 * Opens the preview in a new browser context. `storedValues` seeds the app's
 * store, `deviceState` the emulated phone and `nowMs` its clock. Other options
 * are Playwright's.
 */
async function openPreview(
  browser,
  url,
  {
    storedValues = {},
    deviceState = {},
    nowMs = Date.now(),
    ...contextOptions
  } = {},
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'UTC',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  await page.addInitScript(seedBrowserStorage, {
    storedValues,
    deviceState: { clockOffsetMs: nowMs - Date.now(), ...deviceState },
  });

  const consoleProblems = [];
  page.on('pageerror', error => consoleProblems.push(error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      consoleProblems.push(message.text());
    }
  });

  await page.goto(url, { timeout: FIRST_LOAD_TIMEOUT_MS });
  await page.locator('#phone').getByRole('heading').first().waitFor();
  return createDriver(page, consoleProblems);
}

module.exports = { openPreview };
