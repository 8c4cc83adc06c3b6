module.exports = {
  transform: {},
  globalSetup: './support/startServer.js',
  globalTeardown: './support/stopServer.js',
  // Each worker drives a browser of its own.
  maxWorkers: 2,
  testTimeout: 180_000,
};
