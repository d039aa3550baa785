const { launchChromium } = require('./chromium');
const { openPreview } = require('./previewDriver');

const SAMPLE_QUERY = '?data=sample';

let browser;
let driver;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  await driver.closePreview();
  expect(driver.consoleProblems).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the preview for one test, which fails on any console error or warning. */
async function openApp({ query = '', ...options } = {}) {
  driver = await openPreview(browser, process.env.PREVIEW_URL + query, options);
  return driver;
}

function openSampleApp(options) {
  return openApp({ query: SAMPLE_QUERY, ...options });
}

module.exports = { openApp, openSampleApp };
