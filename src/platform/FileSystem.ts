export interface FileInfo {
  sizeBytes: number;
  /** Null when the provider reports no time. */
  modifiedAtMs: number | null;
}

/** `name` is the display name, which a `content://` URI need not contain. */
export type DirectoryChild = { uri: string; name: string } & (
  ({ kind: 'file' } & FileInfo) | { kind: 'directory' } | { kind: 'unreadable' }
);

export interface FileReader {
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends `bytes`. The caller may reuse the buffer once the promise settles. */
  writeBytes(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
}

/**
 * Files by percent-encoded URI. `getFileInfo`, `listDirectory` and the source of `copyFile` accept
 * `content://` URIs; every other parameter is a `file://` URI. Failures are `PlatformError`s.
 */
export interface FileSystem {
  /** Private storage that the operating system keeps. */
  readonly documentDirectoryUri: string;
  /** Private storage that the operating system may purge. */
  readonly cacheDirectoryUri: string;
  /** Where the adapters' own libraries leave copies. Launch deletes these directories. */
  readonly libraryCacheDirectoryUris: readonly string[];

  /** Resolves to null when no file exists at `uri`. */
  getFileInfo(uri: string): Promise<FileInfo | null>;
  /** Lists direct children in no particular order. Rejects when the directory cannot be read. */
  listDirectory(uri: string): Promise<DirectoryChild[]>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(uri: string): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates a new file in an existing directory. */
  createWriter(uri: string): Promise<FileWriter>;
  /** Copies off the JavaScript thread. `destinationUri` must not exist. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** `destinationUri` must not exist. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(uri: string): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
}
