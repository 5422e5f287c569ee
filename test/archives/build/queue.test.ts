import { setImmediate } from 'node:timers/promises';

import { extractArchive, listArchives } from '../../support/archives';
import { launchDevice } from '../../support/launchDevice';
import { buyProduct, expirePlan, stageFiles, startBuild } from '../../support/scenarios';
import { clearStaging } from '../../support/staging';

let device;
let buildService;

beforeEach(async () => {
  device = await launchDevice();
  ({ buildService } = device.services);
  device.pauseCompression();
});

async function startThreeBuilds() {
  return [await startBuild(device), await startBuild(device), await startBuild(device)];
}

async function getQueuedJobIds(jobIds) {
  // A job leaves the queue within microtasks of its turn.
  await setImmediate();
  return jobIds.filter((jobId) => buildService.findJob(jobId).progress.phase === 'queued');
}

async function finishBuilds(jobIds) {
  device.resumeCompression();
  await Promise.all(jobIds.map((jobId) => buildService.waitForJob(jobId)));
  return jobIds.map((jobId) => device.services.archiveService.getArchive(jobId));
}

describe('the build queue', () => {
  it('runs one build at a time without a plan', async () => {
    const jobIds = await startThreeBuilds();

    expect(await getQueuedJobIds(jobIds)).toEqual(jobIds.slice(1));
  });

  it('runs two builds at once with a plan, and the third waits', async () => {
    await buyProduct(device, 'unlimited_weekly');

    const jobIds = await startThreeBuilds();

    expect(await getQueuedJobIds(jobIds)).toEqual(jobIds.slice(2));
  });

  it('starts a waiting build as soon as a plan is bought', async () => {
    const jobIds = await startThreeBuilds();

    await buyProduct(device, 'unlimited_weekly');

    expect(await getQueuedJobIds(jobIds)).toEqual(jobIds.slice(2));
  });

  it('runs one build at a time again after the plan lapses', async () => {
    await buyProduct(device, 'unlimited_weekly');
    await expirePlan(device);

    const jobIds = await startThreeBuilds();

    expect(await getQueuedJobIds(jobIds)).toEqual(jobIds.slice(1));
  });

  it('starts the next build in order when the running one is cancelled', async () => {
    const jobIds = await startThreeBuilds();

    await buildService.cancelBuild(jobIds[0]);

    expect(await getQueuedJobIds(jobIds)).toEqual(jobIds.slice(2));
  });

  it('stores a waiting build with status building', async () => {
    await startThreeBuilds();

    expect(listArchives(device).map(({ status }) => status)).toEqual([
      'building',
      'building',
      'building',
    ]);
  });

  it('cancels a waiting build at once, and finishes the others', async () => {
    const jobIds = await startThreeBuilds();

    await buildService.cancelBuild(jobIds[1]);

    expect((await finishBuilds(jobIds)).map(({ status }) => status)).toEqual([
      'ready',
      'cancelled',
      'ready',
    ]);
  });

  it('continues after a failed build', async () => {
    jest.spyOn(device.adapters.fileSystem, 'moveFile').mockRejectedValueOnce(new Error('EIO'));

    const archives = await finishBuilds(await startThreeBuilds());

    expect(archives.map(({ status }) => status)).toEqual(['failed', 'ready', 'ready']);
  });

  it('gives concurrent builds distinct names', async () => {
    await buyProduct(device, 'unlimited_weekly');

    const archives = await finishBuilds(await startThreeBuilds());

    expect(archives.map(({ name }) => name)).toEqual([
      'Archive.zip',
      'Archive (2).zip',
      'Archive (3).zip',
    ]);
  });

  it('gives each of two concurrent builds the items that were staged at its start', async () => {
    await buyProduct(device, 'unlimited_weekly');
    await stageFiles(device, { 'a.txt': 'a' });
    const firstJobId = await startBuild(device);
    await clearStaging(device);
    await stageFiles(device, { 'b.txt': 'b' });

    const [first, second] = await finishBuilds([firstJobId, await startBuild(device)]);

    expect(await extractArchive(device, first)).toEqual({ 'a.txt': 'a' });
    expect(await extractArchive(device, second)).toEqual({ 'b.txt': 'b' });
  });

  it('holds a background lease for each build until it ends', async () => {
    const jobIds = await startThreeBuilds();
    expect(device.system.state.backgroundLeaseCount).toBe(3);

    await finishBuilds(jobIds);

    expect(device.system.state.backgroundLeaseCount).toBe(0);
  });
});
