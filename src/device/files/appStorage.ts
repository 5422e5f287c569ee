import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

import { joinUri } from '@/common/uri';

const TEMPORARY_DIRECTORY_NAME = 'AdapterCopies';

// expo-drag-drop-content-view also writes to ImagePicker.
const LIBRARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'VideoThumbnails'];

export function getLibraryCacheDirectoryUris(): string[] {
  return [...LIBRARY_DIRECTORY_NAMES, TEMPORARY_DIRECTORY_NAME].map((name) =>
    joinUri(Paths.cache.uri, name),
  );
}

/** True for a URI beneath the cache or document directory. */
export function isInAppStorage(uri: string): boolean {
  return uri.startsWith(Paths.cache.uri) || uri.startsWith(Paths.document.uri);
}

/** Creates an empty directory that the next launch deletes, and returns its URI. */
export function createTemporaryDirectory(): string {
  const uri = joinUri(Paths.cache.uri, TEMPORARY_DIRECTORY_NAME, randomUUID());
  new Directory(uri).create({ intermediates: true });
  return uri;
}
