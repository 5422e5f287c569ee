import { File } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import { joinUri } from '@/common/uri';

import { createTemporaryDirectory, isInAppStorage } from './appStorage';

/**
 * Deletes one of the app's own files, which may be missing, off the JavaScript thread: while the
 * disk is busy, unlinking even a small file can take longer than many frames.
 */
export async function deleteFile(uri: string): Promise<void> {
  if (isInAppStorage(uri)) return deleteAsync(uri, { idempotent: true });

  // iOS puts a picked file's copy in `tmp`, where `deleteAsync` fails its permission check.
  const file = new File(uri);
  if (!file.exists) return;
  const directoryUri = createTemporaryDirectory();
  await file.move(new File(joinUri(directoryUri, 'discarded')));
  await deleteAsync(directoryUri, { idempotent: true });
}

/** Deletes what a failed copy wrote, if anything. Blocks, but works in the user's directories too. */
export function deletePartialCopy(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
