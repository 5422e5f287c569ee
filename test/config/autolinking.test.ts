import { runExpoTool } from './runExpoTool';

const ADAPTER_LIBRARIES = [
  '@nozbe/watermelondb',
  'react-native-background-actions',
  'react-native-haptic-feedback',
  'react-native-zip-archive',
];

it.each([
  ['android', ADAPTER_LIBRARIES],
  // The WatermelonDB pod needs the simdjson pod from npm, not the one from CocoaPods.
  ['ios', [...ADAPTER_LIBRARIES, '@nozbe/simdjson']],
])("autolinks the adapters' libraries on %s", (platform, expectedLibraries) => {
  const config = runExpoTool('autolinking', ['react-native-config', '--platform', platform]);

  expect(Object.keys(config.dependencies)).toEqual(expect.arrayContaining(expectedLibraries));
});
