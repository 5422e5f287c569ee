import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { createBuildPlan } from '@/archives/build/createBuildPlan';
import { estimatePlan } from '@/archives/build/estimatePlan';
import { PlatformError } from '@/platform/PlatformError';

import {
  extractArchive,
  getArchivePath,
  listArchives,
  readArchive,
  readWarningReasons,
} from '../../support/archives';
import { launchDevice } from '../../support/launchDevice';
import {
  buildArchive,
  buyProduct,
  createRule,
  stageDirectory,
  stageFiles,
} from '../../support/scenarios';
import { deleteSource, getStagedItems, writePickerCopy } from '../../support/staging';

const LIMITED = { level: 'store', sizeLimitBytes: 1000 };
/** One such file fits in a part, and two do not. */
const FITTING = 'x'.repeat(600);
const OVERSIZED = 'x'.repeat(1001);

let device;

beforeEach(async () => {
  device = await launchDevice();
});

/** Returns the result of `readValue` for each ready archive, by the archive's name. */
async function mapArchives(readValue) {
  const valuesByName = {};
  for (const archive of listArchives(device).filter(({ status }) => status === 'ready')) {
    valuesByName[archive.name] = await readValue(device, archive);
  }
  return valuesByName;
}

describe('a size limit', () => {
  it('makes numbered parts that each open alone', async () => {
    await stageFiles(device, { 'a.txt': FITTING, 'b.txt': FITTING });

    await buildArchive(device, { compression: LIMITED });

    expect(Object.entries(await mapArchives(extractArchive))).toEqual([
      ['Archive (1 of 2).zip', { 'a.txt': FITTING }],
      ['Archive (2 of 2).zip', { 'b.txt': FITTING }],
    ]);
  });

  it.each([
    [0, 1],
    [1, 2],
  ])('of %d bytes under the whole archive makes %d', async (shortfallBytes, expectedCount) => {
    await stageFiles(device, { 'a.txt': FITTING, 'b.txt': FITTING });
    const sizeLimitBytes = (await buildArchive(device)).sizeBytes - shortfallBytes;

    const { id } = await buildArchive(device, { compression: { sizeLimitBytes } });

    expect(device.services.archiveService.getJobArchives(id)).toHaveLength(expectedCount);
  });

  it('lists a rename on the part that holds the entry, and an omission on the first', async () => {
    await stageFiles(device, { 'a.txt': FITTING, 'b?.txt': FITTING, '.secret': 's' });

    await buildArchive(device, { compression: LIMITED });

    expect(await mapArchives(readWarningReasons)).toEqual({
      'Archive (1 of 2).zip': { '.secret': 'hidden' },
      'Archive (2 of 2).zip': { 'b?.txt': 'renamed' },
    });
  });

  it("lists a directory's rename once, on the first part that holds one of its files", async () => {
    await stageFiles(device, { 'a.txt': FITTING });
    await stageDirectory(device, 'What?', { 'b.txt': FITTING, 'c.txt': FITTING });

    await buildArchive(device, { compression: LIMITED });

    expect(Object.values(await mapArchives(readWarningReasons))).toEqual([
      {},
      { 'What?': 'renamed' },
      {},
    ]);
  });

  it('fails with the name of a file that cannot fit alone', async () => {
    await stageFiles(device, { 'a.txt': FITTING, 'large.txt': OVERSIZED });

    expect(await buildArchive(device, { compression: LIMITED })).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('large.txt'),
    });
  });

  it('leaves that file out when the user retries', async () => {
    const { buildService } = device.services;
    await stageFiles(device, { 'a.txt': FITTING, 'large.txt': OVERSIZED });
    const failedArchive = await buildArchive(device, { compression: LIMITED });

    await buildService.waitForJob(await buildService.retryBuild(failedArchive.id));

    expect(await mapArchives(readWarningReasons)).toEqual({
      'Archive.zip': { 'large.txt': 'overSizeLimit' },
    });
  });
});

