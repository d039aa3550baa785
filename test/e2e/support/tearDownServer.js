module.exports = function tearDownServer() {
  return globalThis.previewServer.close();
};
