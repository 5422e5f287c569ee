import { Platform } from 'react-native';

export const CACHE_URI = 'file:///app/cache';
export const DOCUMENT_URI = 'file:///app/documents';
/** Where the iOS document picker leaves its copies. */
export const INBOX_URI = 'file:///app/tmp/Inbox';
export const SHARED_TREE_URI =
  'content://com.android.externalstorage.documents/tree/primary%3ADocs';
export const DOWNLOADS_TREE_URI =
  'content://com.android.providers.downloads.documents/tree/msd%3A12';

/** The files and content providers behind the mock of expo-file-system. */
class NativeStorage {
  nodes = new Map();
  providerQueryCount = 0;
  writableBytes = 0;
  synchronouslyDeletedUris = [];
  /** 'diskFull' throws after a partial write; 'truncated' reports success after one. */
  writeFault = null;
  pickDirectory = jest.fn();

  reset() {
    this.nodes.clear();
    this.providerQueryCount = 0;
    this.writableBytes = 9_000_000_000;
    this.synchronouslyDeletedUris = [];
    this.writeFault = null;
    [CACHE_URI, DOCUMENT_URI, SHARED_TREE_URI, DOWNLOADS_TREE_URI].forEach((uri) =>
      this.addNode(uri, { isDirectory: true }),
    );
  }

  getNode(uri) {
    return this.nodes.get(getKey(uri));
  }

  addNode(uri, properties) {
    const key = getKey(uri);
    const separatorIndex = key.lastIndexOf('/');
    this.nodes.set(key, {
      uri,
      name: key.slice(separatorIndex + 1),
      parentKey: key.slice(0, separatorIndex),
      bytes: Buffer.alloc(0),
      modifiedAtMs: 1_000,
      ...properties,
    });
    return uri;
  }

  addFile(uri, content, properties = {}) {
    return this.addNode(uri, { bytes: Buffer.from(content), ...properties });
  }

  /** External storage puts the path in a document ID; Downloads uses a number. */
  addDocument(treeUri, name, content, properties = {}) {
    const id = treeUri === SHARED_TREE_URI ? `primary:Docs/${name}` : `msf:${this.nodes.size}`;
    const uri = `${treeUri}/document/${encodeURIComponent(id)}`;
    return this.addFile(uri, content, { name, parentKey: treeUri, ...properties });
  }

  listChildren(uri) {
    return [...this.nodes.values()].filter((node) => node.parentKey === getKey(uri));
  }

  listFileUris(directoryUri) {
    return [...this.nodes.values()]
      .filter((node) => !node.isDirectory && node.uri.startsWith(directoryUri))
      .map((node) => node.uri);
  }

  /** Maps the name of each child to its text. */
  readDirectory(uri) {
    return Object.fromEntries(this.listChildren(uri).map((node) => [node.name, `${node.bytes}`]));
  }

  readText(uri) {
    return this.getNode(uri)?.bytes.toString();
  }

  appendBytes(uri, bytes) {
    const node = this.getNode(uri);
    node.bytes = Buffer.concat([node.bytes, this.writeFault ? bytes.subarray(0, 1) : bytes]);
    if (this.writeFault !== 'diskFull') return;
    throw new Error(
      Platform.select({
        android: 'write failed: ENOSPC (No space left on device)',
        ios: 'The file couldn’t be saved because there isn’t enough space.',
      }),
    );
  }

  deleteTree(uri) {
    this.listChildren(uri).forEach((child) => this.deleteTree(child.uri));
    this.nodes.delete(getKey(uri));
  }
}

function getKey(uri) {
  if (/[[\]|^# ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  const trimmedUri = uri.replace(/\/$/, '');
  return uri.startsWith('file://') ? decodeURIComponent(trimmedUri) : trimmedUri;
}

export const nativeStorage = new NativeStorage();

export function createCodedError(code, message = code) {
  return Object.assign(new Error(message), { code });
}
