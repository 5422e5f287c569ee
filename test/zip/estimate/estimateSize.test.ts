import { rmSync, writeFileSync } from 'node:fs';

import { sumBy } from 'remeda';

import {
  createNumberedFiles,
  createRandomContent,
  createTextContent,
} from '../../support/zip/content';
import { createBarrier } from '../../support/zip/createBarrier';
import { createEngineHarness } from '../../support/zip/createEngineHarness';

const MIXED_FILES = {
  ...createNumberedFiles(40, (index) => createTextContent(500 * index, index)),
  'photo.jpg': createRandomContent(200_000),
  'half.dat': createRandomContent(600_000) + 'a'.repeat(600_000),
  'zeros.bin': '\0'.repeat(3_000_000),
  'empty/': '',
};

const countSamples = (harness) =>
  harness.nativeRequests.flatMap((request) => request.sourceUris).length;

function createPhotoHarness() {
  const photos = createNumberedFiles(30, () => createRandomContent(10_000), 'jpg');
  const harness = createEngineHarness(photos);
  harness.hooks.resizePhoto = jest.fn(async () => 'x'.repeat(1000));
  return harness;
}

describe('estimateSize', () => {
  it.each(['file', 'content'])(
    'is within 10%% of the real size for %s:// sources',
    async (scheme) => {
      const harness = createEngineHarness(MIXED_FILES, { scheme });

      const estimate = await harness.estimateSize();

      const { archive } = await harness.buildArchives();
      expect(Math.abs(estimate.sizeBytes / archive.sizeBytes - 1)).toBeLessThan(0.1);
    },
  );

  it.each([{}, { password: 'secret' }, { sizeLimitBytes: 2500 }])(
    'is exact at level store with %j',
    async (options) => {
      const harness = createEngineHarness({
        ...createNumberedFiles(5, () => 'a'.repeat(1000)),
        '世界/': '',
      });

      const estimate = await harness.estimateSize({ level: 'store', ...options });

      const { archives } = await harness.buildArchives({ level: 'store', ...options });
      expect(estimate).toEqual({
        sizeBytes: sumBy(archives, (archive) => archive.sizeBytes),
        archiveCount: archives.length,
        oversizedFiles: [],
      });
    },
  );

  it('names the files that will not fit the limit after compression', async () => {
    const harness = createEngineHarness({
      'a.bin': 'a'.repeat(50_000),
      'b.bin': createRandomContent(50_000),
    });

    const { oversizedFiles } = await harness.estimateSize({ sizeLimitBytes: 10_000 });

    expect(oversizedFiles).toMatchObject([{ path: 'b.bin' }]);
  });

  it('accounts for smaller photos', async () => {
    const harness = createPhotoHarness();

    const estimate = await harness.estimateSize({ photoSize: 'small' });

    expect(estimate.sizeBytes).toBe(
      (await harness.buildArchives({ photoSize: 'small' })).archive.sizeBytes,
    );
  });

  it('resizes only a few photos', async () => {
    const harness = createPhotoHarness();

    await harness.estimateSize({ photoSize: 'small' });

    expect(harness.hooks.resizePhoto).toHaveBeenCalledTimes(4);
  });

  it('resizes no photo again when another option changes', async () => {
    const harness = createPhotoHarness();
    await harness.estimateSize({ photoSize: 'small' });
    harness.hooks.resizePhoto.mockClear();

    await harness.estimateSize({ photoSize: 'small', level: 'fast' });

    expect(harness.hooks.resizePhoto).not.toHaveBeenCalled();
  });

  it.each([1, 600])(
    'bounds its samples for 600 files with %d extensions',
    async (extensionCount) => {
      const names = Array.from(
        { length: 600 },
        (_, index) => `${index}.x${index % extensionCount}`,
      );
      const harness = createEngineHarness(Object.fromEntries(names.map((name) => [name, 'a'])));

      await harness.estimateSize();

      expect(countSamples(harness)).toBeLessThan(200);
    },
  );

  it('reuses its samples when another option changes', async () => {
    const harness = createEngineHarness({ 'a.txt': 'a'.repeat(100) });

    await harness.estimateSize();
    await harness.estimateSize({ password: 'secret', sizeLimitBytes: 1000 });

    expect(countSamples(harness)).toBe(1);
  });

  it('samples a file again after it changed', async () => {
    const harness = createEngineHarness({ 'a.txt': 'a'.repeat(100) });
    await harness.estimateSize();
    writeFileSync(harness.getSourcePath('a.txt'), 'edited');

    await harness.estimateSize();

    expect(countSamples(harness)).toBe(2);
  });

  it('counts a source that cannot be sampled at its full size', async () => {
    const harness = createEngineHarness({ 'a.bin': 'a'.repeat(10_000) });
    const manifest = await harness.createManifest();
    rmSync(harness.getSourcePath('a.bin'));

    expect((await harness.estimateSize({ manifest })).sizeBytes).toBeGreaterThan(10_000);
  });

  it('does not copy a very large content:// file for a sample', async () => {
    const harness = createEngineHarness({ 'a.log': 'a' }, { scheme: 'content' });
    const manifest = await harness.createManifest();
    manifest.files[0].source.sizeBytes = 1e9;

    await harness.estimateSize({ manifest });

    expect(harness.fileSystemCalls.map((call) => call.method)).not.toContain('copyFile');
  });

  it('lets a build that starts later finish first', async () => {
    const harness = createEngineHarness(createNumberedFiles(200, () => 'a'.repeat(100)));
    const manifest = await harness.createManifest();
    const barrier = createBarrier();
    harness.hooks.zipFiles = (request, zipFiles) =>
      barrier.waitForRelease().then(() => zipFiles(request));
    const estimate = harness.estimateSize({ manifest });
    await barrier.reached;

    const build = harness.buildArchives({
      manifest: { ...manifest, files: manifest.files.slice(0, 1) },
    });
    barrier.release();

    expect(await Promise.race([estimate, build])).toHaveProperty('archives');
    await estimate;
  });

  it('leaves no file', async () => {
    const harness = createEngineHarness({ 'a.txt': 'a', 'b.jpg': 'photo' }, { scheme: 'content' });
    harness.hooks.resizePhoto = async () => 'x';

    await harness.estimateSize({ photoSize: 'small' });

    expect(harness.listStoredFiles()).toEqual([]);
  });

  it('rejects when it is cancelled', async () => {
    const harness = createEngineHarness({ 'a.txt': 'a' });
    const controller = new AbortController();
    harness.hooks.zipFiles = () => controller.abort();

    await expect(harness.estimateSize({ signal: controller.signal })).rejects.toMatchObject({
      code: 'CANCELLED',
    });
  });
});
