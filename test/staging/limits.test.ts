import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { times } from 'remeda';

import { launchDevice } from '../support/launchDevice';
import { stageDirectory } from '../support/scenarios';
import { getStagedItems, writePickerCopy } from '../support/staging';
import { createFileNode } from '../support/zip/sourceNodes';

const GIGABYTE = 1_000_000_000;

let device;
let stagingService;

beforeEach(async () => {
  device = await launchDevice();
  ({ stagingService } = device.services);
});

/** Stages originals that exist only as the picker's report of their sizes. */
function stageReportedSizes(sizes) {
  const files = sizes.map((sizeBytes, index) => ({
    ...createFileNode(`${index}.bin`, sizeBytes),
    isAppCopy: false,
    assetId: null,
  }));
  return stagingService.addFiles(files, 'file');
}

function stageReportedDirectory(fileCount) {
  const children = times(fileCount, (index) => createFileNode(`${index}.txt`));
  jest.spyOn(device.adapters.fileSystem, 'listDirectory').mockResolvedValue(children);
  return stageDirectory(device, 'Many');
}

async function expectCopyIsRefused(sizeBytes, code) {
  const previousItems = getStagedItems(device);
  const copy = writePickerCopy(device, 'video.mov', 'video', { sizeBytes });

  await expect(stagingService.addFiles([copy], 'photo')).rejects.toMatchObject({ code });
  expect(getStagedItems(device)).toBe(previousItems);
  expect(device.listAppFiles()).toEqual([]);
}

describe('staging limits', () => {
  it('accepts 2,000 rows, of which a directory is one', async () => {
    await stageDirectory(device, 'Trip', { 'a.txt': 'a', 'b.txt': 'b' });

    await stageReportedSizes(times(1999, () => 1));

    expect(getStagedItems(device)).toHaveLength(2000);
  });

  it('refuses row 2,001', async () => {
    await stageReportedSizes(times(2000, () => 1));

    await expectCopyIsRefused(1, 'TOO_MANY_ITEMS');
  });

  it('accepts a file of one byte under 4 GB', async () => {
    expect(await stageReportedSizes([4 * GIGABYTE - 1])).toBe(1);
  });

  it('refuses a file of exactly 4 GB', async () => {
    await expectCopyIsRefused(4 * GIGABYTE, 'FILE_TOO_LARGE');
  });

  it('accepts a total of exactly 4 GB', async () => {
    expect(await stageReportedSizes([3 * GIGABYTE, GIGABYTE])).toBe(2);
  });

  it('refuses a total of one byte over 4 GB', async () => {
    await stageReportedSizes([3 * GIGABYTE, GIGABYTE]);

    await expectCopyIsRefused(1, 'TOTAL_TOO_LARGE');
  });

  it('counts the files inside a directory towards the total', async () => {
    await stageDirectory(device, 'Trip', { 'Day 1/a.txt': 'aa' });

    await expectCopyIsRefused(4 * GIGABYTE - 1, 'TOTAL_TOO_LARGE');
  });

  it('accepts a directory of 65,534 files', async () => {
    await stageReportedDirectory(65_534);

    expect(getStagedItems(device)[0].fileCount).toBe(65_534);
  });

  it('refuses a directory of 65,535 files', async () => {
    await expect(stageReportedDirectory(65_535)).rejects.toMatchObject({
      code: 'TOO_MANY_ENTRIES',
    });
  });

  it('accepts 64 directory levels', async () => {
    await stageDirectory(device, 'Deep', { [`${'d/'.repeat(63)}a.txt`]: 'a' });

    expect(getStagedItems(device)[0].fileCount).toBe(1);
  });

  it('refuses 65 directory levels', async () => {
    const addition = stageDirectory(device, 'Deep', { [`${'d/'.repeat(64)}a.txt`]: 'a' });

    await expect(addition).rejects.toMatchObject({ code: 'DIRECTORY_TOO_DEEP' });
  });

  it('refuses a directory that contains a link to itself', async () => {
    const directory = device.writeDirectory('Cycle');
    const directoryPath = fileURLToPath(directory.uri);
    fs.symlinkSync(directoryPath, path.join(directoryPath, 'link'), 'junction');

    await expect(stagingService.addDirectory(directory)).rejects.toMatchObject({
      code: 'DIRECTORY_TOO_DEEP',
    });
  });
});
