import { isContentUri } from '@/common/uri';
import type { FileSystem } from '@/platform/FileSystem';

const PROVIDER_PREFIX = 'content://documents/';

/** Returns an opaque URI that, like many of Android's, does not contain the file's name. */
export function toContentUri(fileUri: string): string {
  return PROVIDER_PREFIX + Buffer.from(fileUri).toString('base64url');
}

/** Makes exactly those calls accept `content://` URIs that do so on Android. */
export function addContentProvider(fileSystem: FileSystem): FileSystem {
  return {
    ...fileSystem,
    getFileInfo: (uri) => fileSystem.getFileInfo(toFileUri(uri)),
    copyFile: (uri, destinationUri) => fileSystem.copyFile(toFileUri(uri), destinationUri),
    async listDirectory(uri) {
      const children = await fileSystem.listDirectory(toFileUri(uri));
      if (!isContentUri(uri)) return children;
      return children.map((child) => ({ ...child, uri: toContentUri(child.uri) }));
    },
  };
}

function toFileUri(uri: string): string {
  if (!isContentUri(uri)) return uri;
  return Buffer.from(uri.slice(PROVIDER_PREFIX.length), 'base64url').toString();
}
