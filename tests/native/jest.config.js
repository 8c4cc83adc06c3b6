// Run by `npm run check:native`, which first installs the parsers.
module.exports = { testEnvironment: 'node', transform: {} };
