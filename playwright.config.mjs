import { defineConfig } from '@playwright/test';
import which from 'which';

const EXPORTED_PREVIEW_URL = 'http://127.0.0.1:8173';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    // PREVIEW_URL points at a preview that is already running, such as `npm run dev`.
    baseURL: process.env.PREVIEW_URL ?? EXPORTED_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npm run export:browser && npm run serve:browser',
        url: EXPORTED_PREVIEW_URL,
        timeout: 600_000,
      },
});
