import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import type { FileSystem } from '@/platform/FileSystem';

import { getLibraryCacheDirectoryUris } from './files/cacheDirectories';
import { copyFile } from './files/copyFile';
import { deleteFile } from './files/deleteFile';
import { createWriter, openReader } from './files/fileHandles';
import { listDirectory } from './files/listDirectory';
import { normalizeUri } from './files/nativeUris';
import { readFileInfo } from './files/readFileInfo';
import { callNative } from './nativeErrors';

function mapErrors<Uris extends string[], Result>(
  operationName: string,
  operation: (...uris: Uris) => Result | Promise<Result>,
): (...uris: Uris) => Promise<Result> {
  return (...uris) =>
    callNative('IO_FAILED', `${operationName}(${uris.join(', ')})`, () => operation(...uris));
}

export const fileSystem: FileSystem = {
  documentDirectoryUri: normalizeUri(Paths.document.uri),
  cacheDirectoryUri: normalizeUri(Paths.cache.uri),
  libraryCacheDirectoryUris: getLibraryCacheDirectoryUris(),

  getFileInfo: mapErrors('getFileInfo', readFileInfo),
  listDirectory: mapErrors('listDirectory', listDirectory),
  createDirectory: mapErrors('createDirectory', (uri: string) =>
    new Directory(uri).create({ intermediates: true, idempotent: true }),
  ),
  openReader: mapErrors('openReader', openReader),
  createWriter: mapErrors('createWriter', createWriter),
  copyFile: mapErrors('copyFile', copyFile),
  moveFile: mapErrors('moveFile', (sourceUri: string, destinationUri: string) =>
    new File(sourceUri).move(new File(destinationUri)),
  ),
  deleteFile: mapErrors('deleteFile', deleteFile),
  // `Directory.delete` would block the JavaScript thread for the whole tree.
  deleteDirectory: mapErrors('deleteDirectory', (uri: string) =>
    deleteAsync(uri, { idempotent: true }),
  ),
  // `Paths.availableDiskSpace` counts Android's reserved blocks and omits iOS's purgeable space.
  getFreeSpaceBytes: mapErrors('getFreeSpaceBytes', getFreeDiskStorageAsync),
};
