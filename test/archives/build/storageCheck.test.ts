import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { toContentUri } from '../../../dev/node/addContentProvider';
import { listArchives } from '../../support/archives';
import { launchDevice } from '../../support/launchDevice';
import { buyProduct, startBuild } from '../../support/scenarios';
import { waitUntil } from '../../support/zip/waitUntil';

const STAGED_BYTES = 1_000_000_000;
const REQUIRED_BYTES = 1_100_000_000;
const NOT_ENOUGH_STORAGE = 'Not enough storage for this archive';

let device;
let zipFiles;

beforeEach(async () => {
  device = await launchDevice();
  device.pauseCompression();
  zipFiles = jest.spyOn(device.adapters.nativeZip, 'zipFiles');
});

function setFreeSpace(freeBytes) {
  jest.spyOn(device.adapters.fileSystem, 'getFreeSpaceBytes').mockResolvedValue(freeBytes);
}

function stageSparseVideo(mapUri = (uri) => uri) {
  const file = device.writeFile('video.mov', '');
  fs.truncateSync(fileURLToPath(file.uri), STAGED_BYTES);
  return device.services.stagingService.addFiles(
    [{ ...file, uri: mapUri(file.uri), sizeBytes: STAGED_BYTES }],
    'file',
  );
}

function startStoredBuild() {
  return startBuild(device, { compression: { level: 'store' } });
}

async function startRunningBuild() {
  const jobId = await startStoredBuild();
  await waitUntil(() => zipFiles.mock.calls.length > 0);
  return jobId;
}

describe('the storage check', () => {
  it('accepts exactly 1.1 times the staged total', async () => {
    await stageSparseVideo();
    setFreeSpace(REQUIRED_BYTES);

    await startRunningBuild();

    expect(listArchives(device)).toMatchObject([{ status: 'building' }]);
  });

  it('refuses one byte less before the build starts', async () => {
    await stageSparseVideo();
    setFreeSpace(REQUIRED_BYTES - 1);

    await expect(startStoredBuild()).rejects.toMatchObject({
      userMessage: NOT_ENOUGH_STORAGE,
      shortfallBytes: 1,
    });
    expect(listArchives(device)).toEqual([]);
  });

  it('counts the temporary copy of a content:// document', async () => {
    await stageSparseVideo(toContentUri);
    setFreeSpace(2 * STAGED_BYTES - 1);

    await expect(startStoredBuild()).rejects.toMatchObject({ userMessage: NOT_ENOUGH_STORAGE });
  });

  it('counts what a running build has yet to write', async () => {
    await buyProduct(device, 'unlimited_lifetime');
    await stageSparseVideo();
    setFreeSpace(2 * REQUIRED_BYTES - 1);
    await startRunningBuild();

    await expect(startStoredBuild()).rejects.toMatchObject({ shortfallBytes: 1 });
  });

  it('no longer counts a build that has ended', async () => {
    await stageSparseVideo();
    setFreeSpace(REQUIRED_BYTES);
    await device.services.buildService.cancelBuild(await startRunningBuild());

    await expect(startStoredBuild()).resolves.toEqual(expect.any(String));
  });

  it('runs again when a build leaves the queue', async () => {
    const { archiveService, buildService } = device.services;
    await stageSparseVideo();
    setFreeSpace(2 * REQUIRED_BYTES);
    const runningJobId = await startRunningBuild();
    const queuedJobId = await startStoredBuild();

    setFreeSpace(REQUIRED_BYTES - 1);
    await buildService.cancelBuild(runningJobId);
    await buildService.waitForJob(queuedJobId);

    expect(archiveService.getArchive(queuedJobId).error).toBe(NOT_ENOUGH_STORAGE);
  });
});
