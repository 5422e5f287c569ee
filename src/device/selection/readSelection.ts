import { Directory } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import type { PickedFile } from '@/platform/Pickers';

import { deleteFile } from '../files/deleteFile';
import { normalizeUri } from '../files/nativeUris';

/** Reads every asset. When one fails, deletes all the copies, which no caller will receive. */
export async function readSelection<Asset extends { uri?: string }>(
  assets: Asset[],
  readAsset: (asset: Asset) => Promise<PickedFile>,
): Promise<PickedFile[]> {
  const pickedFiles: PickedFile[] = [];
  try {
    for (const asset of assets) {
      if (isTimeSliceExpired()) await yieldToEventLoop();
      pickedFiles.push(await readAsset(asset));
    }
    return pickedFiles;
  } catch (error) {
    await Promise.allSettled([...assets, ...pickedFiles].map(({ uri }) => deleteAppCopy(uri)));
    throw error;
  }
}

async function deleteAppCopy(nativeUri: string | undefined): Promise<void> {
  if (!nativeUri?.startsWith('file://')) return;
  const uri = normalizeUri(nativeUri);
  await (new Directory(uri).exists ? deleteAsync(uri, { idempotent: true }) : deleteFile(uri));
}
