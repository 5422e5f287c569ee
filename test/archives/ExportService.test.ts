import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { PlatformError } from '@/platform/PlatformError';

import { getArchivePath, reloadArchive, saveArchive, shareArchive } from '../support/archives';
import { failDatabaseCalls } from '../support/databaseFaults';
import { launchDevice } from '../support/launchDevice';
import { buildArchive, buyProduct, expirePlan, getCredits } from '../support/scenarios';

const NOT_AUTHORIZED = { code: 'EXPORT_NOT_AUTHORIZED' };

let device;
let archive;

beforeEach(async () => {
  device = await launchDevice();
  archive = await buildArchive(device);
});

function getUnlockState() {
  return { unlockedBy: reloadArchive(device, archive).unlockedBy, credits: getCredits(device) };
}

/** Resolves to the error of an export whose share sheet does not open. */
function shareWithFailure(onAttempt = () => {}) {
  device.adapters.fileExporter.openShareSheet.mockImplementationOnce(async () => {
    await onAttempt();
    throw new PlatformError('SHARE_FAILED', 'No activity handles the intent');
  });
  return shareArchive(device, archive).catch((error) => error);
}

describe('without a credit or a plan', () => {
  it('shares nothing', async () => {
    await expect(shareArchive(device, archive)).rejects.toMatchObject(NOT_AUTHORIZED);
    expect(device.sharedFiles).toEqual([]);
  });

  it('saves nothing', async () => {
    await expect(
      saveArchive(device, archive, device.writeDirectory('Downloads')),
    ).rejects.toMatchObject(NOT_AUTHORIZED);
    expect(device.adapters.fileExporter.saveToDirectory).not.toHaveBeenCalled();
  });
});

describe('sharing with a credit', () => {
  beforeEach(() => buyProduct(device, 'credit_single'));

  it("offers the archive's file under its name", async () => {
    await shareArchive(device, archive);

    expect(device.sharedFiles).toEqual([
      { name: 'Archive.zip', bytes: fs.readFileSync(getArchivePath(device, archive)) },
    ]);
  });

  it('spends the credit and unlocks the archive', async () => {
    await shareArchive(device, archive);

    expect(getUnlockState()).toEqual({ unlockedBy: 'credit', credits: 0 });
  });

  it('spends nothing without the confirmation', async () => {
    await expect(shareArchive(device, archive, { isCreditConfirmed: false })).rejects.toMatchObject(
      NOT_AUTHORIZED,
    );
    expect(getUnlockState()).toEqual({ unlockedBy: 'none', credits: 1 });
  });

  it('charges nothing for the same archive again, after a relaunch too', async () => {
    await shareArchive(device, archive);
    await buyProduct(device, 'credit_single');
    await device.launchApp();

    await shareArchive(device, archive);

    expect(reloadArchive(device, archive).exportedCount).toBe(2);
    expect(getCredits(device)).toBe(1);
  });

  it('needs another credit for another archive', async () => {
    await shareArchive(device, archive);

    await expect(shareArchive(device, await buildArchive(device))).rejects.toMatchObject(
      NOT_AUTHORIZED,
    );
  });

  it('unlocks only one of two archives that are exported at once', async () => {
    const otherArchive = await buildArchive(device);

    await Promise.allSettled([shareArchive(device, archive), shareArchive(device, otherArchive)]);

    expect(device.sharedFiles).toHaveLength(1);
  });

  it.each([
    ['gone', (filePath) => fs.rmSync(filePath)],
    ['truncated', (filePath) => fs.truncateSync(filePath, 10)],
  ])('charges nothing for an archive whose file is %s', async (_state, damageFile) => {
    damageFile(getArchivePath(device, archive));

    await expect(shareArchive(device, archive)).rejects.toMatchObject({
      code: 'ARCHIVE_FILE_MISSING',
    });
    expect(getUnlockState()).toEqual({ unlockedBy: 'none', credits: 1 });
  });
});

