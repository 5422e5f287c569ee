import { throwIfCancelled } from '@/common/cancellation';
import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import type { FileReader, FileSystem } from '@/platform/FileSystem';
import { PlatformError } from '@/platform/PlatformError';

/** Reads and writes block the JavaScript thread on a phone, so one must take far less than a frame. */
const CHUNK_BYTES = 1024 * 1024;
const READ_AHEAD_BYTES = 64 * 1024;

export type RangeReader = Pick<FileReader, 'readBytes'>;

export interface ByteRange {
  reader: RangeReader;
  offset: number;
  length: number;
}

/** Opens `uri` for the duration of `task`. */
export async function withReader<Result>(
  fileSystem: FileSystem,
  uri: string,
  task: (reader: RangeReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(uri);
  try {
    return await task(reader);
  } finally {
    await reader.close();
  }
}

/** Serves consecutive small reads from one file-system call. */
export function createBufferedReader(reader: RangeReader): RangeReader {
  let buffer = new Uint8Array(0);
  let bufferOffset = 0;
  return {
    async readBytes(offset, length) {
      if (offset < bufferOffset || offset + length > bufferOffset + buffer.length) {
        buffer = await reader.readBytes(offset, Math.max(length, READ_AHEAD_BYTES));
        bufferOffset = offset;
      }
      return buffer.subarray(offset - bufferOffset, offset - bufferOffset + length);
    },
  };
}

/** Passes the whole range to `consumeChunk`, yielding and checking `signal` between chunks. */
export async function readChunks(
  { reader, offset, length }: ByteRange,
  signal: AbortSignal,
  consumeChunk?: (chunk: Uint8Array<ArrayBuffer>) => Promise<void>,
): Promise<void> {
  for (let position = 0; position < length; position += CHUNK_BYTES) {
    if (isTimeSliceExpired()) await yieldToEventLoop();
    throwIfCancelled(signal);
    const expectedBytes = Math.min(CHUNK_BYTES, length - position);
    const chunk = await reader.readBytes(offset + position, expectedBytes);
    if (chunk.length !== expectedBytes) {
      throw new PlatformError(
        'IO_FAILED',
        `read ${chunk.length} bytes at offset ${offset + position}; expected ${expectedBytes}`,
      );
    }
    await consumeChunk?.(chunk);
  }
}
