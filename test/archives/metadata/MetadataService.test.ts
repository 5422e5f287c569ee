import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  editMetadata,
  extractArchive,
  getArchivePath,
  readArchive,
  reloadArchive,
  shareArchive,
} from '../../support/archives';
import { launchDevice } from '../../support/launchDevice';
import { buildArchive, buyProduct, stageDirectory } from '../../support/scenarios';

const FILES = { 'Day 1/b.txt': 'b'.repeat(500), 'a.txt': 'a'.repeat(500) };
const ORIGINAL_DATE = new Date('2020-05-04T12:00:00Z');

let device;
let archive;

beforeEach(async () => {
  device = await launchDevice();
  await buyProduct(device, 'unlimited_lifetime');
  for (const [path, content] of Object.entries(FILES)) {
    const { uri } = device.writeFile(`Trip/${path}`, content);
    fs.utimesSync(fileURLToPath(uri), ORIGINAL_DATE, ORIGINAL_DATE);
  }
  await stageDirectory(device, 'Trip');
  archive = await buildArchive(device);
});

async function readEntryTimes() {
  const { entries } = await readArchive(device, archive);
  return entries.map(({ lastModDate }) => lastModDate.getTime());
}

describe('editMetadata', () => {
  it('writes a comment in any script to the ZIP and its record', async () => {
    const comment = "Bob's 写真\nمرحبا 📦";

    await editMetadata(device, archive, { comment });
    await device.launchApp();

    expect((await readArchive(device, archive)).comment).toBe(comment);
    expect(reloadArchive(device, archive).comment).toBe(comment);
  });

  it('accepts a comment of 65,535 bytes', async () => {
    await editMetadata(device, archive, { comment: '語'.repeat(21_845) });

    expect((await readArchive(device, archive)).comment).toHaveLength(21_845);
  });

  it('renames files and directories in the ZIP', async () => {
    await editMetadata(device, archive, { renames: { 'Day 1': '一日目', 'Day 1/b.txt': 'c.txt' } });

    expect(await extractArchive(device, archive)).toEqual({
      '一日目/c.txt': FILES['Day 1/b.txt'],
      'a.txt': FILES['a.txt'],
    });
  });

  it('swaps two names in one edit', async () => {
    await editMetadata(device, archive, { renames: { 'Day 1': 'a.txt', 'a.txt': 'Day 1' } });

    expect(await extractArchive(device, archive)).toEqual({
      'a.txt/b.txt': FILES['Day 1/b.txt'],
      'Day 1': FILES['a.txt'],
    });
  });

  it('renames an entry again by its new path', async () => {
    await editMetadata(device, archive, { renames: { 'a.txt': 'y.txt' } });

    await editMetadata(device, archive, { renames: { 'y.txt': 'z.txt' } });

    expect(await extractArchive(device, archive)).toMatchObject({ 'z.txt': FILES['a.txt'] });
  });

  it("keeps the build's rename warning pointing at its entry", async () => {
    device.writeFile('Trip/10:30.txt', 'c');
    const renamedArchive = await buildArchive(device);

    await editMetadata(device, renamedArchive, { renames: { '10_30.txt': 'Meeting.txt' } });

    expect(await device.services.archiveService.readWarnings(renamedArchive.id)).toEqual([
      { path: '10:30.txt', reason: 'renamed', renamedPath: 'Meeting.txt' },
    ]);
  });

  it('sets every time to now', async () => {
    const nowMs = Math.ceil(Date.now() / 2000) * 2000;
    jest.spyOn(Date, 'now').mockReturnValue(nowMs);

    await editMetadata(device, archive, { timestampPolicy: 'now' });

    expect(await readEntryTimes()).toEqual([nowMs, nowMs]);
  });

  it('restores the original times after they were set to now', async () => {
    await editMetadata(device, archive, { timestampPolicy: 'now', renames: { 'a.txt': 'z.txt' } });

    await editMetadata(device, archive, { timestampPolicy: 'original' });

    expect(await readEntryTimes()).toEqual([ORIGINAL_DATE.getTime(), ORIGINAL_DATE.getTime()]);
  });

  it('edits a protected archive without its password', async () => {
    const protectedArchive = await buildArchive(device, { compression: { password: 'secret' } });
    await device.launchApp();

    await editMetadata(device, protectedArchive, { renames: { 'a.txt': 'z.txt' } });

    expect(await readArchive(device, protectedArchive, 'secret')).toMatchObject({
      entries: [{ encrypted: true }, { encrypted: true }],
      files: { 'z.txt': FILES['a.txt'] },
    });
  });

  it('does not recompress', async () => {
    const zipFiles = jest.spyOn(device.adapters.nativeZip, 'zipFiles');

    await editMetadata(device, archive, { comment: 'Comment' });

    expect(zipFiles).not.toHaveBeenCalled();
  });

  it('keeps the unlock state', async () => {
    await shareArchive(device, archive);

    await editMetadata(device, archive, { comment: 'Comment' });

    expect(reloadArchive(device, archive)).toMatchObject({
      unlockedBy: 'unlimited',
      exportedCount: 1,
    });
  });

  it.each([
    ['a comment of 65,536 bytes', { comment: `${'語'.repeat(21_845)}a` }],
    ['a name that leaves the archive', { renames: { 'a.txt': '../a.txt' } }],
    ['a clashing name', { renames: { 'a.txt': 'DAY 1' } }],
    ['an unknown path', { renames: { 'other.txt': 'z.txt' } }],
  ])('refuses %s and leaves the archive as it was', async (_input, edit) => {
    await expect(editMetadata(device, archive, edit)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
    expect(reloadArchive(device, archive)).toEqual(archive);
  });

  it('refuses an edit without the space for a second copy', async () => {
    jest
      .spyOn(device.adapters.fileSystem, 'getFreeSpaceBytes')
      .mockResolvedValue(archive.sizeBytes - 1);

    await expect(editMetadata(device, archive)).rejects.toMatchObject({
      code: 'NOT_ENOUGH_STORAGE',
    });
  });

  it('reports a damaged file', async () => {
    fs.writeFileSync(getArchivePath(device, archive), Buffer.alloc(archive.sizeBytes));

    await expect(editMetadata(device, archive)).rejects.toMatchObject({ code: 'ARCHIVE_CORRUPT' });
  });
});
