import { Directory, File } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import { isContentUri, joinUri } from '@/common/uri';
import { PlatformError } from '@/platform/PlatformError';

import { hasNativeErrorCode } from '../nativeErrors';
import { createTemporaryDirectory } from './appStorage';
import { copyFile } from './copyFile';
import { deletePartialCopy } from './deleteFile';
import { listChildNames } from './listChildNames';

export async function saveToDirectory(
  fileUri: string,
  directoryUri: string,
  fileName: string,
): Promise<void> {
  const source = new File(fileUri);
  if (!isContentUri(directoryUri)) {
    const savedUri = joinUri(directoryUri, fileName);
    await copyFile(fileUri, savedUri);
    verifyOrDeleteCopy(source, savedUri);
  } else if (source.name === fileName) {
    await copyIntoDocumentTree(source, directoryUri);
  } else {
    await copyIntoDocumentTreeAs(fileUri, directoryUri, fileName);
  }
}

/**
 * A native copy into a document tree always takes the source's name. Renaming the source would
 * lose it if the app were killed, so a temporary copy carries `fileName`.
 */
async function copyIntoDocumentTreeAs(fileUri: string, treeUri: string, fileName: string) {
  const temporaryDirectoryUri = createTemporaryDirectory();
  try {
    const renamedUri = joinUri(temporaryDirectoryUri, fileName);
    await copyFile(fileUri, renamedUri);
    await copyIntoDocumentTree(new File(renamedUri), treeUri);
  } finally {
    await deleteAsync(temporaryDirectoryUri, { idempotent: true });
  }
}

async function copyIntoDocumentTree(source: File, treeUri: string) {
  if (await findDocumentUri(treeUri, source.name)) {
    throw new PlatformError('IO_FAILED', `treeUri ${treeUri} already contains ${source.name}`);
  }
  try {
    await source.copy(new Directory(treeUri));
  } catch (error) {
    // With this code, the document belongs to another app, which created it after the check.
    if (hasNativeErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) throw error;
    const partialUri = await findDocumentUri(treeUri, source.name);
    if (partialUri) deletePartialCopy(partialUri);
    throw error;
  }
  const savedUri = await findDocumentUri(treeUri, source.name);
  if (!savedUri) {
    throw new PlatformError('IO_FAILED', `treeUri ${treeUri} lacks ${source.name} after the copy`);
  }
  verifyOrDeleteCopy(source, savedUri);
}

/** Ignores letter case, as Android's shared storage does. */
async function findDocumentUri(treeUri: string, name: string): Promise<string | undefined> {
  const foldName = (text: string) => text.normalize().toLowerCase();
  const children = await listChildNames(treeUri);
  return children.find((child) => foldName(child.name) === foldName(name))?.uri;
}

function verifyOrDeleteCopy(source: File, copyUri: string): void {
  const copySizeBytes = new File(copyUri).size;
  if (copySizeBytes === source.size) return;
  deletePartialCopy(copyUri);
  throw new PlatformError(
    'IO_FAILED',
    `copyUri ${copyUri} has ${copySizeBytes} bytes, expected ${source.size}`,
  );
}
