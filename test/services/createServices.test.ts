import fs from 'node:fs';

import { extractArchive, listArchives } from '../support/archives';
import { failDatabaseCalls, restoreDatabase } from '../support/databaseFaults';
import { createSqliteAdapter, launchDevice } from '../support/launchDevice';
import { buildArchive, buyProduct, getCredits, stageFiles } from '../support/scenarios';
import { getStagedItems, writePickerCopy } from '../support/staging';
import { TestDevice } from '../support/TestDevice';

describe('createServices', () => {
  it('starts a fresh install with no items, archives or credits', async () => {
    const device = await launchDevice();

    expect([getStagedItems(device), listArchives(device), getCredits(device)]).toEqual([[], [], 0]);
  });

  it('lists a built archive unchanged after a relaunch', async () => {
    const device = await launchDevice();
    const archive = await buildArchive(device);

    await device.launchApp();

    expect(listArchives(device)).toEqual([{ ...archive, status: 'ready' }]);
  });

  it('starts with an empty Staging when its snapshot cannot be read', async () => {
    const device = await launchDevice();
    await stageFiles(device, { 'a.txt': 'a' });
    failDatabaseCalls('getLocal');

    await device.launchApp();

    expect(device.services.stagingService.state).toMatchObject({ items: [], isRestoring: false });
  });
});

describe('when an update moves the app container', () => {
  async function moveContainer(device) {
    const movedDevice = new TestDevice(createSqliteAdapter);
    fs.cpSync(device.rootPath, movedDevice.rootPath, { recursive: true });
    await device.dispose();
    await movedDevice.launchApp();
    return movedDevice;
  }

  it('still finds each archive', async () => {
    const device = await launchDevice();
    const archive = await buildArchive(device);

    const { services } = await moveContainer(device);

    await expect(services.archiveService.assertUsable(archive.id)).resolves.toBeUndefined();
  });

  it('still finds each staged copy', async () => {
    const device = await launchDevice();
    await device.services.stagingService.addFiles([writePickerCopy(device, 'a.txt', 'a')], 'file');

    const movedDevice = await moveContainer(device);

    expect(await extractArchive(movedDevice, await buildArchive(movedDevice))).toEqual({
      'a.txt': 'a',
    });
  });
});

describe('when the database fails to open', () => {
  it('rejects although no query ever settles, as on iOS', async () => {
    const device = new TestDevice(({ schema, onSetUpError }) => {
      queueMicrotask(() => onSetUpError(new Error('file is not a database')));
      return { schema, query: () => {} };
    });

    await expect(device.launchApp()).rejects.toMatchObject({ code: 'DATABASE_OPEN_FAILED' });
  });

  it('leaves the stored data for the next launch', async () => {
    const device = await launchDevice();
    await buyProduct(device, 'credit_single');
    await stageFiles(device, { 'a.txt': 'a' });
    const archive = await buildArchive(device);
    failDatabaseCalls('query');
    await expect(device.launchApp()).rejects.toMatchObject({ code: 'DATABASE_OPEN_FAILED' });

    restoreDatabase();
    await device.launchApp();

    expect(getCredits(device)).toBe(1);
    expect(await extractArchive(device, archive)).toEqual({ 'a.txt': 'a' });
  });
});
