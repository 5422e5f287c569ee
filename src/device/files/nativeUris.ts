import { isContentUri } from '@/common/uri';

const EXTERNAL_STORAGE_PREFIX = 'content://com.android.externalstorage.documents/';

/**
 * Removes the slash that expo-file-system appends to a directory URI, and encodes the characters
 * that the WHATWG URL parser leaves in a path but `java.net.URI` rejects.
 */
export function normalizeUri(nativeUri: string): string {
  const uri = nativeUri.replace(/\/$/, '');
  // Android grants access to one exact spelling of a content URI.
  return isContentUri(uri) ? uri : uri.replace(/[[\]|^]/g, encodeURIComponent);
}

/** True for a document in Android's shared storage, on an SD card or on a USB drive. */
export function isExternalStorageUri(uri: string): boolean {
  return uri.startsWith(EXTERNAL_STORAGE_PREFIX);
}

/**
 * Returns the display name that a normalized URI contains. Returns null for a storage root and for
 * an opaque document ID such as `msf:56`.
 */
export function parseDisplayName(uri: string): string | null {
  const lastSegment = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  if (!isContentUri(uri)) return lastSegment;
  if (!isExternalStorageUri(uri) && !lastSegment.startsWith('raw:/')) return null;

  // These document IDs have the form `<volume>:<path>`.
  const path = lastSegment.slice(lastSegment.indexOf(':') + 1);
  return path.split('/').filter(Boolean).pop() ?? null;
}
