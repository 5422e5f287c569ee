import { setStringAsync } from 'expo-clipboard';

import { links } from '@/device/links';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.config').default },
}));

it("creates a link with the app's scheme", () => {
  expect(links.createDeepLink('/shortcut/1')).toBe('zipfilecompression:///shortcut/1');
});

it('copies a link as plain text', async () => {
  await links.copyToClipboard('zipfilecompression:///shortcut/1');

  expect(setStringAsync).toHaveBeenCalledWith('zipfilecompression:///shortcut/1');
});
