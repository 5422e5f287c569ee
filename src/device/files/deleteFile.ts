import { File } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import { joinUri } from '@/common/uri';

import { createTemporaryDirectory, isInAppStorage } from './appStorage';
import { MIN_ASYNC_DELETION_BYTES } from './deletionThreshold';

/** Deletes one of the app's own files, a large one off the JavaScript thread. It may be missing. */
export async function deleteFile(uri: string): Promise<void> {
  const file = new File(uri);
  if (!file.exists) return;
  if (file.size < MIN_ASYNC_DELETION_BYTES) {
    file.delete();
  } else if (isInAppStorage(uri)) {
    await deleteAsync(uri, { idempotent: true });
  } else {
    // iOS puts a picked file's copy in `tmp`, where `deleteAsync` fails its permission check.
    const directoryUri = createTemporaryDirectory();
    await file.move(new File(joinUri(directoryUri, 'discarded')));
    await deleteAsync(directoryUri, { idempotent: true });
  }
}

/** Deletes what a failed copy wrote, if anything. Blocks, but works in the user's directories too. */
export function deletePartialCopy(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
