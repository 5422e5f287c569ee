import { hasErrorCode } from '@/common/AppError';
import { isContentUri } from '@/common/uri';
import type { FileInfo, FileSystem } from '@/platform/FileSystem';

import { getExistingFileInfo } from '../io/getExistingFileInfo';
import { throwIfStorageFull } from '../runtime/throwIfStorageFull';
import type { Workspace } from '../runtime/Workspace';
import { SourceError, throwAsSourceError } from './SourceError';
import type { SourceFile } from './SourceNode';

const MAX_COPY_ATTEMPTS = 2;
const ENCODED_BACKSLASH = '%5C';

/** A source's bytes at a `file://` URI, with the size and time that they had when it was resolved. */
export interface LocalFile extends FileInfo {
  uri: string;
  /** True for the engine's own copy, and false for a file that it must never delete. */
  isTemporary: boolean;
}

/** Reads the source's current state. Copies a source that the native library cannot take. */
export async function resolveLocalFile(
  workspace: Workspace,
  source: SourceFile,
  onCopyStart?: (copyUri: string) => void,
): Promise<LocalFile> {
  // Android's library takes a name that ends with a backslash for a directory, and never encrypts it.
  if (isContentUri(source.uri) || source.uri.endsWith(ENCODED_BACKSLASH)) {
    return createVerifiedCopy(workspace, source, onCopyStart);
  }
  const { sizeBytes, modifiedAtMs } = await getSourceInfo(workspace.fileSystem, source.uri);
  return { uri: source.uri, sizeBytes, modifiedAtMs, isTemporary: false };
}

export async function assertUnchanged(fileSystem: FileSystem, file: LocalFile): Promise<void> {
  if (file.isTemporary) return;
  if (!isSameVersion(file, await getSourceInfo(fileSystem, file.uri))) {
    throw new SourceError('changed');
  }
}

export async function releaseLocalFile(fileSystem: FileSystem, file: LocalFile): Promise<void> {
  if (file.isTemporary) await fileSystem.deleteFile(file.uri);
}

/** Queries the provider once, after the copy. Only a source that differs from its scan costs more. */
async function createVerifiedCopy(
  workspace: Workspace,
  source: SourceFile,
  onCopyStart?: (copyUri: string) => void,
): Promise<LocalFile> {
  const { fileSystem } = workspace;
  let infoBeforeCopy: FileInfo = source;
  for (let attempt = 0; attempt < MAX_COPY_ATTEMPTS; attempt += 1) {
    const uri = await workspace.createTemporaryUri('copy');
    onCopyStart?.(uri);
    await copySource(workspace, source, uri);
    const infoAfterCopy = await getSourceInfo(fileSystem, source.uri);
    if (isSameVersion(infoBeforeCopy, infoAfterCopy)) {
      const { sizeBytes } = await getExistingFileInfo(fileSystem, uri);
      // A longer copy is complete: a provider that does not know a size reports 0.
      if (sizeBytes >= infoAfterCopy.sizeBytes) {
        return { uri, sizeBytes, modifiedAtMs: infoAfterCopy.modifiedAtMs, isTemporary: true };
      }
      await throwIfStorageFull(fileSystem);
      throw new SourceError('unreadable');
    }
    await fileSystem.deleteFile(uri);
    infoBeforeCopy = infoAfterCopy;
  }
  throw new SourceError('changed');
}

async function copySource(
  workspace: Workspace,
  source: SourceFile,
  copyUri: string,
): Promise<void> {
  try {
    await workspace.waitForNativeCall(workspace.fileSystem.copyFile(source.uri, copyUri));
  } catch (error) {
    if (hasErrorCode(error, 'IO_FAILED')) {
      await throwIfStorageFull(workspace.fileSystem, {
        cause: error,
        requiredBytes: source.sizeBytes,
      });
    }
    if (hasErrorCode(error, 'FILE_NOT_FOUND')) {
      // A provider also gives this error for a document that it cannot open, such as when offline.
      await getSourceInfo(workspace.fileSystem, source.uri);
      throw new SourceError('unreadable', error);
    }
    throwAsSourceError(error);
  }
}

function getSourceInfo(fileSystem: FileSystem, uri: string): Promise<FileInfo> {
  return getExistingFileInfo(fileSystem, uri).catch(throwAsSourceError);
}

function isSameVersion(earlier: FileInfo, later: FileInfo): boolean {
  const isTimeUnknown = earlier.modifiedAtMs === null || later.modifiedAtMs === null;
  return (
    earlier.sizeBytes === later.sizeBytes &&
    (isTimeUnknown || earlier.modifiedAtMs === later.modifiedAtMs)
  );
}
