// expo-file-system and its legacy entry point, as their Kotlin and Swift sources behave.

import { Platform } from 'react-native';

import { CACHE_URI, createCodedError, DOCUMENT_URI, nativeStorage } from './nativeStorage';

export const PURGEABLE_BYTES = Platform.OS === 'ios' ? 2_000_000_000 : 0;
const RESERVED_BYTES = Platform.OS === 'android' ? 128_000_000 : 0;

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

function queryNode(uri, queryCount) {
  if (uri.startsWith('content://')) nativeStorage.providerQueryCount += queryCount;
  return nativeStorage.getNode(uri);
}

function requireNode(uri) {
  const node = nativeStorage.getNode(uri);
  if (!node) throw new Error('open failed: ENOENT (No such file or directory)');
  return node;
}

export class File {
  constructor(public uri) {}

  get name() {
    return decodeURIComponent(this.uri).split('/').pop();
  }

  get exists() {
    const node = queryNode(this.uri, 1);
    return Boolean(node) && !node.isDirectory && !node.isDanglingLink;
  }

  get size() {
    const node = queryNode(this.uri, 2);
    if (Platform.OS === 'ios' && node?.linkTargetPath) return node.linkTargetPath.length;
    return node?.bytes.length ?? null;
  }

  get lastModified() {
    const node = queryNode(this.uri, 3);
    if (node?.isDirectory) throw createCodedError('ERR_INVALID_TYPE_FILE');
    return node?.modifiedAtMs ?? null;
  }

  create() {
    if (this.exists) throw new Error('Unable to create file or directory: it already exists');
    if (nativeStorage.writableBytes > 0) nativeStorage.addFile(this.uri, '');
    // iOS ignores the failure.
    else if (Platform.OS === 'android') throw new Error('No space left on device');
  }

  delete() {
    nativeStorage.synchronouslyDeletedUris.push(this.uri);
    nativeStorage.deleteTree(requireNode(this.uri).uri);
  }

  open(mode = 'rw') {
    const { uri } = this;
    const node = requireNode(uri);
    if (node.isUnreadable || (node.isReadOnly && mode !== 'r')) {
      throw new Error('open failed: EACCES (Permission denied)');
    }
    return {
      offset: 0,
      size: node.bytes.length,
      readBytes(length) {
        const bytes = new Uint8Array(node.bytes.subarray(this.offset, this.offset + length));
        this.offset += bytes.length;
        return bytes;
      },
      writeBytes: (bytes) => nativeStorage.appendBytes(uri, bytes),
      close: () => undefined,
    };
  }

  async copy(destination) {
    const { bytes, pipedContent } = requireNode(this.uri);
    const targetUri = this.createCopyTarget(destination);
    if (!pipedContent) nativeStorage.appendBytes(targetUri, bytes);
  }

  async move(destination) {
    await this.copy(destination);
    nativeStorage.deleteTree(this.uri);
  }

  private createCopyTarget(destination) {
    const isTree = destination instanceof Directory;
    const exists = isTree
      ? this.name in nativeStorage.readDirectory(destination.uri)
      : destination.exists;
    if (exists) throw createCodedError('ERR_DESTINATION_ALREADY_EXISTS');
    return isTree
      ? nativeStorage.addDocument(destination.uri.slice(0, -1), this.name, '')
      : nativeStorage.addFile(destination.uri, '');
  }
}

export class Directory {
  static async pickDirectoryAsync() {
    return new Directory(await nativeStorage.pickDirectory());
  }

  uri;

  constructor(uri) {
    this.uri = uri.replace(/\/?$/, '/');
  }

  get exists() {
    return queryNode(this.uri, 1)?.isDirectory === true;
  }

  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error('Unable to create: it already exists');
    if (nativeStorage.writableBytes === 0) throw new Error('directory could not be created');
    nativeStorage.addNode(this.uri, { isDirectory: true });
  }

  list() {
    return nativeStorage
      .listChildren(this.uri)
      .map(({ uri }) => (queryNode(uri, 1).isDirectory ? new Directory(uri) : new File(uri)));
  }

  info() {
    return { files: nativeStorage.listChildren(this.uri).flatMap((child) => child.name ?? []) };
  }
}

export const Paths = {
  cache: new Directory(CACHE_URI),
  document: new Directory(DOCUMENT_URI),
  get availableDiskSpace() {
    return nativeStorage.writableBytes + RESERVED_BYTES;
  },
};

export const StorageAccessFramework = {
  async readDirectoryAsync(uri) {
    if (!uri.startsWith('content://com.android.externalstorage')) {
      throw new Error(`The URI '${uri}' is not a Storage Access Framework URI.`);
    }
    if (!nativeStorage.getNode(uri)) throw new Error(`Location '${uri}' isn't readable.`);
    return nativeStorage.listChildren(uri).map((child) => child.uri);
  },
};

export async function readDirectoryAsync(uri) {
  return nativeStorage.listChildren(requireNode(uri).uri).map((child) => child.name);
}

export async function copyAsync({ from, to }) {
  const { bytes, pipedContent } = requireNode(from);
  nativeStorage.addFile(to, pipedContent ?? bytes);
}

export async function deleteAsync(uri, { idempotent }) {
  const isInAppStorage = uri.startsWith(CACHE_URI) || uri.startsWith(DOCUMENT_URI);
  if (Platform.OS === 'ios' && !isInAppStorage && new File(uri).exists) {
    throw new Error(`File '${uri}/..' is not writable`);
  }
  if (!idempotent) requireNode(uri);
  nativeStorage.deleteTree(uri);
}

export async function getFreeDiskStorageAsync() {
  return nativeStorage.writableBytes + PURGEABLE_BYTES;
}
