module.exports = {
  displayName: 'e2e',
  transform: {},
  testTimeout: 120_000,
  maxWorkers: 2,
  globalSetup: './support/setUpServer.js',
  globalTeardown: './support/tearDownServer.js',
};
