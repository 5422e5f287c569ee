import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import { joinUri } from '@/common/uri';
import type { Cryptography } from '@/platform/Cryptography';
import type { FileSystem } from '@/platform/FileSystem';
import { encodeUtf8 } from '@/zip/format/utf8';
import { sanitizeEntryName } from '@/zip/manifest/entryNames';

import type { Archive } from './Archive';

const ROOT_DIRECTORY_NAME = 'archives';
const MAX_FILE_NAME_BYTES = 255;

/**
 * Archive files, at `archives/<uuid>/<name>.zip` in the document directory. Each has a directory
 * to itself because the share sheet offers a file under its name on disk.
 */
export class ArchiveStorage {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly cryptography: Cryptography,
  ) {}

  getFileUri(filePath: string): string {
    return joinUri(this.fileSystem.documentDirectoryUri, ...filePath.split('/'));
  }

  /** Returns an unused path whose directory exists. */
  async allocateFilePath(archiveName: string): Promise<string> {
    const directoryPath = `${ROOT_DIRECTORY_NAME}/${this.cryptography.createUuid()}`;
    await this.fileSystem.createDirectory(this.getFileUri(directoryPath));
    return `${directoryPath}/${getArchiveFileName(archiveName)}`;
  }

  /** True when the file exists at its recorded size. */
  async hasIntactFile({ filePath, sizeBytes }: Archive): Promise<boolean> {
    const fileInfo = await this.fileSystem.getFileInfo(this.getFileUri(filePath));
    return fileInfo?.sizeBytes === sizeBytes;
  }

  async deleteFiles(filePaths: readonly string[]): Promise<void> {
    for (const filePath of filePaths) {
      if (isTimeSliceExpired()) await yieldToEventLoop();
      const directoryName = getDirectoryName(filePath);
      if (!directoryName) continue;
      await this.fileSystem.deleteDirectory(
        this.getFileUri(`${ROOT_DIRECTORY_NAME}/${directoryName}`),
      );
    }
  }

  /** Deletes every file but those at `referencedPaths`. */
  async deleteOrphanedFiles(referencedPaths: readonly string[]): Promise<void> {
    const rootUri = this.getFileUri(ROOT_DIRECTORY_NAME);
    const referencedNames = new Set(referencedPaths.map(getDirectoryName));
    await this.fileSystem.createDirectory(rootUri);
    for (const { uri, name } of await this.fileSystem.listDirectory(rootUri)) {
      if (!referencedNames.has(name)) await this.fileSystem.deleteDirectory(uri);
    }
  }
}

/**
 * Shortens `archiveName` in the middle until it fits a file name, so that an ending such as
 * "(2 of 3).zip" survives. iOS decomposes file names, so the decomposed length counts.
 */
export function getArchiveFileName(archiveName: string): string {
  const characters = Array.from(archiveName);
  const head = characters.slice(0, characters.length / 2);
  const tail = characters.slice(head.length);
  let fileName = archiveName;
  while (encodeUtf8(fileName.normalize('NFD')).length > MAX_FILE_NAME_BYTES) {
    if (head.length >= tail.length) head.pop();
    else tail.shift();
    fileName = `${head.join('')}…${tail.join('')}`;
  }
  return sanitizeEntryName(fileName);
}

/** Returns undefined for the empty path of an archive that has no file. */
function getDirectoryName(filePath: string): string | undefined {
  return filePath.split('/')[1];
}
