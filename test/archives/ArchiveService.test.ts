import { deleteArchive, listArchives, shareArchive } from '../support/archives';
import { launchDevice } from '../support/launchDevice';
import { buildArchive, buyProduct, getCredits, stageFiles } from '../support/scenarios';

let device;

beforeEach(async () => {
  device = await launchDevice();
});

describe('ArchiveService', () => {
  it('lists archives newest first', async () => {
    await buildArchive(device, { name: 'Older' });
    await buildArchive(device, { name: 'Newer' });

    expect(listArchives(device)).toMatchObject([{ name: 'Newer.zip' }, { name: 'Older.zip' }]);
  });

  it("deletes one archive's record and file, and keeps the others", async () => {
    const keptArchive = await buildArchive(device, { name: 'Kept' });

    await deleteArchive(device, await buildArchive(device));

    expect(listArchives(device)).toEqual([keptArchive]);
    expect(device.listAppFiles()).toEqual([expect.stringContaining('Kept.zip')]);
  });

  it('deletes the entries and warnings with the archive', async () => {
    const { archiveService } = device.services;
    await stageFiles(device, { 'a.txt': 'a', '.secret': 's' });
    const archive = await buildArchive(device);

    await deleteArchive(device, archive);

    expect(await archiveService.readEntries(archive.id)).toEqual([]);
    expect(await archiveService.readWarnings(archive.id)).toEqual([]);
  });

  it('refunds no credit for a deleted archive', async () => {
    const archive = await buildArchive(device);
    await buyProduct(device, 'credit_single');
    await shareArchive(device, archive);

    await deleteArchive(device, archive);

    expect(getCredits(device)).toBe(0);
  });

  it('says that an archive is already deleted', async () => {
    const archive = await buildArchive(device);
    await deleteArchive(device, archive);

    await expect(deleteArchive(device, archive)).rejects.toMatchObject({
      code: 'ARCHIVE_NOT_FOUND',
    });
  });
});
