import {
  deleteArchive,
  editMetadata,
  listArchives,
  readArchive,
  shareArchive,
} from '../support/archives';
import { buildArchive, buyProduct, stageFiles } from '../support/scenarios';
import { describeFaultTolerance } from './support/describeFaultTolerance';

const getNewestArchive = (device) => listArchives(device)[0];

describeFaultTolerance('a metadata edit', {
  async setUp(device) {
    await stageFiles(device, { 'old.txt': 'content' });
    await buyProduct(device, 'credit_single');
    await shareArchive(device, await buildArchive(device));
    await buyProduct(device, 'unlimited_lifetime');
  },
  runOperation: (device) =>
    editMetadata(device, getNewestArchive(device), {
      comment: 'Edited',
      renames: { 'old.txt': 'new.txt' },
    }),
  async expectOutcome(device) {
    const archive = getNewestArchive(device);
    const { comment, files } = await readArchive(device, archive);
    expect(archive).toMatchObject({ status: 'ready', unlockedBy: 'credit', comment });
    expect(files).toEqual({ [comment === 'Edited' ? 'new.txt' : 'old.txt']: 'content' });
  },
  expectAfterFailure(device, error) {
    expect(getNewestArchive(device).comment).toBe(error ? '' : 'Edited');
  },
});

describeFaultTolerance('a deletion', {
  async setUp(device) {
    await buyProduct(device, 'credit_single');
    await buildArchive(device, { name: 'Kept' });
    await buildArchive(device, { name: 'Deleted' });
  },
  runOperation: (device) => deleteArchive(device, getNewestArchive(device)),
  expectOutcome(device) {
    expect(listArchives(device).at(-1)).toMatchObject({ name: 'Kept.zip', status: 'ready' });
  },
  expectAfterFailure(device, error) {
    expect(listArchives(device)).toHaveLength(error.code === 'ARCHIVE_FILE_NOT_DELETED' ? 1 : 2);
  },
});
