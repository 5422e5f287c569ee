import type { FileInfo } from './FileSystem';

export interface PickedFile extends FileInfo {
  uri: string;
  /** The display name, with an extension that matches the content. */
  name: string;
  /**
   * True when `uri` is a short-lived `file://` copy, which the receiver must move or delete. The
   * system reuses such URIs, so they identify nothing. False for the user's original.
   */
  isAppCopy: boolean;
  /** The photo library's identifier, where it supplies one. */
  assetId: string | null;
}

export interface PickedDirectory {
  uri: string;
  name: string;
}

export type PhotoAccess = 'full' | 'limited' | 'denied';

/** System pickers. A cancelled picker gives an empty list or null; a failed one rejects. */
export interface Pickers {
  pickFiles(): Promise<PickedFile[]>;
  /** Prompts only when the platform needs a permission and the user has not answered yet. */
  requestPhotoAccess(): Promise<PhotoAccess>;
  /** Picks photos and videos. */
  pickPhotos(): Promise<PickedFile[]>;
  pickDirectory(): Promise<PickedDirectory | null>;
}
