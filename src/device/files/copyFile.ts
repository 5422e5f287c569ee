import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { isContentUri } from '@/common/uri';
import { PlatformError } from '@/platform/PlatformError';

import { deletePartialCopy } from './deleteFile';

/** Copies to a new `file://` URI, and leaves no partial file when it rejects. */
export async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  const destination = new File(destinationUri);
  if (destination.exists) {
    throw new PlatformError('IO_FAILED', `destinationUri ${destinationUri} already exists`);
  }
  try {
    await new File(sourceUri).copy(destination);
    // `copy` succeeds with an empty file when the provider supplies a pipe. `copyAsync` reads to
    // the end of the stream, but holds up every other Expo module call while it runs.
    if (isContentUri(sourceUri) && destination.size === 0) {
      await copyAsync({ from: sourceUri, to: destinationUri });
    }
  } catch (error) {
    deletePartialCopy(destinationUri);
    throw error;
  }
}
