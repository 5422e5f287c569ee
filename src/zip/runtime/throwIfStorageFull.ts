import type { FileSystem } from '@/platform/FileSystem';
import { PlatformError } from '@/platform/PlatformError';

/** A file system refuses writes a little before its reported free space reaches zero. */
const MIN_FREE_BYTES = 32_000_000;

/**
 * Names the real cause of a failed write: native libraries hide a full disk or misreport it.
 * `requiredBytes` is the size of a write whose partial output has been deleted since.
 */
export async function throwIfStorageFull(
  fileSystem: FileSystem,
  { cause, requiredBytes = 0 }: { cause?: unknown; requiredBytes?: number } = {},
): Promise<void> {
  const freeBytes = await fileSystem.getFreeSpaceBytes();
  if (freeBytes < requiredBytes + MIN_FREE_BYTES) {
    throw new PlatformError('STORAGE_FULL', `a write failed with freeBytes ${freeBytes}`, cause);
  }
}
