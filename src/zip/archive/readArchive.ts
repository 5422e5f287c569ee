import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import type { FileSystem } from '@/platform/FileSystem';

import {
  DATA_DESCRIPTOR_SIGNATURE,
  END_RECORD_FIXED_BYTES,
  LOCAL_HEADER_FIXED_BYTES,
} from '../format/constants';
import {
  type CentralHeader,
  decodeCentralHeader,
  decodeLocalHeaderSize,
} from '../format/decodeEntryHeaders';
import { findEndRecord } from '../format/endRecord';
import type { PayloadInfo } from '../format/EntryHeader';
import { assertFieldAtMost, assertFieldEquals } from '../format/fieldAssertions';
import { LittleEndianReader } from '../format/LittleEndianReader';
import { getExistingFileInfo } from '../io/getExistingFileInfo';
import { createBufferedReader, type RangeReader, withReader } from '../io/readers';
import { MAX_COMMENT_BYTES } from '../limits';

export interface LocatedEntry {
  encodedName: Uint8Array;
  payload: PayloadInfo;
  payloadOffset: number;
}

interface CentralDirectory {
  offset: number;
  headers: CentralHeader[];
}

/**
 * Lists the entries of a batch archive or of one of the app's archives. Rejects with
 * `ARCHIVE_CORRUPT` unless each payload ends where the next record starts, which is how a write
 * that the native library lost is detected.
 */
export async function readArchiveEntries(
  fileSystem: FileSystem,
  uri: string,
): Promise<LocatedEntry[]> {
  const { sizeBytes } = await getExistingFileInfo(fileSystem, uri);
  return withReader(fileSystem, uri, async (fileReader) => {
    const reader = createBufferedReader(fileReader);
    const directory = await readCentralDirectory(reader, sizeBytes);
    const entries: LocatedEntry[] = [];
    for (const header of directory.headers) {
      const nextHeader = directory.headers[entries.length + 1];
      const nextRecordOffset = nextHeader?.localHeaderOffset ?? directory.offset;
      entries.push(await locateEntry(reader, header, nextRecordOffset));
      if (isTimeSliceExpired()) await yieldToEventLoop();
    }
    return entries;
  });
}

export async function readCentralDirectory(
  reader: RangeReader,
  archiveBytes: number,
): Promise<CentralDirectory> {
  const tailBytes = Math.min(archiveBytes, END_RECORD_FIXED_BYTES + MAX_COMMENT_BYTES);
  const endRecord = findEndRecord(await reader.readBytes(archiveBytes - tailBytes, tailBytes));
  const { centralDirectoryOffset: offset, centralDirectorySizeBytes: length } = endRecord;
  assertFieldAtMost(
    'central directory end',
    offset + length,
    archiveBytes - END_RECORD_FIXED_BYTES,
  );

  const directoryReader = new LittleEndianReader(await reader.readBytes(offset, length));
  const headers: CentralHeader[] = [];
  while (directoryReader.remainingBytes > 0) {
    headers.push(decodeCentralHeader(directoryReader));
    if (isTimeSliceExpired()) await yieldToEventLoop();
  }
  assertFieldEquals('central header count', headers.length, endRecord.entryCount);
  return { offset, headers };
}

async function locateEntry(
  reader: RangeReader,
  { encodedName, localHeaderOffset, hasDataDescriptor, payload }: CentralHeader,
  nextRecordOffset: number,
): Promise<LocatedEntry> {
  assertFieldAtMost('local header offset', localHeaderOffset, nextRecordOffset);
  const fixedPart = await reader.readBytes(localHeaderOffset, LOCAL_HEADER_FIXED_BYTES);
  const payloadOffset = localHeaderOffset + decodeLocalHeaderSize(fixedPart);
  const payloadEnd = payloadOffset + payload.compressedBytes;
  if (hasDataDescriptor) {
    assertFieldAtMost('payload end', payloadEnd, nextRecordOffset);
    // The signature is optional; without it a descriptor starts with the CRC (APPNOTE 4.3.9).
    const firstField = new LittleEndianReader(await reader.readBytes(payloadEnd, 4)).readUint32();
    if (firstField !== DATA_DESCRIPTOR_SIGNATURE) {
      assertFieldEquals('data descriptor CRC', firstField, payload.crc32);
    }
  } else {
    assertFieldEquals('payload end', payloadEnd, nextRecordOffset);
  }
  return { encodedName, payload, payloadOffset };
}
