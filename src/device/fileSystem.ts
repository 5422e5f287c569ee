import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import type { FileSystem } from '@/platform/FileSystem';

import { getLibraryCacheDirectoryUris } from './files/appStorage';
import { copyFile } from './files/copyFile';
import { deleteFile } from './files/deleteFile';
import { createWriter, openReader } from './files/fileHandles';
import { listDirectory } from './files/listDirectory';
import { normalizeUri } from './files/nativeUris';
import { readFileInfo } from './files/readFileInfo';
import { callNative } from './nativeErrors';
import { callNativeWrite } from './storageFull';

export const fileSystem: FileSystem = {
  documentDirectoryUri: normalizeUri(Paths.document.uri),
  cacheDirectoryUri: normalizeUri(Paths.cache.uri),
  libraryCacheDirectoryUris: getLibraryCacheDirectoryUris(),

  getFileInfo: (uri) => callNative('IO_FAILED', `getFileInfo(${uri})`, () => readFileInfo(uri)),
  listDirectory: (uri) =>
    callNative('IO_FAILED', `listDirectory(${uri})`, () => listDirectory(uri)),
  createDirectory: (uri) =>
    callNativeWrite('IO_FAILED', `createDirectory(${uri})`, () =>
      new Directory(uri).create({ intermediates: true, idempotent: true }),
    ),
  openReader: (uri) => callNative('IO_FAILED', `openReader(${uri})`, () => openReader(uri)),
  createWriter: (uri) =>
    callNativeWrite('IO_FAILED', `createWriter(${uri})`, () => createWriter(uri)),
  copyFile: (sourceUri, destinationUri) =>
    callNativeWrite('IO_FAILED', `copyFile(${sourceUri}, ${destinationUri})`, () =>
      copyFile(sourceUri, destinationUri),
    ),
  moveFile: (sourceUri, destinationUri) =>
    callNativeWrite('IO_FAILED', `moveFile(${sourceUri}, ${destinationUri})`, () =>
      new File(sourceUri).move(new File(destinationUri)),
    ),
  deleteFile: (uri) => callNative('IO_FAILED', `deleteFile(${uri})`, () => deleteFile(uri)),
  // `Directory.delete` would block the JavaScript thread for the whole tree.
  deleteDirectory: (uri) =>
    callNative('IO_FAILED', `deleteDirectory(${uri})`, () =>
      deleteAsync(uri, { idempotent: true }),
    ),
  // `Paths.availableDiskSpace` counts Android's reserved blocks and omits iOS's purgeable space.
  getFreeSpaceBytes: () => callNative('IO_FAILED', 'getFreeSpaceBytes()', getFreeDiskStorageAsync),
};
