import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { toContentUri } from '../../dev/node/addContentProvider';
import { extractArchive, readWarningReasons } from '../support/archives';
import { failDatabaseCalls } from '../support/databaseFaults';
import { launchDevice } from '../support/launchDevice';
import { buildArchive, stageDirectory, stageFiles } from '../support/scenarios';
import {
  clearStaging,
  deleteSource,
  getStagedItems,
  getStagedNames,
  removeItems,
  writePickerCopy,
} from '../support/staging';

let device;
let stagingService;

beforeEach(async () => {
  device = await launchDevice();
  ({ stagingService } = device.services);
});

function stageCopy(name, content, fields) {
  return stagingService.addFiles([writePickerCopy(device, name, content, fields)], 'photo');
}

describe('adding', () => {
  it('lists items from every source in order, with their sizes', async () => {
    await stageCopy('a.jpg', '1');
    await stageFiles(device, { 'b.pdf': '22' });
    await stagingService.addFiles([writePickerCopy(device, 'c.mov', '333')], 'drop');
    await stageDirectory(device, 'Trip', { 'd.txt': '4444', 'Day 1/e.txt': '55555' });

    expect(getStagedItems(device)).toMatchObject([
      { displayName: 'a.jpg', sourceType: 'photo', sizeBytes: 1 },
      { displayName: 'b.pdf', sourceType: 'file', sizeBytes: 2 },
      { displayName: 'c.mov', sourceType: 'drop', sizeBytes: 3 },
      { displayName: 'Trip', sourceType: 'directory', sizeBytes: 9, fileCount: 2 },
    ]);
  });

  it('adds no row for a URI that is already staged', async () => {
    const files = await stageFiles(device, { 'a.txt': 'a' });

    expect(await stagingService.addFiles(files, 'file')).toBe(0);
  });

  it('keeps one row and one copy of a photo that is picked twice', async () => {
    await stageCopy('a.jpg', 'photo', { assetId: 'asset' });
    await stageCopy('a.jpg', 'photo', { assetId: 'asset' });

    expect(getStagedNames(device)).toEqual(['a.jpg']);
    expect(device.listAppFiles()).toHaveLength(1);
  });

  it('keeps both of two files with one name, size and picker URI', async () => {
    await stageCopy('a.txt', 'one');
    await stageCopy('a.txt', 'two');

    expect(await extractArchive(device, await buildArchive(device))).toEqual({
      'a.txt': 'one',
      'a (2).txt': 'two',
    });
  });

  it('keeps both of two overlapping additions', async () => {
    await Promise.all([stageCopy('a.jpg', 'a'), stageCopy('b.jpg', 'b')]);

    expect(getStagedNames(device).sort()).toEqual(['a.jpg', 'b.jpg']);
  });

  it('adds nothing and keeps no copy when one file of a selection is gone', async () => {
    const files = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => writePickerCopy(device, name, name));
    deleteSource(files[1]);

    await expect(stagingService.addFiles(files, 'photo')).rejects.toMatchObject({
      code: 'FILE_NOT_FOUND',
    });
    expect([getStagedItems(device), device.listAppFiles()]).toEqual([[], []]);
  });

  it('adds nothing and keeps no copy when the snapshot cannot be saved', async () => {
    failDatabaseCalls('setLocal');

    await expect(stageCopy('a.jpg', 'a')).rejects.toMatchObject({ code: 'DATABASE_WRITE_FAILED' });
    expect([getStagedItems(device), device.listAppFiles()]).toEqual([[], []]);
  });

  it('adds nothing when a directory scan is cancelled', async () => {
    const controller = new AbortController();
    const addition = stagingService.addDirectory(device.writeDirectory('Trip'), controller.signal);

    controller.abort();

    await expect(addition).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(getStagedItems(device)).toEqual([]);
  });
});

