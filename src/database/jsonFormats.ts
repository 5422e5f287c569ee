// The shapes that are stored as JSON. Like the schema, they change only with a migration, so
// they are declared apart from the engine's types that they match.

export interface ArchiveEntry {
  /** The path inside the ZIP, without a trailing slash. */
  readonly path: string;
  readonly isDirectory: boolean;
  readonly originalBytes: number;
  readonly compressedBytes: number;
  /** The source's time, whatever the archive's timestamp policy is. */
  readonly modifiedAtMs: number;
}

export interface ArchiveWarning {
  readonly path: string;
  readonly reason:
    | 'hidden'
    | 'excludedByRule'
    | 'removedByUser'
    | 'notDownloaded'
    | 'missing'
    | 'unreadable'
    | 'changed'
    | 'overSizeLimit'
    | 'renamed';
  readonly renamedPath: string | null;
}

export interface SavedStagedItem {
  readonly id: string;
  readonly sourceType: 'file' | 'photo' | 'directory' | 'drop';
  readonly displayName: string;
  /** The URI of the user's original; null when the app holds a copy, whose URI follows from `id`. */
  readonly originalUri: string | null;
  readonly assetId: string | null;
  readonly modifiedAtMs: number | null;
  /** Files inside a staged directory that the user removed. */
  readonly removedUris: readonly string[];
}
