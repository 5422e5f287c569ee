const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'interop',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/interop/*.interop.ts'],
  testTimeout,
};
