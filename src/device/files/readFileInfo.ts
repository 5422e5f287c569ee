import { File } from 'expo-file-system';

import { isContentUri } from '@/common/uri';
import type { FileInfo } from '@/platform/FileSystem';

/** Returns null when `uri` is missing or is a directory. */
export function readFileInfo(uri: string): FileInfo | null {
  const file = new File(uri);
  if (!isContentUri(uri)) return file.exists ? readSizeAndTime(file) : null;

  // `exists` costs a provider query, and `lastModified` already throws for a directory.
  try {
    return readSizeAndTime(file);
  } catch (error) {
    if (file.exists) throw error;
    return null;
  }
}

function readSizeAndTime(file: File): FileInfo | null {
  // The declared type omits the null that a missing file gives.
  const sizeBytes = file.size as number | null;
  if (sizeBytes === null) return null;
  const modifiedAtMs = file.lastModified;
  // Android reports an unknown time as 0.
  return { sizeBytes, modifiedAtMs: modifiedAtMs === 0 ? null : modifiedAtMs };
}
