const { findChromium, servePreview } = require('./browser');

module.exports = async () => {
  findChromium();
  globalThis.previewServer = await servePreview();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
};
