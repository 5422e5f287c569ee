import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { getItemReference } from '@/staging/StagedItem';

export function getStagedItems(device) {
  return device.services.stagingService.state.items;
}

export function getStagedNames(device) {
  return getStagedItems(device).map(({ displayName }) => displayName);
}

/** Writes a file into the app's cache, and returns it as an iOS picker would. */
export function writePickerCopy(device, name, content, fields = {}) {
  const copy = device.writeFile(path.join('..', 'app', 'cache', 'picker', name), content);
  return { ...copy, isAppCopy: true, ...fields };
}

/** Resolves to the pending removal. */
export function removeItems(device, items) {
  return device.services.stagingService.removeSources(items.map(getItemReference));
}

export async function clearStaging(device) {
  const { confirmRemoval } = await removeItems(device, getStagedItems(device));
  await confirmRemoval();
}

/** Deletes a picked file or directory, as another app would. */
export function deleteSource({ uri }) {
  fs.rmSync(fileURLToPath(uri), { recursive: true });
}
