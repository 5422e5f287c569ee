import { ZipError } from './ZipError';

// Within these limits every size, offset and count fits its field, so no archive needs ZIP64.
export const MAX_TOTAL_BYTES = 4_000_000_000;
/** Exclusive: a file must be smaller than this. */
const MAX_FILE_BYTES = 4_000_000_000;
export const MAX_COMMENT_BYTES = 65_535;
const MAX_ENTRY_COUNT = 65_534;
const MAX_DIRECTORY_DEPTH = 64;

export function assertWithinSizeLimits(
  files: readonly { name: string; sizeBytes: number }[],
): void {
  let totalBytes = 0;
  for (const { name, sizeBytes } of files) {
    if (sizeBytes >= MAX_FILE_BYTES) {
      throw new ZipError(
        'FILE_TOO_LARGE',
        `sizeBytes is ${sizeBytes}; expected less than ${MAX_FILE_BYTES}`,
        { userMessage: `"${name}" is too large. Each file must be under 4 GB.` },
      );
    }
    totalBytes += sizeBytes;
  }
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new ZipError(
      'TOTAL_TOO_LARGE',
      `totalBytes is ${totalBytes}; expected at most ${MAX_TOTAL_BYTES}`,
    );
  }
}

export function assertWithinEntryLimit(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new ZipError(
      'TOO_MANY_ENTRIES',
      `entryCount is ${entryCount}; expected at most ${MAX_ENTRY_COUNT}`,
    );
  }
}

/** A staged directory has depth 1. */
export function assertWithinDepthLimit(depth: number): void {
  if (depth > MAX_DIRECTORY_DEPTH) {
    throw new ZipError(
      'DIRECTORY_TOO_DEEP',
      `depth is ${depth}; expected at most ${MAX_DIRECTORY_DEPTH}`,
    );
  }
}
