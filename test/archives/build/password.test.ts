import fs from 'node:fs';
import path from 'node:path';

import { PASSWORD_RETENTION_MS } from '@/archives/build/RetrySettings';
import { PlatformError } from '@/platform/PlatformError';

import { deleteArchive, extractArchive } from '../../support/archives';
import { launchDevice } from '../../support/launchDevice';
import { buildArchive, stageFiles } from '../../support/scenarios';
import { useFakeClock } from '../../support/useFakeClock';

const PASSWORD = ' correct "horse" 42 ';
const FILES = { 'a.txt': 'confidential text' };

let device;

beforeEach(async () => {
  device = await launchDevice();
  await stageFiles(device, FILES);
});

function buildProtectedArchive() {
  return buildArchive(device, { compression: { level: 'store', password: PASSWORD } });
}

function runFailingBuild() {
  const error = new PlatformError('NATIVE_ZIP_FAILED', `Native error that quotes ${PASSWORD}`);
  jest.spyOn(device.adapters.nativeZip, 'zipFiles').mockRejectedValueOnce(error);
  return buildProtectedArchive();
}

/** Searches the database file and all of the app's storage. */
function findFilesContaining(text) {
  return ['../database.db', ...device.listAppFiles()].filter((filePath) =>
    fs.readFileSync(path.join(device.rootPath, 'app', filePath)).includes(text),
  );
}

describe('a protected build', () => {
  it('opens with the password exactly as typed', async () => {
    const archive = await buildProtectedArchive();

    expect(await extractArchive(device, archive, PASSWORD)).toEqual(FILES);
    await expect(extractArchive(device, archive, PASSWORD.trim())).rejects.toThrow();
  });

  it('is marked as encrypted', async () => {
    expect((await buildProtectedArchive()).isEncrypted).toBe(true);
  });

  it.each([
    ['ready', buildProtectedArchive],
    ['failed', runFailingBuild],
  ])('stores neither the password nor plaintext when it ends as %s', async (status, runBuild) => {
    expect(await runBuild()).toMatchObject({ status });

    expect(findFilesContaining('horse')).toEqual([]);
    expect(findFilesContaining(FILES['a.txt'])).toEqual([]);
  });
});

describe('retrying a failed protected build', () => {
  it('protects the new archive with the same password', async () => {
    const { buildService } = device.services;

    const id = await buildService.retryBuild((await runFailingBuild()).id);
    await buildService.waitForJob(id);

    expect(await extractArchive(device, { id }, PASSWORD)).toEqual(FILES);
    await expect(extractArchive(device, { id })).rejects.toThrow();
  });

  it.each([
    ['the retention time has passed', () => jest.advanceTimersByTime(PASSWORD_RETENTION_MS)],
    ['its record is deleted', (archive) => deleteArchive(device, archive)],
  ])('finds the password gone once %s', async (_condition, discardPassword) => {
    useFakeClock();
    const archive = await runFailingBuild();

    await discardPassword(archive);

    await expect(device.services.buildService.retryBuild(archive.id)).rejects.toMatchObject({
      code: 'RETRY_EXPIRED',
    });
  });
});
