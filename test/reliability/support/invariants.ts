import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { extractArchive, getArchivePath, listArchives } from '../../support/archives';
import { getCredits } from '../../support/scenarios';
import { getStagedItems } from '../../support/staging';

export const PASSWORD = 'secret';

export function listReadyArchives(device) {
  return listArchives(device).filter(({ status }) => status === 'ready');
}

/** Lists the app's files that are neither a ready archive nor a staged copy. */
export function listLeftoverFiles(device) {
  const referencedPaths = [
    ...listReadyArchives(device).map((archive) => getArchivePath(device, archive)),
    ...getStagedItems(device)
      .filter(({ originalUri }) => originalUri === null)
      .map(({ source }) => fileURLToPath(source.uri)),
  ];
  return device
    .listAppFiles()
    .filter((filePath) => !referencedPaths.includes(path.join(device.rootPath, 'app', filePath)));
}

/** No record is still building, and each ready archive opens and matches its record. */
export async function expectConsistentArchives(device) {
  expect(listArchives(device).map(({ status }) => status)).not.toContain('building');
  for (const archive of listReadyArchives(device)) {
    const entries = await device.services.archiveService.readEntries(archive.id);
    expect(fs.statSync(getArchivePath(device, archive)).size).toBe(archive.sizeBytes);
    expect(Object.keys(await extractArchive(device, archive, PASSWORD))).toEqual(
      entries.map((entry) => entry.path),
    );
  }
}

/** Compares the balance with the store's own record of what was paid. */
export function expectExactCreditBalance(device) {
  const [storeJson = '[]'] = Object.values(device.captureStorage('store'));
  const paidCredits = JSON.parse(storeJson).filter(
    ({ productId, purchaseState }) =>
      productId === 'credit_single' && purchaseState === 'PURCHASED',
  );
  const unlocks = listArchives(device).filter(({ unlockedBy }) => unlockedBy === 'credit');
  expect(getCredits(device)).toBe(paidCredits.length - unlocks.length);
}
