import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';

import type { Links } from '@/platform/Links';

export const links: Links = {
  createDeepLink: (path) => createURL(path),
  async copyToClipboard(url) {
    await setStringAsync(url);
  },
};
