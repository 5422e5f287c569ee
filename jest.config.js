const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// A zone with a UTC offset, so that tests tell local time from UTC.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = ['p-limit', 'p-timeout', 'yocto-queue'];
const UNTRANSPILED_PACKAGE_PREFIXES = [
  ...ESM_PACKAGES,
  '@?react-native',
  '@?expo',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
];
const PHONE_TEST_DIRECTORIES = ['acceptance', 'device', 'screens', 'ui'];
const SETUP_FILE = '<rootDir>/test/support/setUpJest.ts';
const SOURCE_PATH_MAPPING = { '^@/(.*)$': '<rootDir>/src/$1' };

function createPhoneProject(displayName, preset) {
  const { watchPlugins: _watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName,
    testMatch: PHONE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/**/*.test.ts?(x)`),
    setupFilesAfterEnv: [SETUP_FILE],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { ...preset.moduleNameMapper, ...SOURCE_PATH_MAPPING },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: PHONE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/`),
      moduleNameMapper: SOURCE_PATH_MAPPING,
      setupFilesAfterEnv: [SETUP_FILE],
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    },
    { ...createPhoneProject('ios', iosPreset), testPathIgnorePatterns: ['\\.android\\.test\\.'] },
    createPhoneProject('android', androidPreset),
  ],
};
