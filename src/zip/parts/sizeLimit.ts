import { mapTimeSliced } from '@/common/timeSlicedLoops';

import { END_RECORD_FIXED_BYTES } from '../format/constants';
import { getEntrySizeBytes } from '../format/encodeEntryHeaders';
import { EMPTY_PAYLOAD } from '../format/EntryHeader';
import type { BuildManifest } from '../manifest/BuildManifest';
import { ZipError } from '../ZipError';

/** Returns how many bytes of entries, headers included, fit in an archive of that size. */
export function getPartCapacityBytes(sizeLimitBytes: number): number {
  return sizeLimitBytes - END_RECORD_FIXED_BYTES;
}

export function getDirectoryEntrySizes(manifest: BuildManifest): Promise<number[]> {
  return mapTimeSliced(manifest.emptyDirectoryPaths, (path) =>
    getEntrySizeBytes({ path, isDirectory: true, payload: EMPTY_PAYLOAD }),
  );
}

/** Refuses a limit that leaves no room for an entry, or for one of the empty directories. */
export async function assertUsableSizeLimit(
  manifest: BuildManifest,
  sizeLimitBytes: number | null,
): Promise<void> {
  if (sizeLimitBytes === null) return;
  const capacityBytes = getPartCapacityBytes(sizeLimitBytes);
  const directorySizes = await getDirectoryEntrySizes(manifest);
  const isUsable = capacityBytes > 0 && directorySizes.every((size) => size <= capacityBytes);
  if (!isUsable) {
    throw new ZipError('SIZE_LIMIT_TOO_SMALL', `sizeLimitBytes ${sizeLimitBytes} fits no entry`);
  }
}
