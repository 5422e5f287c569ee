import { statSync } from 'node:fs';

import { sumBy } from 'remeda';

import { getRequiredSpaceBytes } from '@/zip/getRequiredSpaceBytes';
import { createBuildManifest } from '@/zip/manifest/createBuildManifest';

import { createRandomContent } from '../support/zip/content';
import { createEngineHarness, DEFAULT_OPTIONS } from '../support/zip/createEngineHarness';
import { createFileNode } from '../support/zip/sourceNodes';

const VIDEO = createFileNode('a.mp4', 1e9);

describe('getRequiredSpaceBytes', () => {
  it.each([
    ['a stored file', 1.1, VIDEO, {}],
    ['a build within its size limit', 1.1, VIDEO, { sizeLimitBytes: 2e9 }],
    ['a build that may be split', 2, VIDEO, { sizeLimitBytes: 1e8 }],
    ['an encrypted file', 2, VIDEO, { password: 'secret' }],
    ['a content:// file', 2, { ...VIDEO, uri: 'content://videos/1' }, {}],
    ['a file that may be deflated', 2, createFileNode('a.db', 1e9), {}],
  ])('for %s is %d times the total', async (_, expectedFactor, source, options) => {
    const manifest = await createBuildManifest([source], { skipHidden: true });

    const requiredBytes = getRequiredSpaceBytes(manifest, { ...DEFAULT_OPTIONS, ...options });

    expect(requiredBytes / manifest.totalBytes).toBeCloseTo(expectedFactor, 2);
  });

  it.each([
    ['file', {}],
    ['content', {}],
    ['content', { password: 'secret' }],
    ['file', { sizeLimitBytes: 17_500_000 }],
  ])('covers the peak disk use of a %s:// build with %j', async (scheme, options) => {
    const files = {
      'a.mp4': createRandomContent(17_000_000),
      'b.jpg': createRandomContent(900_000),
    };
    const harness = createEngineHarness(files, { scheme });
    const manifest = await harness.createManifest();
    let peakBytes = 0;
    harness.hooks.beforeFileSystemCall = () => {
      peakBytes = Math.max(
        peakBytes,
        sumBy(
          harness.listStoredFiles(),
          (path) => statSync(path, { throwIfNoEntry: false })?.size ?? 0,
        ),
      );
    };

    await harness.buildArchives({ manifest, ...options });

    expect(peakBytes).toBeLessThanOrEqual(
      getRequiredSpaceBytes(manifest, { ...DEFAULT_OPTIONS, ...options }),
    );
  });
});
