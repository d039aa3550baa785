const path = require('node:path');

/** Starts the server of `npm run dev` on a free loopback port. */
async function startPreviewServer() {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, '../../../dev/vite.config.mjs'),
    logLevel: 'warn',
    server: { port: 0, hmr: false, watch: null },
  });
  await server.listen();
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}

module.exports = { startPreviewServer };
