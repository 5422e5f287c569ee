import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';

import { END_RECORD_FIXED_BYTES, ZIP64_SENTINEL } from '../format/constants';
import { encodeEntryHeaders } from '../format/encodeEntryHeaders';
import { encodeEndRecord } from '../format/endRecord';
import type { EntryHeader } from '../format/EntryHeader';
import type { OutputFile } from '../io/OutputFile';
import { type RangeReader, readChunks } from '../io/readers';
import { MAX_COMMENT_BYTES } from '../limits';
import { ZipError } from '../ZipError';

const MAX_RECORD_BYTES = ZIP64_SENTINEL - END_RECORD_FIXED_BYTES - MAX_COMMENT_BYTES;

export interface PayloadSource {
  reader: RangeReader;
  offset: number;
  onBytesCopied?: (byteCount: number) => void;
}

export interface AppendedEntry {
  header: EntryHeader;
  encodedName: Uint8Array;
  centralHeader: Uint8Array<ArrayBuffer>;
  localHeaderOffset: number;
  payloadOffset: number;
}

/** Writes ZIP records around payloads that are already compressed and encrypted. */
export class ArchiveWriter {
  readonly entries: AppendedEntry[] = [];
  private readonly file: OutputFile;
  private readonly signal: AbortSignal;
  private entriesEndOffset = 0;
  private centralDirectorySizeBytes = 0;

  constructor(file: OutputFile, signal: AbortSignal) {
    this.file = file;
    this.signal = signal;
  }

  /** `source` is null for a directory. */
  async appendEntry(header: EntryHeader, source: PayloadSource | null): Promise<void> {
    const localHeaderOffset = this.entriesEndOffset;
    const { encodedName, localHeader, centralHeader } = encodeEntryHeaders(
      header,
      localHeaderOffset,
    );
    const payloadOffset = localHeaderOffset + localHeader.length;
    const length = header.payload.compressedBytes;
    assertFitsWithoutZip64(
      payloadOffset + length + this.centralDirectorySizeBytes + centralHeader.length,
    );

    if (isTimeSliceExpired()) await yieldToEventLoop();
    await this.file.appendBytes(localHeader);
    if (source !== null) {
      const { reader, offset, onBytesCopied } = source;
      await readChunks({ reader, offset, length }, this.signal, async (chunk) => {
        await this.file.appendBytes(chunk);
        onBytesCopied?.(chunk.length);
      });
    }

    this.entries.push({ header, encodedName, centralHeader, localHeaderOffset, payloadOffset });
    this.entriesEndOffset = payloadOffset + length;
    this.centralDirectorySizeBytes += centralHeader.length;
  }

  /** Removes what a rejected `appendEntry` wrote, which a streaming extractor would unpack. */
  discardIncompleteEntry(): Promise<void> {
    return this.file.truncate(this.entriesEndOffset);
  }

  async appendCentralDirectory(comment: string): Promise<void> {
    for (const { centralHeader } of this.entries) {
      await this.file.appendBytes(centralHeader);
      if (isTimeSliceExpired()) await yieldToEventLoop();
    }
    const endRecord = {
      entryCount: this.entries.length,
      centralDirectorySizeBytes: this.centralDirectorySizeBytes,
      centralDirectoryOffset: this.entriesEndOffset,
    };
    await this.file.appendBytes(encodeEndRecord(endRecord, comment));
  }
}

/** The manifest is within the limits, but its sources may have grown since the scan. */
function assertFitsWithoutZip64(recordBytes: number): void {
  if (recordBytes > MAX_RECORD_BYTES) {
    throw new ZipError(
      'TOTAL_TOO_LARGE',
      `recordBytes is ${recordBytes}; expected at most ${MAX_RECORD_BYTES}`,
    );
  }
}
