import { hasErrorCode } from '@/common/AppError';
import { forEachTimeSliced } from '@/common/timeSlicedLoops';
import type { FileSystem } from '@/platform/FileSystem';

import type { CentralHeader } from '../format/decodeEntryHeaders';
import { assertFieldEquals } from '../format/fieldAssertions';
import { getExistingFileInfo } from '../io/getExistingFileInfo';
import { withReader } from '../io/readers';
import { throwIfStorageFull } from '../runtime/throwIfStorageFull';
import { ZipError } from '../ZipError';
import type { AppendedEntry } from './ArchiveWriter';
import { readCentralDirectory } from './readArchive';

export interface ArchiveLayout {
  uri: string;
  sizeBytes: number;
  entries: AppendedEntry[];
}

/** Reads a closed archive's central directory back and compares it with what was written. */
export async function verifyArchive(fileSystem: FileSystem, layout: ArchiveLayout): Promise<void> {
  try {
    await assertLayoutMatches(fileSystem, layout);
  } catch (cause) {
    if (!hasErrorCode(cause, 'ARCHIVE_CORRUPT')) throw cause;
    await throwIfStorageFull(fileSystem, { cause });
    throw new ZipError('VERIFICATION_FAILED', `${layout.uri} differs from its layout`, { cause });
  }
}

async function assertLayoutMatches(fileSystem: FileSystem, layout: ArchiveLayout): Promise<void> {
  const { sizeBytes } = await getExistingFileInfo(fileSystem, layout.uri);
  assertFieldEquals('archive size', sizeBytes, layout.sizeBytes);
  const { headers } = await withReader(fileSystem, layout.uri, (reader) =>
    readCentralDirectory(reader, sizeBytes),
  );
  assertFieldEquals('entry count', headers.length, layout.entries.length);
  await forEachTimeSliced(layout.entries, (entry, index) => {
    if (!isSameEntry(headers[index], entry)) {
      throw new ZipError('ARCHIVE_CORRUPT', `central header ${index} differs from its entry`);
    }
  });
}

function isSameEntry(actual: CentralHeader | undefined, expected: AppendedEntry): boolean {
  return (
    actual?.localHeaderOffset === expected.localHeaderOffset &&
    actual.payload.compressedBytes === expected.header.payload.compressedBytes &&
    actual.payload.originalBytes === expected.header.payload.originalBytes &&
    actual.encodedName.length === expected.encodedName.length &&
    actual.encodedName.every((byte, index) => byte === expected.encodedName[index])
  );
}
