import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { PreviewDriver } from './PreviewDriver';
import { writeSampleFiles } from './writeSampleFiles';

/** Fails any test whose page contacts another origin, throws, or logs an error. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, runTest) => {
    const violations = [];
    await page.route(
      (url) => url.origin !== new URL(baseURL).origin,
      (route) => {
        violations.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('pageerror', (error) => violations.push(`Uncaught ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });

    const app = new PreviewDriver(page);
    await app.openPath();
    await runTest(app);
    expect(violations).toEqual([]);
  },

  samples: [
    async ({ browser }, runTests) => {
      const directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'zip-samples-'));
      await runTests(await writeSampleFiles(browser, directoryPath));
      fs.rmSync(directoryPath, { recursive: true });
    },
    { scope: 'worker' },
  ],
});
