import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  createFixtureHarness,
  FIXTURE_FILES,
  readFixture,
} from '../../support/zip/batchArchiveFixtures';
import { createRandomContent } from '../../support/zip/content';
import { createEngineHarness } from '../../support/zip/createEngineHarness';
import { extractFiles, readLocalHeaders, readZip } from '../../support/zip/readZip';

const UTF8_FLAG = 0x0800;

async function buildArchive(files, harnessOptions) {
  return (await createEngineHarness(files, harnessOptions).buildArchives()).archive;
}

async function buildEntry(files) {
  return (await readZip(await buildArchive(files))).entries[0];
}

async function buildEntryModifiedAt(modifiedAtMs) {
  const harness = createEngineHarness({ 'a.txt': 'a' });
  const manifest = await harness.createManifest();
  manifest.files[0].source.modifiedAtMs = modifiedAtMs;
  const { archive } = await harness.buildArchives({ manifest });
  return (await readZip(archive)).entries[0];
}

describe('names', () => {
  it.each(['file', 'content'])(
    'keep URI characters and any script through %s://',
    async (scheme) => {
      const files = { 'a b/#1 %20 [1] +.txt': 'a', '世界.txt': 'b', '🎉/100%': 'c' };

      expect(await extractFiles(await buildArchive(files, { scheme }))).toEqual(files);
    },
  );

  it('are NFC', async () => {
    expect((await buildEntry({ 'e\u0301.txt': 'a' })).filename).toBe('\u00e9.txt');
  });

  it('have the UTF-8 flag, and no other, in the local header', async () => {
    const archive = await buildArchive({ '世界.txt': 'a' });

    expect(readLocalHeaders(archive)).toEqual([{ name: '世界.txt', flags: UTF8_FLAG }]);
  });

  it('have the UTF-8 flag in the central header', async () => {
    expect((await buildEntry({ '世界.txt': 'a' })).filenameUTF8).toBe(true);
  });
});

describe('entries', () => {
  it.each([
    ['an empty file', { 'a.txt': '' }],
    ['an empty directory', { 'a/': '' }],
    ['a file that deflate enlarges', { 'a.bin': createRandomContent(1000) }],
  ])('use method 0 without ZIP64 for %s', async (_, files) => {
    const entry = await buildEntry(files);

    expect([entry.compressionMethod, Boolean(entry.zip64)]).toEqual([0, false]);
  });

  it('give a file the Unix mode 644', async () => {
    expect((await buildEntry({ a: '' })).externalFileAttributes >>> 16).toBe(0o100644);
  });

  it('give a directory the Unix mode 755 and the DOS directory attribute', async () => {
    expect((await buildEntry({ 'a/': '' })).externalFileAttributes).toBe((0o040755 << 16) | 0x10);
  });

  it('are reported as an independent reader finds them', async () => {
    const archive = await buildArchive({ 'a.txt': 'a'.repeat(1000), 'b/': '' });

    const { entries } = await readZip(archive);

    expect(archive).toMatchObject({
      sizeBytes: statSync(fileURLToPath(archive.uri)).size,
      sourceBytes: 1000,
      entries: [
        {
          path: 'a.txt',
          isDirectory: false,
          originalBytes: 1000,
          compressedBytes: entries[0].compressedSize,
        },
        { path: 'b', isDirectory: true, originalBytes: 0, compressedBytes: 0 },
      ],
    });
  });
});

describe('times', () => {
  const noonInNewYorkMs = Date.parse('2024-07-01T12:00:00-04:00');

  it('are local in the DOS field', async () => {
    const { rawLastModDate } = await buildEntryModifiedAt(noonInNewYorkMs);

    expect((rawLastModDate >>> 11) & 0x1f).toBe(12);
  });

  it.each([noonInNewYorkMs + 1000, 86_400_000])(
    'are UTC in the extended timestamp: %d',
    async (timeMs) => {
      expect((await buildEntryModifiedAt(timeMs)).lastModDate.getTime()).toBe(timeMs);
    },
  );

  it('before 1980 are clamped in the DOS field', async () => {
    expect((await buildEntryModifiedAt(0)).rawLastModDate).toBe(0x00210000);
  });

  it('that are unknown become the time of the build', async () => {
    const startedAtSeconds = Math.floor(Date.now() / 1000);

    const { lastModDate } = await buildEntryModifiedAt(null);

    expect(lastModDate.getTime() / 1000).toBeGreaterThanOrEqual(startedAtSeconds);
  });
});

describe.each(['android-level0', 'android-level6', 'ios-level0', 'ios-level6'])(
  'from the batch archive %s',
  (fixtureName) => {
    const buildFromFixture = async () =>
      (await createFixtureHarness(readFixture(`${fixtureName}.zip`)).buildArchives()).archive;

    it('extracts byte for byte', async () => {
      expect(await extractFiles(await buildFromFixture())).toEqual(FIXTURE_FILES);
    });

    it('stores the files that did not shrink', async () => {
      const { entries } = await readZip(await buildFromFixture());

      expect(entries.slice(1).map((entry) => entry.compressionMethod)).toEqual([0, 0]);
    });

    it('has no data descriptor', async () => {
      const headers = readLocalHeaders(await buildFromFixture());

      expect(headers.map((header) => header.flags)).toEqual([UTF8_FLAG, UTF8_FLAG, UTF8_FLAG]);
    });
  },
);
