const path = require('node:path');
const { chromium } = require('playwright-core');
const { requireProgram } = require('../../../scripts/requireProgram');

const ROOT = path.join(__dirname, '../../..');

const findChromium = () =>
  requireProgram(
    process.env.CHROMIUM_PATH ?? 'chromium',
    'chromium fonts-noto-color-emoji',
  );

const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
    ],
  });

/** Builds the preview and serves it on a free loopback port. */
const servePreview = async () => {
  const vite = await import('vite');
  const config = {
    configFile: path.join(ROOT, 'web/vite.config.mjs'),
    logLevel: 'error',
    build: { outDir: path.join(ROOT, 'build/preview') },
    preview: { port: 0 },
  };
  // Jest sets this to "test", which would bundle React's development build.
  const { NODE_ENV = 'development' } = process.env;
  process.env.NODE_ENV = 'production';
  await vite.build(config);
  process.env.NODE_ENV = NODE_ENV;
  const server = await vite.preview(config);
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
};

module.exports = { ROOT, findChromium, launchBrowser, servePreview };