describe('split by directory', () => {
  let ruleId;

  beforeEach(async () => {
    await buyProduct(device, 'unlimited_lifetime');
    ruleId = await createRule(device, { splitByDirectory: true, excludedExtensions: ['tmp'] });
    await stageDirectory(device, 'Docs', { 'a.txt': FITTING });
  });

  it('names each archive after its directory', async () => {
    await stageFiles(device, { 'b.txt': 'b' });

    await buildArchive(device, { ruleId });

    expect(await mapArchives(extractArchive)).toEqual({
      'Archive - Docs.zip': { 'a.txt': FITTING },
      'Archive.zip': { 'b.txt': 'b' },
    });
  });

  it('reports progress across all groups', async () => {
    await stageFiles(device, { 'b.txt': 'b' });

    const { id } = await buildArchive(device, { ruleId });

    expect(device.services.buildService.findJob(id).progress).toMatchObject({
      processedBytes: 601,
      processedFileCount: 2,
    });
  });

  it('estimates the archives and oversized files of all groups', async () => {
    const { ruleService, zipEngine } = device.services;
    await stageFiles(device, { 'b.txt': FITTING, 'c.txt': FITTING, 'large.txt': OVERSIZED });
    const sources = getStagedItems(device).map(({ source }) => source);
    const plan = await createBuildPlan(sources, {
      skipHidden: true,
      rule: ruleService.getUsableRule(ruleId),
    });
    const options = { ...LIMITED, photoSize: 'original', password: null };

    const estimate = await estimatePlan(zipEngine, plan, options, new AbortController().signal);

    expect(estimate).toMatchObject({ archiveCount: 3, oversizedFiles: [{ path: 'large.txt' }] });
  });

  it('turns a group whose files have all vanished into warnings', async () => {
    const [file] = await stageFiles(device, { 'b.txt': 'b' });
    deleteSource(file);

    await buildArchive(device, { ruleId });

    expect(await mapArchives(readWarningReasons)).toEqual({
      'Archive - Docs.zip': { 'b.txt': 'missing' },
    });
  });

  it('turns a first group that the user agreed to skip into warnings, and loses no other', async () => {
    const { uri } = device.writeFile('Docs/a.txt', OVERSIZED);
    device.writeFile('Docs/.secret', 's');
    await stageDirectory(device, 'Notes', { 'b.txt': 'b' });
    await stageFiles(device, { 'c.tmp': 'c' });

    await buildArchive(device, { ruleId, compression: LIMITED, skippableUris: [uri] });

    expect(await mapArchives(readWarningReasons)).toEqual({
      'Archive - Notes.zip': {
        'Docs/a.txt': 'overSizeLimit',
        'Docs/.secret': 'hidden',
        'c.tmp': 'excludedByRule',
      },
    });
  });

  it('fails with the cause when no group makes an archive', async () => {
    const files = [
      device.writeFile('Docs/a.txt', OVERSIZED),
      ...(await stageFiles(device, { 'b.txt': OVERSIZED })),
    ];

    const archive = await buildArchive(device, {
      ruleId,
      compression: LIMITED,
      skippableUris: files.map(({ uri }) => uri),
    });

    expect(archive.error).toContain('None of these files fits the size limit');
  });

  it('asks about the oversized files of all groups at once', async () => {
    await stageDirectory(device, 'Videos', { 'b.mov': OVERSIZED });
    await stageFiles(device, { 'c.mov': OVERSIZED });

    const { id } = await buildArchive(device, { ruleId, compression: LIMITED });

    expect(device.services.buildService.findJob(id).oversizedFiles).toMatchObject([
      { path: 'b.mov' },
      { path: 'c.mov' },
    ]);
  });

  it('fails as a whole when the disk fills in a later group', async () => {
    const [file] = await stageFiles(device, { 'b.txt': 'b' });
    const { nativeZip } = device.adapters;
    const { zipFiles } = nativeZip;
    nativeZip.zipFiles = async (request) => {
      if (request.sourceUris.includes(file.uri)) throw new PlatformError('STORAGE_FULL', 'ENOSPC');
      await zipFiles(request);
    };

    await buildArchive(device, { ruleId });

    expect(listArchives(device)).toMatchObject([{ status: 'failed' }]);
    expect(device.listAppFiles()).toEqual([]);
  });

  describe('with a size limit, smaller photos and a password', () => {
    const resizedPhoto = 'r'.repeat(600);
    const readProtectedArchive = (device, archive) => readArchive(device, archive, 'secret');

    beforeEach(async () => {
      device.adapters.images.resizePhoto.mockImplementation(
        async () => writePickerCopy(device, `${randomUUID()}.jpg`, resizedPhoto).uri,
      );
      await stageDirectory(device, 'Photos', {
        'b.jpg': OVERSIZED,
        'c.heic': OVERSIZED,
        'd.tmp': 'd',
      });
      await buildArchive(device, {
        ruleId,
        compression: { ...LIMITED, photoSize: 'small', password: 'secret' },
      });
    });

    it('holds every included file exactly once, encrypted', async () => {
      const entries = [{ encrypted: true }];

      expect(await mapArchives(readProtectedArchive)).toMatchObject({
        'Archive - Docs.zip': { entries, files: { 'a.txt': FITTING } },
        'Archive - Photos (1 of 2).zip': { entries, files: { 'b.jpg': resizedPhoto } },
        'Archive - Photos (2 of 2).zip': { entries, files: { 'c.jpg': resizedPhoto } },
      });
    });

    it('keeps each file on disk within the limit', () => {
      const sizes = listArchives(device).map(
        (archive) => fs.statSync(getArchivePath(device, archive)).size,
      );

      expect(Math.max(...sizes)).toBeLessThanOrEqual(LIMITED.sizeLimitBytes);
    });

    it("lists each warning on its own directory's part", async () => {
      expect(Object.values(await mapArchives(readWarningReasons))).toEqual([
        {},
        { 'd.tmp': 'excludedByRule' },
        { 'c.heic': 'renamed' },
      ]);
    });

    it('leaves no resized photo behind', () => {
      expect(device.listAppFiles('cache')).toEqual([]);
    });
  });
});
