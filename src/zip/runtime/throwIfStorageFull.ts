import type { FileSystem } from '@/platform/FileSystem';
import { PlatformError } from '@/platform/PlatformError';

/** A file system refuses writes a little before its reported free space reaches zero. */
const MIN_FREE_BYTES = 32_000_000;

/** Names the real cause of a failed write: native libraries hide a full disk or misreport it. */
export async function throwIfStorageFull(fileSystem: FileSystem, cause?: unknown): Promise<void> {
  const freeBytes = await fileSystem.getFreeSpaceBytes();
  if (freeBytes < MIN_FREE_BYTES) {
    throw new PlatformError('STORAGE_FULL', `a write failed with freeBytes ${freeBytes}`, cause);
  }
}
