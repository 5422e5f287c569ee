import { deleteArchive, extractArchive, listArchives } from '../../support/archives';
import {
  failDatabaseCalls,
  interceptDatabase,
  restoreDatabase,
} from '../../support/databaseFaults';
import { launchDevice } from '../../support/launchDevice';
import { stageFiles, startBuild } from '../../support/scenarios';
import { createBarrier } from '../../support/zip/createBarrier';
import { waitUntil } from '../../support/zip/waitUntil';

const CONTENT = 'x'.repeat(600);

let device;
let buildService;
let jobId;

// Each test starts with a two-part build that is paused in its first compression call.
beforeEach(async () => {
  device = await launchDevice();
  ({ buildService } = device.services);
  const zipFiles = jest.spyOn(device.adapters.nativeZip, 'zipFiles');
  device.pauseCompression();
  await stageFiles(device, { 'a.txt': CONTENT, 'b.txt': CONTENT });
  jobId = await startBuild(device, { compression: { level: 'store', sizeLimitBytes: 1000 } });
  await waitUntil(() => zipFiles.mock.calls.length > 0);
});

function expectCancelledWithoutFiles() {
  expect(buildService.findJob(jobId).status).toBe('cancelled');
  expect(listArchives(device)).toMatchObject([{ status: 'cancelled', error: null }]);
  expect(device.listAppFiles()).toEqual([]);
}

async function runDuringFinalCommit(startAction) {
  const barrier = createBarrier();
  interceptDatabase('batch', barrier.waitForRelease);
  device.resumeCompression();
  await barrier.reached;
  const completion = startAction();
  barrier.release();
  await completion;
}

describe('cancelBuild', () => {
  it('leaves no file without waiting for the native call', async () => {
    await buildService.cancelBuild(jobId);

    expectCancelledWithoutFiles();
  });

  it('leaves no part when the parts are already being moved into storage', async () => {
    const { fileSystem } = device.adapters;
    const { moveFile } = fileSystem;
    fileSystem.moveFile = (...uris) => {
      buildService.cancelBuild(jobId);
      return moveFile(...uris);
    };

    device.resumeCompression();
    await buildService.waitForJob(jobId);

    expectCancelledWithoutFiles();
  });

  it('leaves the whole job ready once its commit has begun', async () => {
    await runDuringFinalCommit(() => buildService.cancelBuild(jobId));

    const contents = await Promise.all(
      listArchives(device).map((part) => extractArchive(device, part)),
    );
    expect(contents).toEqual([{ 'a.txt': CONTENT }, { 'b.txt': CONTENT }]);
    expect(buildService.findJob(jobId).status).toBe('ready');
  });

  it('shows the build as cancelled although that status cannot be saved', async () => {
    failDatabaseCalls();

    await buildService.cancelBuild(jobId);

    expectCancelledWithoutFiles();
  });
});

describe('deleting a build', () => {
  function expectNoRecordOrFile() {
    expect([listArchives(device), device.listAppFiles()]).toEqual([[], []]);
  }

  it('cancels it first', async () => {
    await deleteArchive(device, { id: jobId });

    expectNoRecordOrFile();
  });

  it('deletes every part when its commit has already begun', async () => {
    await runDuringFinalCommit(() => deleteArchive(device, { id: jobId }));

    expectNoRecordOrFile();
  });

  it('works after its final status could not be saved', async () => {
    failDatabaseCalls();
    await buildService.cancelBuild(jobId);
    restoreDatabase();

    await deleteArchive(device, { id: jobId });

    expectNoRecordOrFile();
  });
});
