import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { toContentUri } from '../../../dev/node/addContentProvider';
import {
  extractArchive,
  getArchivePath,
  listArchives,
  readWarningReasons,
  shareArchive,
} from '../../support/archives';
import { launchDevice } from '../../support/launchDevice';
import {
  buildArchive,
  buyProduct,
  createRule,
  stageDirectory,
  stageFiles,
  startBuild,
} from '../../support/scenarios';
import { deleteSource, getStagedNames } from '../../support/staging';

let device;

beforeEach(async () => {
  device = await launchDevice();
});

async function buildAndExtract(settings) {
  return extractArchive(device, await buildArchive(device, settings));
}

describe('a finished build', () => {
  it('records the real sizes and counts', async () => {
    await stageFiles(device, { 'a.txt': 'a'.repeat(1000), 'b.txt': 'b' });

    const archive = await buildArchive(device, { compression: { level: 'best' } });

    expect(archive).toMatchObject({
      status: 'ready',
      sizeBytes: fs.statSync(getArchivePath(device, archive)).size,
      originalBytes: 1001,
      entryCount: 2,
      compressionLevel: 'best',
      unlockedBy: 'none',
    });
  });

  it('keeps its entries for a free preview after a relaunch', async () => {
    const [{ modifiedAtMs }] = await stageFiles(device, { 'a.txt': 'abc' });
    const archive = await buildArchive(device);

    const { archiveService } = await device.launchApp();

    expect(await archiveService.readEntries(archive.id)).toEqual([
      { path: 'a.txt', isDirectory: false, originalBytes: 3, compressedBytes: 3, modifiedAtMs },
    ]);
  });

  it('ends with complete progress', async () => {
    await stageFiles(device, { 'a.txt': 'abc' });

    const { id } = await buildArchive(device);

    expect(device.services.buildService.findJob(id)).toMatchObject({
      status: 'ready',
      progress: { processedBytes: 3, totalBytes: 3 },
    });
  });

  it('leaves Staging as it was', async () => {
    await stageFiles(device, { 'a.txt': 'a' });

    await buildArchive(device);

    expect(getStagedNames(device)).toEqual(['a.txt']);
  });
});

describe('the archive name', () => {
  it.each(['写真 📦', 'تقرير', "#1 %20 [a]+ 'b'", '..'])(
    'reaches the share sheet as typed: %s',
    async (name) => {
      await buyProduct(device, 'credit_single');

      await shareArchive(device, await buildArchive(device, { name }));

      expect(device.sharedFiles).toMatchObject([{ name: `${name}.zip` }]);
    },
  );

  it.each(['한', '📦'])('may be 100 of %s', async (character) => {
    const name = character.repeat(100);

    expect(await buildArchive(device, { name })).toMatchObject({
      name: `${name}.zip`,
      status: 'ready',
    });
  });

  it('is numbered when it clashes in any letter case', async () => {
    await buildArchive(device, { name: 'Report' });

    expect((await buildArchive(device, { name: ' REPORT.zip' })).name).toBe('REPORT (2).zip');
  });
});

describe('the content', () => {
  it('is relative to a directory that is staged alone', async () => {
    await stageDirectory(device, 'Trip', { 'a.txt': 'a', 'Day 1/b.txt': 'b' });

    expect(await buildAndExtract()).toEqual({ 'a.txt': 'a', 'Day 1/b.txt': 'b' });
  });

  it('has each directory under its name beside other items, empty ones too', async () => {
    await stageDirectory(device, 'Trip', { 'a.txt': 'a' });
    await stageDirectory(device, 'Empty');

    expect(await buildAndExtract()).toEqual({ 'Trip/a.txt': 'a', 'Empty/': '' });
  });

  it('has the display names of content:// documents', async () => {
    const directory = device.writeDirectory('Trip', { '#1 %20 世界.txt': 'a' });
    await device.services.stagingService.addDirectory({
      ...directory,
      uri: toContentUri(directory.uri),
    });

    expect(await buildAndExtract()).toEqual({ '#1 %20 世界.txt': 'a' });
  });

  it('includes a file that was added to a directory after staging', async () => {
    await stageDirectory(device, 'Trip', { 'a.txt': 'a' });
    device.writeFile('Trip/b.txt', 'b');

    expect(await buildAndExtract()).toEqual({ 'a.txt': 'a', 'b.txt': 'b' });
  });

  it('is the latest version of a file that was edited after staging', async () => {
    await stageFiles(device, { 'a.txt': 'draft' });
    device.writeFile('a.txt', 'final version');

    expect(await buildAndExtract()).toEqual({ 'a.txt': 'final version' });
  });

  it('includes hidden files when skipHidden is off', async () => {
    await stageDirectory(device, 'Trip', { '.secret': 's', 'Thumbs.db': 't' });

    expect(await buildAndExtract({ skipHidden: false })).toEqual({
      '.secret': 's',
      'Thumbs.db': 't',
    });
  });
});

