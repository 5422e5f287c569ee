import { hasErrorCode } from '@/common/AppError';
import { throwIfCancelled } from '@/common/cancellation';
import type { NativeZipRequest } from '@/platform/NativeZip';

import { type LocatedEntry, readArchiveEntries } from '../archive/readArchive';
import { assertFieldEquals } from '../format/fieldAssertions';
import { throwIfStorageFull } from '../runtime/throwIfStorageFull';
import type { Workspace } from '../runtime/Workspace';
import { ZipError } from '../ZipError';

export interface BatchArchive {
  uri: string;
  /** One for each source, in order. Names cannot be matched: iOS decomposes them. */
  entries: LocatedEntry[];
}

/** Has the native library write a temporary ZIP, and checks its structure. */
export async function createBatchArchive(
  workspace: Workspace,
  request: Omit<NativeZipRequest, 'outputUri'>,
  onStart?: (outputUri: string) => void,
): Promise<BatchArchive> {
  const { fileSystem, signal } = workspace;
  const uri = await workspace.createTemporaryUri('zip');
  try {
    await workspace.zipFiles({ ...request, outputUri: uri }, () => onStart?.(uri));
    const entries = await readArchiveEntries(fileSystem, uri);
    assertFieldEquals('entry count', entries.length, request.sourceUris.length);
    assertFieldEquals(
      'encrypted entry count',
      entries.filter((entry) => entry.payload.isEncrypted).length,
      request.password === null ? 0 : entries.length,
    );
    return { uri, entries };
  } catch (cause) {
    throwIfCancelled(signal);
    await throwIfStorageFull(fileSystem, { cause });
    await fileSystem.deleteFile(uri);
    if (!hasErrorCode(cause, 'ARCHIVE_CORRUPT')) throw cause;
    throw new ZipError('COMPRESSOR_OUTPUT_INVALID', `batch archive ${uri} is malformed`, { cause });
  }
}
