const { launchChromium } = require('./chromium');
const { openPreview } = require('./previewDriver');
const { startPreviewServer } = require('./previewServer');

module.exports = async function setUpServer() {
  // Under Jest's NODE_ENV of 'test', NativeWind applies no classes.
  process.env.NODE_ENV = 'development';
  const browser = await launchChromium();
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
  // The first load bundles the dependencies, which can outlast a test's timeout.
  await openPreview(browser, process.env.PREVIEW_URL);
  await browser.close();
};
