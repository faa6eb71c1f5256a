const { projects, testTimeout } = require('../../jest.config');

/** These tests start the real server, so they run apart from the app's. */
module.exports = {
  ...projects.find((project) => project.displayName === 'logic'),
  displayName: 'sync',
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/syncTests/*.test.ts'],
  testTimeout,
};
