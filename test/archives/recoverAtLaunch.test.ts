import { listArchives } from '../support/archives';
import { failDatabaseCalls, restoreDatabase } from '../support/databaseFaults';
import { launchDevice } from '../support/launchDevice';
import { startBuild } from '../support/scenarios';

let device;

beforeEach(async () => {
  device = await launchDevice();
});

/** Leaves a stored record with status `building`, as a killed process does. */
async function interruptBuild() {
  device.pauseCompression();
  const jobId = await startBuild(device);
  failDatabaseCalls();
  await device.services.buildService.cancelBuild(jobId);
  restoreDatabase();
}

describe('recoverAtLaunch', () => {
  it('marks an interrupted build as failed', async () => {
    await interruptBuild();

    await device.launchApp();

    expect(listArchives(device)).toMatchObject([
      { status: 'failed', error: 'The app was closed during the build' },
    ]);
  });

  it('starts the app when the disk is too full to save that status', async () => {
    await interruptBuild();
    failDatabaseCalls();

    await device.launchApp();

    expect(listArchives(device)).toMatchObject([{ status: 'failed' }]);
  });

  it.each([
    'cache/temporary/job/partial.zip',
    'documents/archives/orphan/a.zip',
    'cache/library/a.jpg',
  ])('deletes %s', async (filePath) => {
    const { fileSystem } = device.adapters;
    fileSystem.libraryCacheDirectoryUris = [`${fileSystem.cacheDirectoryUri}/library`];
    device.writeFile(`../app/${filePath}`, 'leftover');

    await device.launchApp();

    expect(device.listAppFiles()).toEqual([]);
  });

  it('keeps the rest of the document directory, where iOS has the database', async () => {
    device.writeFile('../app/documents/app.db', 'database');

    await device.launchApp();

    expect(device.listAppFiles('documents')).toEqual(['app.db']);
  });
});
