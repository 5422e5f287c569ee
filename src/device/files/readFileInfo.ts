import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { isContentUri } from '@/common/uri';
import type { FileInfo } from '@/platform/FileSystem';

/** PATH_MAX on iOS. */
const MAX_SYMBOLIC_LINK_BYTES = 1024;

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
  const mayBeSymbolicLink =
    Platform.OS === 'ios' && sizeBytes > 0 && sizeBytes <= MAX_SYMBOLIC_LINK_BYTES;
  const modifiedAtMs = file.lastModified;
  return {
    sizeBytes: mayBeSymbolicLink ? (readContentSize(file) ?? sizeBytes) : sizeBytes,
    // Android reports an unknown time as 0.
    modifiedAtMs: modifiedAtMs === 0 ? null : modifiedAtMs,
  };
}

/** On iOS, `File.size` of a symbolic link is the length of its target's path. A handle follows it. */
function readContentSize(file: File): number | null {
  try {
    const handle = file.open(FileMode.ReadOnly);
    const sizeBytes = handle.size;
    handle.close();
    return sizeBytes;
  } catch {
    // The file is unreadable, which the build reports.
    return null;
  }
}
