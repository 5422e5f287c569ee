import {
  deleteArchive,
  editMetadata,
  extractArchive,
  listArchives,
  readArchive,
  saveArchive,
  shareArchive,
} from '../support/archives';
import { interceptDatabase } from '../support/databaseFaults';
import { launchDevice } from '../support/launchDevice';
import { buildArchive, buyProduct, getCredits, stageFiles, startBuild } from '../support/scenarios';
import { clearStaging, writePickerCopy } from '../support/staging';
import { createBarrier } from '../support/zip/createBarrier';

let device;

const EDIT_AND_EXPORTS = [
  ['editing', (archive) => editMetadata(device, archive, { comment: 'Second' })],
  ['sharing', (archive) => shareArchive(device, archive)],
  ['saving', (archive) => saveArchive(device, archive, device.writeDirectory('Downloads'))],
];
const ALL_ACTIONS = [
  ...EDIT_AND_EXPORTS,
  ['deleting', (archive) => deleteArchive(device, archive)],
];

beforeEach(async () => {
  device = await launchDevice();
});

describe('a double tap', () => {
  it('on Build starts one job', async () => {
    await stageFiles(device, { 'a.txt': 'a' });

    const jobIds = await Promise.all([startBuild(device), startBuild(device)]);

    expect(listArchives(device).map(({ id }) => [id, id])).toEqual([jobIds]);
  });

  it('on Export opens one share sheet for one credit', async () => {
    const archive = await buildArchive(device);
    await buyProduct(device, 'credit_single');
    await buyProduct(device, 'credit_single');

    await Promise.allSettled([shareArchive(device, archive), shareArchive(device, archive)]);

    expect([device.sharedFiles.length, getCredits(device)]).toEqual([1, 1]);
  });

  it('on Buy makes one purchase', async () => {
    await Promise.all([buyProduct(device, 'credit_single'), buyProduct(device, 'credit_single')]);

    expect(getCredits(device)).toBe(1);
  });
});

describe('an archive in use', () => {
  beforeEach(() => buyProduct(device, 'unlimited_lifetime'));

  it.each(EDIT_AND_EXPORTS)('refuses %s while it is being built', async (_action, runAction) => {
    device.pauseCompression();
    const id = await startBuild(device);

    await expect(runAction({ id })).rejects.toMatchObject({ code: 'ARCHIVE_NOT_READY' });
  });

  it.each(ALL_ACTIONS)('refuses %s while it is being edited', async (_action, runAction) => {
    const archive = await buildArchive(device);
    const barrier = createBarrier();
    interceptDatabase('batch', barrier.waitForRelease);
    const edit = editMetadata(device, archive, { comment: 'First' });
    await barrier.reached;

    await expect(runAction(archive)).rejects.toMatchObject({ code: 'ARCHIVE_BUSY' });

    barrier.release();
    await edit;
    expect((await readArchive(device, archive)).comment).toBe('First');
  });

  it.each(ALL_ACTIONS)('refuses %s while its share sheet is open', async (_action, runAction) => {
    const archive = await buildArchive(device);
    const barrier = createBarrier();
    device.adapters.fileExporter.openShareSheet.mockImplementation(barrier.waitForRelease);
    shareArchive(device, archive);
    await barrier.reached;

    await expect(runAction(archive)).rejects.toMatchObject({ code: 'ARCHIVE_BUSY' });
  });
});

describe('Clear all during a running and a queued build', () => {
  beforeEach(async () => {
    const { buildService, stagingService } = device.services;
    await stagingService.addFiles([writePickerCopy(device, 'a.jpg', 'photo')], 'photo');
    device.pauseCompression();
    const jobIds = [await startBuild(device), await startBuild(device)];
    await clearStaging(device);
    device.resumeCompression();
    for (const jobId of jobIds) await buildService.waitForJob(jobId);
  });

  it('leaves both builds their copies', async () => {
    const contents = await Promise.all(
      listArchives(device).map((archive) => extractArchive(device, archive)),
    );

    expect(contents).toEqual([{ 'a.jpg': 'photo' }, { 'a.jpg': 'photo' }]);
  });

  it('deletes the copies after the last build', () => {
    expect(device.listAppFiles('cache')).toEqual([]);
  });
});
