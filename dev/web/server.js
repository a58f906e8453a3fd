const { once } = require('node:events');
const path = require('node:path');
const { parseArgs } = require('node:util');
const express = require('express');
const Metro = require('metro');
const metroConfig = require('./metro.config');

const ENTRY_PATH = 'dev/web/index.js';
const BUNDLE_ROUTE = '/dev/web/index.bundle';

// PORT is the API's port: the variable that the dev server also reads.
const { PREVIEW_PORT = '8080', PORT: API_PORT = '3000' } = process.env;

const STATIC_DIRECTORIES = [
  ['/', 'dev/web/public'],
  ['/fonts', 'src/assets/fonts'],
  ['/fonts', 'node_modules/@react-native-vector-icons/ionicons/fonts'],
  ['/canvaskit', 'node_modules/canvaskit-wasm/bin/full'],
  ['/lottie', 'node_modules/@lottiefiles/dotlottie-web/dist'],
];

async function createDevelopmentMiddleware() {
  const { middleware } = await Metro.createConnectMiddleware(metroConfig);
  return middleware;
}

// One minified bundle, built before the server listens: pages load faster than
// in development mode, and edits during a test run do not affect it.
async function createReleaseMiddleware() {
  const { code, assets } = await Metro.runBuild(metroConfig, {
    entry: ENTRY_PATH,
    platform: 'web',
    dev: false,
    minify: true,
    assets: true,
  });
  const bundleBytes = Buffer.from(code);
  const router = express.Router().get(BUNDLE_ROUTE, (request, response) => {
    response.type('js').end(bundleBytes);
  });
  for (const { httpServerLocation, fileSystemLocation } of assets) {
    router.use(httpServerLocation, express.static(fileSystemLocation));
  }
  return router;
}

async function main() {
  const { values } = parseArgs({ options: { release: { type: 'boolean' } } });
  const app = express();
  for (const [route, directory] of STATIC_DIRECTORIES) {
    app.use(
      route,
      express.static(path.join(metroConfig.projectRoot, directory)),
    );
  }
  app.get('/config.json', (request, response) => {
    response.json({ apiPort: Number(API_PORT) });
  });
  app.use(
    values.release
      ? await createReleaseMiddleware()
      : await createDevelopmentMiddleware(),
  );
  const server = app.listen(Number(PREVIEW_PORT), '127.0.0.1');
  await once(server, 'listening');
  console.log(`Browser preview: http://localhost:${server.address().port}`);
}

main().catch(error => {
  console.error(
    `The preview failed to start with PREVIEW_PORT=${PREVIEW_PORT}: ${error.message}`,
  );
  // Metro's file watcher would keep the process alive.
  process.exit(1);
});
