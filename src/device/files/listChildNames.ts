import { Directory } from 'expo-file-system';
import { readDirectoryAsync, StorageAccessFramework } from 'expo-file-system/legacy';
import { zipWith } from 'remeda';

import { isContentUri, joinUri } from '@/common/uri';
import { PlatformError } from '@/platform/PlatformError';

import { isExternalStorageUri, normalizeUri, parseDisplayName } from './nativeUris';

export interface NamedChild {
  uri: string;
  name: string;
}

/**
 * Lists the URI and display name of each child. The legacy functions run off the JavaScript
 * thread, unlike `Directory.list`, but accept no content provider other than external storage.
 */
export async function listChildNames(directoryUri: string): Promise<NamedChild[]> {
  if (!isContentUri(directoryUri)) {
    const names = await readDirectoryAsync(directoryUri);
    return names.map((name) => ({ uri: joinUri(directoryUri, name), name }));
  }
  const childUris = isExternalStorageUri(directoryUri)
    ? await StorageAccessFramework.readDirectoryAsync(directoryUri)
    : listProviderChildUris(directoryUri);
  const names = getDisplayNames(directoryUri, childUris);
  return zipWith(childUris, names, (uri, name) => ({ uri, name }));
}

function listProviderChildUris(directoryUri: string): string[] {
  const directory = new Directory(directoryUri);
  // `list` reports an inaccessible directory as empty.
  if (!directory.exists) {
    throw new PlatformError('ACCESS_DENIED', `directoryUri ${directoryUri} is not accessible`);
  }
  return directory.list().map((child) => normalizeUri(child.uri));
}

function getDisplayNames(directoryUri: string, childUris: string[]): string[] {
  const parsedNames = childUris.map(parseDisplayName);
  if (parsedNames.every((name) => name !== null)) return parsedNames;

  // Only `info` exposes display names, and it also totals the whole subtree synchronously. It
  // repeats the query of `list`, so the order matches unless it omits a child that has no name.
  const names = new Directory(directoryUri).info().files ?? [];
  if (names.length !== childUris.length) {
    throw new PlatformError(
      'IO_FAILED',
      `directoryUri ${directoryUri} has ${childUris.length} children but ${names.length} names`,
    );
  }
  return names;
}
