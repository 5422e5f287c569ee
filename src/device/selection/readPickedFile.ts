import { Directory } from 'expo-file-system';

import { AppError } from '@/common/AppError';
import { isContentUri, joinUri } from '@/common/uri';
import type { PickedFile } from '@/platform/Pickers';
import { PlatformError } from '@/platform/PlatformError';

import { createTemporaryDirectory } from '../files/appStorage';
import { copyFile } from '../files/copyFile';
import { normalizeUri } from '../files/nativeUris';
import { readFileInfo } from '../files/readFileInfo';

/** Pickers and drops supply either a `file://` copy or the `content://` URI of the original. */
export async function readPickedFile(nativeUri: string, name: string): Promise<PickedFile> {
  const uri = normalizeUri(nativeUri);
  const fileInfo = readFileInfo(uri);
  if (!fileInfo) throw createUnreadableItemError(uri, name);

  // A provider reports an unknown size as 0, so only a copy can be measured.
  if (isContentUri(uri) && fileInfo.sizeBytes === 0) {
    const copyUri = joinUri(createTemporaryDirectory(), 'document');
    await copyFile(uri, copyUri);
    return { ...(await readPickedFile(copyUri, name)), modifiedAtMs: fileInfo.modifiedAtMs };
  }
  return { ...fileInfo, uri, name, isAppCopy: !isContentUri(uri), assetId: null };
}

function createUnreadableItemError(uri: string, name: string): AppError {
  if (!new Directory(uri).exists) {
    return new PlatformError('PICKER_FAILED', `No readable file exists at uri ${uri}`);
  }
  // Besides dropped directories, iOS presents packages such as `.rtfd` as files.
  return new AppError({
    code: 'DIRECTORY_SELECTED',
    message: `uri ${uri} is a directory, expected a file`,
    userMessage: `“${name}” is a folder. Tap Folder to add it, or the folder that holds it.`,
  });
}
