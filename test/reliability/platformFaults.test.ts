import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { PlatformError } from '@/platform/PlatformError';

import { interceptFileSystem } from '../../dev/node/interceptFileSystem';
import {
  editMetadata,
  extractArchive,
  listArchives,
  readWarningReasons,
  reloadArchive,
  shareArchive,
} from '../support/archives';
import { failDatabaseCalls, restoreDatabase } from '../support/databaseFaults';
import { launchDevice } from '../support/launchDevice';
import { buildArchive, buyProduct, getCredits, stageFiles } from '../support/scenarios';
import { deleteSource } from '../support/staging';

const CONTENT = 'text '.repeat(100);

let device;
let files;

beforeEach(async () => {
  device = await launchDevice();
  files = await stageFiles(device, { 'a.txt': CONTENT, 'b.txt': CONTENT });
});

/** Replaces the next native call with `runCall(request, realZipFiles)`. */
function interceptNextCompression(runCall) {
  const { nativeZip } = device.adapters;
  const { zipFiles } = nativeZip;
  jest.spyOn(nativeZip, 'zipFiles').mockImplementationOnce((request) => runCall(request, zipFiles));
}

async function expectBuildToFail(expectedCause) {
  await buildArchive(device);
  expect(listArchives(device)).toMatchObject([
    { status: 'failed', error: expect.stringContaining(expectedCause) },
  ]);
  expect(device.listAppFiles()).toEqual([]);
}

describe('when the native side reports success', () => {
  it('for a truncated entry, the build fails', async () => {
    const truncatedFile = device.writeFile('truncated/b.txt', CONTENT.slice(0, 100));
    interceptNextCompression((request, zipFiles) =>
      zipFiles({ ...request, sourceUris: [files[0].uri, truncatedFile.uri] }),
    );

    await expectBuildToFail("couldn't be compressed completely");
  });

  it('for a truncated batch archive, the build fails', async () => {
    interceptNextCompression(async (request, zipFiles) => {
      await zipFiles(request);
      fs.truncateSync(fileURLToPath(request.outputUri), 60);
    });

    await expectBuildToFail("couldn't be compressed completely");
  });
});

describe('when a source fails during the build', () => {
  async function expectOnlySecondFileOmitted(reason) {
    const archive = await buildArchive(device);
    expect(await extractArchive(device, archive)).toEqual({ 'a.txt': CONTENT });
    expect(await readWarningReasons(device, archive)).toEqual({ 'b.txt': reason });
  }

  it.each([
    ['missing', () => deleteSource(files[1])],
    ['changed', () => device.writeFile('b.txt', 'edited')],
  ])(
    'the file is reported as %s, and the rest of its batch is kept',
    async (reason, alterSource) => {
      interceptNextCompression((request, zipFiles) => {
        alterSource();
        return zipFiles(request);
      });

      await expectOnlySecondFileOmitted(reason);
    },
  );

  it('the file is reported as unreadable, and the rest of its batch is kept', async () => {
    const error = new PlatformError('ACCESS_DENIED', 'EACCES');
    device.adapters.fileSystem = interceptFileSystem(
      device.adapters.fileSystem,
      ({ method, uri }) => {
        if (method === 'openReader' && uri === files[1].uri) throw error;
      },
    );
    await device.launchApp();
    interceptNextCompression(() => Promise.reject(error));

    await expectOnlySecondFileOmitted('unreadable');
  });
});

describe('when the disk fills during a build', () => {
  beforeEach(() => {
    interceptNextCompression(async (request) => {
      fs.writeFileSync(fileURLToPath(request.outputUri), 'partial');
      failDatabaseCalls();
      throw new PlatformError('STORAGE_FULL', 'ENOSPC');
    });
  });

  it('the build fails with that cause, although the database cannot save it', async () => {
    await expectBuildToFail('out of storage');
  });

  it('a retry succeeds under the same name once there is space', async () => {
    const { buildService } = device.services;
    const { id } = await buildArchive(device);
    restoreDatabase();

    await buildService.waitForJob(await buildService.retryBuild(id));

    expect(listArchives(device)[0]).toMatchObject({ name: 'Archive.zip', status: 'ready' });
  });
});

describe('after a failed database batch', () => {
  it('an unrelated update of the same records saves no part of the charge', async () => {
    const archive = await buildArchive(device);
    await buyProduct(device, 'credit_single');
    failDatabaseCalls();
    await expect(shareArchive(device, archive)).rejects.toThrow();
    restoreDatabase();

    await buyProduct(device, 'unlimited_lifetime');
    await editMetadata(device, archive, { comment: 'Edited' });
    await device.launchApp();

    expect([getCredits(device), reloadArchive(device, archive).unlockedBy]).toEqual([1, 'none']);
  });
});
