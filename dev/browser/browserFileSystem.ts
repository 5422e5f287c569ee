import { createStore, del, entries, set } from 'idb-keyval';

import { joinUri } from '@/common/uri';
import type { DirectoryChild, FileInfo, FileSystem } from '@/platform/FileSystem';
import { PlatformError } from '@/platform/PlatformError';

import { simulation } from './simulation';

const FREE_SPACE_BYTES = 64e9;

/** Access to a picked directory ends with the page, as it ends with the process on iOS. */
const TRANSIENT_URI_PATTERN = /^file:\/\/\/(picked|cache\/temporary)\//;

const fileStore = createStore('files', 'files');

/** Every file by URI. Directories exist only as prefixes. */
const loadedFiles = entries<string, Blob>(fileStore).then((storedFiles) => new Map(storedFiles));

export async function readBlob(uri: string): Promise<Blob> {
  const blob = (await loadedFiles).get(uri);
  if (!blob) throw new PlatformError('FILE_NOT_FOUND', `No file at ${uri}`);
  return blob;
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  if (!TRANSIENT_URI_PATTERN.test(uri)) await set(uri, blob, fileStore);
  (await loadedFiles).set(uri, blob);
}

async function deleteFile(uri: string): Promise<void> {
  if (!TRANSIENT_URI_PATTERN.test(uri)) await del(uri, fileStore);
  (await loadedFiles).delete(uri);
}

async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  await writeBlob(destinationUri, await readBlob(sourceUri));
}

async function listDescendants(directoryUri: string): Promise<[string, Blob][]> {
  return [...(await loadedFiles)].filter(([uri]) => uri.startsWith(`${directoryUri}/`));
}

export function getBlobInfo(blob: Blob): FileInfo {
  return { sizeBytes: blob.size, modifiedAtMs: blob instanceof File ? blob.lastModified : null };
}

export const browserFileSystem: FileSystem = {
  documentDirectoryUri: 'file:///documents',
  cacheDirectoryUri: 'file:///cache',
  libraryCacheDirectoryUris: [],
  copyFile,
  deleteFile,
  createDirectory: () => Promise.resolve(),
  getFreeSpaceBytes: () => Promise.resolve(simulation.disk === 'full' ? 0 : FREE_SPACE_BYTES),

  async getFileInfo(uri) {
    const blob = (await loadedFiles).get(uri);
    return blob ? getBlobInfo(blob) : null;
  },

  async listDirectory(directoryUri) {
    const children = new Map<string, DirectoryChild>();
    for (const [fileUri, blob] of await listDescendants(directoryUri)) {
      const [encodedName = '', ...rest] = fileUri.slice(directoryUri.length + 1).split('/');
      const name = decodeURIComponent(encodedName);
      const details =
        rest.length > 0
          ? ({ kind: 'directory' } as const)
          : ({ kind: 'file', ...getBlobInfo(blob) } as const);
      children.set(name, { name, uri: joinUri(directoryUri, name), ...details });
    }
    if (children.size === 0)
      throw new PlatformError('FILE_NOT_FOUND', `No file under ${directoryUri}`);
    return [...children.values()];
  },

  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      readBytes: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => Promise.resolve(),
    };
  },

  createWriter(uri) {
    const parts: Blob[] = [];
    return Promise.resolve({
      writeBytes(bytes) {
        parts.push(new Blob([bytes]));
        return Promise.resolve();
      },
      close: () => writeBlob(uri, new Blob(parts)),
    });
  },

  async moveFile(sourceUri, destinationUri) {
    await copyFile(sourceUri, destinationUri);
    await deleteFile(sourceUri);
  },

  async deleteDirectory(directoryUri) {
    for (const [uri] of await listDescendants(directoryUri)) await deleteFile(uri);
  },
};
