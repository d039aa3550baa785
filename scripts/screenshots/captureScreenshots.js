// Usage: npm run screenshots [-- <regular expression for "variant/state">]
const path = require('node:path');
const { launchChromium } = require('../../test/e2e/support/chromium');
const { openPreview } = require('../../test/e2e/support/previewDriver');
const { startPreviewServer } = require('../../test/e2e/support/previewServer');
const STATES = require('./states');
const { NOW_MS, buildStore } = require('./storeData');
const VARIANTS = require('./variants');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const WORKER_COUNT = 3;
const STEP_DELAY_MS = 150;
const ANIMATION_DELAY_MS = 700;

function createTranslator(language) {
  const translations = require(`../../src/localization/${language}.json`);
  return key => key.split('.').reduce((node, name) => node[name], translations);
}

function buildPreviewOptions(state, variant) {
  const {
    language = 'en',
    colorScheme,
    viewport,
    fontScale = 1,
    tagName,
  } = variant;
  const firstTag = {
    ...state.store?.firstTag,
    ...(tagName && { name: tagName }),
  };
  return {
    storedValues: {
      settings: { language, schemaVersion: state.schemaVersion ?? 1 },
      ...buildStore({ ...state.store, firstTag }),
      ...state.rawValues,
    },
    deviceState: { isRtl: language === 'ar', fontScale, ...state.deviceState },
    nowMs: NOW_MS,
    colorScheme,
    deviceScaleFactor: 2,
    ...(viewport && { viewport }),
  };
}

/** A touch stops a confirmation from closing before it is captured. */
function touchSheet(page) {
  return page.getByTestId('sheet').evaluateAll(([sheet]) => {
    for (const type of ['mousedown', 'mouseup']) {
      sheet?.dispatchEvent(new window.MouseEvent(type, { bubbles: true }));
    }
  });
}

async function captureState(browser, url, { name, state, variant }) {
  const options = buildPreviewOptions(state, variant);
  const driver = await openPreview(browser, url, options);
  const stepContext = {
    t: createTranslator(variant.language ?? 'en'),
    isRtl: options.deviceState.isRtl,
  };
  try {
    for (const runStep of state.steps ?? []) {
      await runStep(driver, stepContext);
      await driver.page.waitForTimeout(STEP_DELAY_MS);
    }
    await touchSheet(driver.page);
    await driver.page.waitForTimeout(ANIMATION_DELAY_MS);
    await driver.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      style: '#panel { display: none }',
    });
  } finally {
    await driver.closePreview();
  }
  if (driver.consoleProblems.length > 0 && !state.hasExpectedError) {
    throw new Error(`Console output: ${driver.consoleProblems.join('\n')}`);
  }
}

function listCaptures(namePattern) {
  return VARIANTS.flatMap(variant =>
    Object.entries(STATES)
      .filter(([, state]) => state.isMain || !variant.isMainOnly)
      .map(([stateName, state]) => ({
        name: `${variant.name}/${stateName}`,
        state,
        variant,
      })),
  ).filter(({ name }) => namePattern.test(name));
}

async function captureScreenshots() {
  const queue = listCaptures(new RegExp(process.argv[2] ?? ''));
  const captureCount = queue.length;
  const server = await startPreviewServer();
  const browser = await launchChromium();

  async function drainQueue() {
    while (queue.length > 0) {
      const capture = queue.shift();
      await captureState(browser, server.url, capture).catch(error => {
        console.error(`${capture.name}: ${error.message}`);
        process.exitCode = 1;
      });
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, drainQueue));
  await browser.close();
  await server.close();
  console.log(`Processed ${captureCount} states into ${OUTPUT_DIRECTORY}`);
}

captureScreenshots();
