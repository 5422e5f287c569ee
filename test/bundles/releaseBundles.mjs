import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';

// `npm run test:bundles` exports the release bundles to dist/ before it runs this file.
const { fileMetadata } = JSON.parse(fs.readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));

  test(`the ${platform} release bundle is Hermes bytecode`, () => {
    assert.match(bundlePath, /\.hbc$/);
  });

  test(`the ${platform} release bundle holds the phone adapters`, () => {
    assert.ok(sources.includes('/src/device/createDeviceAdapters.ts'));
  });

  test(`the ${platform} release bundle holds nothing from dev/`, () => {
    assert.deepEqual(
      sources.filter((source) => source.startsWith('/dev/')),
      [],
    );
  });
}
