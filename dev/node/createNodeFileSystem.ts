import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import { joinUri } from '@/common/uri';
import type {
  DirectoryChild,
  FileInfo,
  FileReader,
  FileSystem,
  FileWriter,
} from '@/platform/FileSystem';
import { PlatformError, type PlatformErrorCode } from '@/platform/PlatformError';

const ERROR_CODES: Partial<Record<string, PlatformErrorCode>> = {
  ENOENT: 'FILE_NOT_FOUND',
  ENOTDIR: 'FILE_NOT_FOUND',
  EACCES: 'ACCESS_DENIED',
  EPERM: 'ACCESS_DENIED',
  ENOSPC: 'STORAGE_FULL',
};

/**
 * Real files beneath `rootDirectoryPath`. Every call that blocks the JavaScript thread on a phone
 * does so here. A copy and a deletion do not.
 */
export function createNodeFileSystem(rootDirectoryPath: string): FileSystem {
  const createStorageDirectory = (name: string) => {
    const directoryPath = path.join(rootDirectoryPath, name);
    fs.mkdirSync(directoryPath, { recursive: true });
    return pathToFileURL(directoryPath).href;
  };
  return {
    documentDirectoryUri: createStorageDirectory('documents'),
    cacheDirectoryUri: createStorageDirectory('cache'),
    libraryCacheDirectoryUris: [],
    getFileInfo: (uri) =>
      mapErrors(() => {
        const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
        return stats?.isFile() ? toFileInfo(stats) : null;
      }),
    listDirectory: (uri) => mapErrors(() => listDirectory(uri)),
    createDirectory: (uri) =>
      mapErrors(() => {
        fs.mkdirSync(fileURLToPath(uri), { recursive: true });
      }),
    openReader: (uri) => mapErrors(() => createReader(fs.openSync(fileURLToPath(uri), 'r'))),
    createWriter: (uri) => mapErrors(() => createWriter(fs.openSync(fileURLToPath(uri), 'wx'))),
    copyFile: (sourceUri, destinationUri) =>
      mapErrors(() =>
        fs.promises.copyFile(
          fileURLToPath(sourceUri),
          fileURLToPath(destinationUri),
          fs.constants.COPYFILE_EXCL,
        ),
      ),
    moveFile: (sourceUri, destinationUri) =>
      mapErrors(() => {
        const destinationPath = fileURLToPath(destinationUri);
        if (fs.existsSync(destinationPath)) throw new Error(`${destinationUri} already exists`);
        fs.renameSync(fileURLToPath(sourceUri), destinationPath);
      }),
    deleteFile: (uri) => mapErrors(() => fs.promises.rm(fileURLToPath(uri), { force: true })),
    deleteDirectory: (uri) =>
      mapErrors(() => fs.promises.rm(fileURLToPath(uri), { force: true, recursive: true })),
    getFreeSpaceBytes: () =>
      mapErrors(() => {
        const { bavail, bsize } = fs.statfsSync(rootDirectoryPath);
        return bavail * bsize;
      }),
  };
}

async function listDirectory(directoryUri: string): Promise<DirectoryChild[]> {
  const directoryPath = fileURLToPath(directoryUri);
  const children: DirectoryChild[] = [];
  for (const name of fs.readdirSync(directoryPath)) {
    children.push(
      describeChild(directoryPath + path.sep + name, joinUri(directoryUri, name), name),
    );
    if (isTimeSliceExpired()) await yieldToEventLoop();
  }
  return children;
}

function describeChild(childPath: string, uri: string, name: string): DirectoryChild {
  try {
    const stats = fs.statSync(childPath);
    if (stats.isFile()) return { kind: 'file', uri, name, ...toFileInfo(stats) };
    return { kind: stats.isDirectory() ? 'directory' : 'unreadable', uri, name };
  } catch {
    return { kind: 'unreadable', uri, name };
  }
}

function toFileInfo(stats: fs.Stats): FileInfo {
  return { sizeBytes: stats.size, modifiedAtMs: Math.round(stats.mtimeMs) };
}

function createReader(descriptor: number): FileReader {
  return {
    readBytes: (offset, length) =>
      mapErrors(() => {
        const buffer = Buffer.allocUnsafeSlow(length);
        return new Uint8Array(buffer.buffer, 0, fs.readSync(descriptor, buffer, 0, length, offset));
      }),
    close: () => mapErrors(() => fs.closeSync(descriptor)),
  };
}

function createWriter(descriptor: number): FileWriter {
  return {
    writeBytes: (bytes) => mapErrors(() => fs.writeFileSync(descriptor, bytes)),
    close: () => mapErrors(() => fs.closeSync(descriptor)),
  };
}

async function mapErrors<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new PlatformError(ERROR_CODES[code] ?? 'IO_FAILED', message, error);
  }
}