describe('when the share sheet fails to open', () => {
  beforeEach(() => buyProduct(device, 'credit_single'));

  it('restores the credit and locks the archive again', async () => {
    await shareWithFailure();

    expect(getUnlockState()).toEqual({ unlockedBy: 'none', credits: 1 });
  });

  it('keeps an earlier unlock and refunds nothing', async () => {
    await shareArchive(device, archive);

    await shareWithFailure();

    expect(getUnlockState()).toEqual({ unlockedBy: 'credit', credits: 0 });
  });

  it('keeps a credit that was granted meanwhile', async () => {
    await shareWithFailure(() => buyProduct(device, 'credit_single'));

    expect(getCredits(device)).toBe(2);
  });

  it('adds no credit under a plan', async () => {
    await buyProduct(device, 'unlimited_weekly');

    await shareWithFailure();

    expect(getUnlockState()).toEqual({ unlockedBy: 'none', credits: 1 });
  });

  it('keeps the archive unlocked, and says so, if the credit cannot be restored', async () => {
    expect(await shareWithFailure(failDatabaseCalls)).toMatchObject({
      code: 'CREDIT_NOT_RESTORED',
    });
    expect(getUnlockState()).toEqual({ unlockedBy: 'credit', credits: 0 });
  });

  it("reports the sheet's own failure if a free export cannot be reverted", async () => {
    await shareArchive(device, archive);

    expect(await shareWithFailure(failDatabaseCalls)).toMatchObject({ code: 'SHARE_FAILED' });
  });
});

describe('sharing with a plan', () => {
  it.each(['unlimited_weekly', 'unlimited_lifetime'])(
    'spends no credit under %s',
    async (productId) => {
      await buyProduct(device, 'credit_single');
      await buyProduct(device, productId);

      await shareArchive(device, archive);

      expect(getUnlockState()).toEqual({ unlockedBy: 'unlimited', credits: 1 });
    },
  );

  it('keeps an exported archive free after the plan lapses', async () => {
    await buyProduct(device, 'unlimited_weekly');
    await shareArchive(device, archive);
    await expirePlan(device);

    await shareArchive(device, archive);

    expect(device.sharedFiles).toHaveLength(2);
  });

  it('keeps an archive that was never exported locked after the plan lapses', async () => {
    await buyProduct(device, 'unlimited_weekly');
    await expirePlan(device);

    await expect(shareArchive(device, archive)).rejects.toMatchObject(NOT_AUTHORIZED);
  });
});

describe('saving to a directory', () => {
  beforeEach(() => buyProduct(device, 'credit_single'));

  it('copies the archive for one credit', async () => {
    const directory = device.writeDirectory('Downloads');

    await saveArchive(device, archive, directory);

    const savedPath = path.join(fileURLToPath(directory.uri), 'Archive.zip');
    expect(fs.readFileSync(savedPath)).toEqual(fs.readFileSync(getArchivePath(device, archive)));
    expect(getUnlockState()).toEqual({ unlockedBy: 'credit', credits: 0 });
  });

  it.each(['Archive.zip', 'archive.ZIP', '.Archive.zip.icloud'])(
    'takes another name beside %s',
    async (existingName) => {
      const directory = device.writeDirectory('Downloads', { [existingName]: 'existing' });

      expect(await saveArchive(device, archive, directory)).toEqual({
        directoryName: 'Downloads',
        fileName: 'Archive (2).zip',
      });
    },
  );

  it('costs nothing when the user cancels the picker', async () => {
    expect(await saveArchive(device, archive, null)).toBeNull();
    expect(getUnlockState()).toEqual({ unlockedBy: 'none', credits: 1 });
  });

  it('costs nothing when the copy fails', async () => {
    const error = new PlatformError('STORAGE_FULL', 'ENOSPC');
    device.adapters.fileExporter.saveToDirectory.mockRejectedValue(error);

    await expect(saveArchive(device, archive, device.writeDirectory('Downloads'))).rejects.toBe(
      error,
    );
    expect(getUnlockState()).toEqual({ unlockedBy: 'none', credits: 1 });
  });
});
