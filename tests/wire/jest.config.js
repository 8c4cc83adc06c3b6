const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'android'),
  displayName: 'wire',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/wire/*.test.js'],
  testPathIgnorePatterns: [],
  globalSetup: '<rootDir>/tests/wire/drivers/programs.js',
  testTimeout: 60_000,
};