describe('a file that is left out', () => {
  async function expectOmissions(settings, expectedReasons) {
    const archive = await buildArchive(device, settings);
    expect(await extractArchive(device, archive)).toEqual({ 'a.txt': 'a' });
    expect(await readWarningReasons(device, archive)).toEqual(expectedReasons);
  }

  it('is reported as hidden for a dot name or a system metadata file', async () => {
    const paths = [
      '.secret',
      '.git/config',
      '__macosx/b',
      'THUMBS.DB',
      'ehthumbs.db',
      'Desktop.ini',
      '$Recycle.Bin/c',
      'System Volume Information/d',
    ];
    const hiddenFiles = Object.fromEntries(paths.map((path) => [path, 'hidden']));
    await stageDirectory(device, 'Trip', { 'a.txt': 'a', ...hiddenFiles });

    await expectOmissions({}, hiddenFiles);
  });

  it('is reported as not downloaded for an iCloud placeholder', async () => {
    await stageDirectory(device, 'Trip', { 'a.txt': 'a', '.b.pdf.icloud': 'placeholder' });

    await expectOmissions({}, { 'b.pdf': 'notDownloaded' });
  });

  it('is reported as missing when it vanished after staging', async () => {
    const files = await stageFiles(device, { 'a.txt': 'a', 'b.txt': 'b' });
    deleteSource(files[1]);
    deleteSource(await stageDirectory(device, 'Trip', { 'c.txt': 'c' }));

    await expectOmissions({}, { 'b.txt': 'missing', Trip: 'missing' });
  });

  it('is reported as excluded by the rule', async () => {
    await buyProduct(device, 'unlimited_lifetime');
    await stageFiles(device, { 'a.txt': 'a', 'b.pdf': 'b', 'c.txt': 'large' });
    const ruleId = await createRule(device, { includedExtensions: ['txt'], maxFileBytes: 1 });

    await expectOmissions({ ruleId }, { 'b.pdf': 'excludedByRule', 'c.txt': 'excludedByRule' });
  });

  it('fails the build when it was the only one', async () => {
    const [file] = await stageFiles(device, { 'a.txt': 'a' });
    deleteSource(file);

    expect(await buildArchive(device)).toMatchObject({
      status: 'failed',
      error: 'No readable files',
    });
  });
});

describe('a retry', () => {
  it('is refused once Staging holds other files', async () => {
    const [file] = await stageFiles(device, { 'a.txt': 'a' });
    deleteSource(file);
    const { id } = await buildArchive(device);

    await stageFiles(device, { 'unrelated.txt': 'b' });

    await expect(device.services.buildService.retryBuild(id)).rejects.toMatchObject({
      code: 'STAGING_CHANGED',
    });
  });
});

describe('a refused build', () => {
  it.each([
    ['an empty name', { name: ' ' }],
    ['a name of 101 characters', { name: 'a'.repeat(101) }],
    ['an empty password', { compression: { password: '' } }],
    ['a password outside ASCII', { compression: { password: 'pässword' } }],
  ])('leaves no record for %s', async (_input, settings) => {
    await expect(startBuild(device, settings)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
    expect(listArchives(device)).toEqual([]);
  });

  it('leaves no record when every file is hidden', async () => {
    await stageDirectory(device, 'Trip', { 'Day 1/.secret': 's' });

    await expect(startBuild(device)).rejects.toMatchObject({ code: 'NOTHING_TO_BUILD' });
    expect(listArchives(device)).toEqual([]);
  });

  it.each([
    [4_000_000_000, 'Each file must be under 4 GB'],
    [3_999_999_999, 'up to 4 GB in total'],
  ])(
    'compresses nothing when a directory has gained a file of %d bytes',
    async (sizeBytes, expected) => {
      const zipFiles = jest.spyOn(device.adapters.nativeZip, 'zipFiles');
      await stageDirectory(device, 'Trip', { 'a.txt': 'aa' });
      fs.truncateSync(fileURLToPath(device.writeFile('Trip/video.mov', '').uri), sizeBytes);

      expect((await buildArchive(device)).error).toContain(expected);
      expect(zipFiles).not.toHaveBeenCalled();
    },
  );
});