describe('removing', () => {
  it("deletes the app's copy", async () => {
    await stageCopy('a.jpg', 'a');

    await clearStaging(device);

    expect(device.listAppFiles()).toEqual([]);
  });

  it("keeps the user's original", async () => {
    const [file] = await stageFiles(device, { 'a.txt': 'a' });

    await clearStaging(device);

    expect(fs.readFileSync(fileURLToPath(file.uri), 'utf8')).toBe('a');
  });

  it('restores the row at its index on Undo, and keeps what was added meanwhile', async () => {
    await stageFiles(device, { 'a.txt': 'a', 'b.txt': 'b' });
    const { undoRemoval } = await removeItems(device, [getStagedItems(device)[0]]);
    await stageFiles(device, { 'c.txt': 'c' });

    await undoRemoval();

    expect(getStagedNames(device)).toEqual(['a.txt', 'b.txt', 'c.txt']);
  });

  it('keeps the copy when the confirmation follows Undo at once', async () => {
    await stageCopy('a.jpg', 'a');
    const { undoRemoval, confirmRemoval } = await removeItems(device, getStagedItems(device));

    await Promise.all([undoRemoval(), confirmRemoval()]);

    expect(await extractArchive(device, await buildArchive(device))).toEqual({ 'a.jpg': 'a' });
  });

  it('keeps the row and its copy when the snapshot cannot be saved', async () => {
    await stageCopy('a.jpg', 'a');
    failDatabaseCalls('setLocal');

    await expect(clearStaging(device)).rejects.toMatchObject({ code: 'DATABASE_WRITE_FAILED' });
    expect(await extractArchive(device, await buildArchive(device))).toEqual({ 'a.jpg': 'a' });
  });

  it('excludes a file inside a directory from the build, after a relaunch too', async () => {
    await stageDirectory(device, 'Trip', { 'a.txt': 'a', 'b.txt': 'b' });
    const [{ id, source }] = getStagedItems(device);
    await stagingService.removeSources([{ itemId: id, uri: source.children[1].uri }]);
    await device.launchApp();

    const archive = await buildArchive(device);

    expect(await extractArchive(device, archive)).toEqual({ 'a.txt': 'a' });
    expect(await readWarningReasons(device, archive)).toEqual({ 'b.txt': 'removedByUser' });
  });
});

describe('after a relaunch', () => {
  it('lists the same items', async () => {
    const document = device.writeFile('#1 %20 [a]+.pdf', 'pdf');
    await stagingService.addFiles(
      [document, { ...document, uri: toContentUri(document.uri) }],
      'file',
    );
    await stageCopy('a.jpg', 'a', { modifiedAtMs: 1000 });
    await stageDirectory(device, 'Trip', { 'b.txt': 'b' });
    const items = getStagedItems(device);

    await device.launchApp();

    expect(getStagedItems(device)).toEqual(items);
  });

  it.each([
    ['file', () => stageFiles(device, { 'a.txt': 'a' })],
    ['copy', () => stageCopy('a.jpg', 'a')],
    ['directory', () => stageDirectory(device, 'Trip', { 'a.txt': 'a' })],
  ])('marks the row of a %s that is gone', async (_kind, stageSource) => {
    await stageSource();
    deleteSource(getStagedItems(device)[0].source);

    await device.launchApp();

    expect(getStagedItems(device)).toMatchObject([{ source: { kind: 'missing' }, sizeBytes: 0 }]);
  });

  it('marks the row of a directory that has grown past a limit', async () => {
    await stageDirectory(device, 'Trip', { 'a.txt': 'a' });
    device.writeDirectory(`Trip${'/d'.repeat(64)}`);

    await device.launchApp();

    expect(getStagedItems(device)).toMatchObject([{ source: { kind: 'unreadable' } }]);
  });

  it('deletes the copy of a removal that was never confirmed', async () => {
    await stageCopy('a.jpg', 'a');
    await removeItems(device, getStagedItems(device));

    await device.launchApp();

    expect(device.listAppFiles()).toEqual([]);
  });
});
