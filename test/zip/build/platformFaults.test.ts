import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { PlatformError } from '@/platform/PlatformError';

import { createFixtureHarness, readFixture } from '../../support/zip/batchArchiveFixtures';
import { createRandomContent, createTextContent } from '../../support/zip/content';
import { createEngineHarness } from '../../support/zip/createEngineHarness';
import { extractFiles } from '../../support/zip/readZip';

const IOS_ARCHIVE = readFixture('ios-level6.zip');

const NATIVE_FAULTS = [
  {
    fault: 'a rejected native call',
    code: 'NATIVE_ZIP_FAILED',
    createHarness() {
      const harness = createEngineHarness({ 'a.txt': 'a', 'b.txt': 'b' });
      harness.hooks.zipFiles = () =>
        Promise.reject(new PlatformError('NATIVE_ZIP_FAILED', 'unable to zip'));
      return harness;
    },
  },
  {
    fault: 'a truncated batch archive reported as success',
    code: 'COMPRESSOR_OUTPUT_INVALID',
    createHarness: () => createFixtureHarness(IOS_ARCHIVE.subarray(0, 2000)),
  },
  {
    fault: 'a write lost inside a batch archive',
    code: 'COMPRESSOR_OUTPUT_INVALID',
    createHarness: () =>
      createFixtureHarness(
        Buffer.concat([IOS_ARCHIVE.subarray(0, 1000), IOS_ARCHIVE.subarray(1500)]),
      ),
  },
  {
    fault: 'a truncated entry of a readable source',
    code: 'COMPRESSOR_OUTPUT_INVALID',
    createHarness() {
      const harness = createFixtureHarness(IOS_ARCHIVE);
      writeFileSync(harness.getSourcePath('2-empty.txt'), 'bytes that the entry lacks');
      return harness;
    },
  },
  {
    fault: 'an archive that the disk truncated',
    code: 'VERIFICATION_FAILED',
    createHarness: () => createDamagingHarness((path) => truncateSync(path, 50)),
  },
  {
    fault: 'an archive in which the disk changed a name',
    code: 'VERIFICATION_FAILED',
    createHarness: () =>
      createDamagingHarness((path) =>
        writeFileSync(path, readFileSync(path, 'latin1').replaceAll('a.txt', 'b.txt'), 'latin1'),
      ),
  },
];

function createDamagingHarness(damageFile) {
  const harness = createEngineHarness({ 'a.txt': 'a' });
  harness.hooks.beforeFileSystemCall = ({ method, uri }) => {
    if (method === 'close' && uri.startsWith(harness.fileSystem.documentDirectoryUri))
      damageFile(fileURLToPath(uri));
  };
  return harness;
}

describe.each(NATIVE_FAULTS)('$fault', ({ code, createHarness }) => {
  it(`fails the build with ${code}`, async () => {
    await expect(createHarness().buildArchives()).rejects.toMatchObject({ code });
  });

  it('is reported as STORAGE_FULL when the disk is full', async () => {
    const harness = createHarness();
    harness.hooks.getFreeSpaceBytes = () => 0;

    await expect(harness.buildArchives()).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  });
});

describe('a failed copy of a content:// source', () => {
  it.each([
    ['STORAGE_FULL', 1e12],
    ['IO_FAILED', 0],
  ])('with %s and %d free bytes is a full disk, not a warning', async (code, freeBytes) => {
    const harness = createEngineHarness({ 'a.txt': 'a' }, { scheme: 'content' });
    harness.hooks.getFreeSpaceBytes = () => freeBytes;
    harness.hooks.beforeFileSystemCall = ({ method }) => {
      if (method === 'copyFile') throw new PlatformError(code, method);
    };

    await expect(harness.buildArchives()).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  });
});

describe("a purge of the engine's own copy of a source", () => {
  it('fails the build instead of reporting the source as missing', async () => {
    const files = { 'a.txt': 'a'.repeat(100), 'b.bin': createRandomContent(100) };
    const harness = createEngineHarness(files, { scheme: 'content' });
    harness.hooks.beforeFileSystemCall = ({ method, uri }) => {
      if (method === 'openReader' && uri.endsWith('.copy')) rmSync(fileURLToPath(uri));
    };

    await expect(harness.buildArchives()).rejects.toMatchObject({ code: 'FILE_NOT_FOUND' });
  });
});

describe.each([
  ['file', 'IO_FAILED'],
  ['content', 'IO_FAILED'],
  ['content', 'STORAGE_FULL'],
])('with %s:// sources, %s at any one file-system call', (scheme, code) => {
  const files = {
    'a.txt': createTextContent(3000),
    'b.bin': createRandomContent(2000),
    'c.jpg': createRandomContent(2000, 1),
  };

  /** Returns what the build left behind, and whether it reached the call that fails. */
  async function buildWithFault(callIndex) {
    const harness = createEngineHarness(files, { scheme });
    const manifest = await harness.createManifest();
    let callCount = 0;
    harness.hooks.beforeFileSystemCall = ({ method }) => {
      if (callCount++ === callIndex) throw new PlatformError(code, method);
    };
    const output = await harness
      .buildArchives({ manifest, sizeLimitBytes: 4500 })
      .catch((error) => ({ error }));
    return { ...output, storedFiles: harness.listStoredFiles(), hasFaulted: callCount > callIndex };
  }

  async function expectConsistentOutcome({ error, archives = [], warnings, storedFiles }) {
    expect(storedFiles).toHaveLength(archives.length);
    if (error) return expect(error.code).toBe(code);
    const extractedParts = await Promise.all(archives.map((archive) => extractFiles(archive)));
    const reportedFiles = warnings.map(({ path }) => ({ [path]: files[path] }));
    expect(Object.assign({}, ...extractedParts, ...reportedFiles)).toEqual(files);
  }

  it('gives valid archives with every omission listed, or that error and no file', async () => {
    for (let callIndex = 0, hasFaulted = true; hasFaulted; callIndex += 1) {
      const outcome = await buildWithFault(callIndex);
      await expectConsistentOutcome(outcome);
      hasFaulted = outcome.hasFaulted;
    }
  });
});
