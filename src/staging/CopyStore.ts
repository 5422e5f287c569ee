import { getExtension } from '@/common/fileCategory';
import { ignoreFailure } from '@/common/ignoreFailure';
import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import { joinUri } from '@/common/uri';
import type { SavedStagedItem } from '@/database/jsonFormats';
import type { FileSystem } from '@/platform/FileSystem';

/**
 * The app's own copies of picked files. Staging, a pending Undo and each build hold references to
 * the copies that they need; a copy is deleted with its last reference.
 */
export class CopyStore {
  private readonly directoryUri: string;
  private readonly referenceCounts = new Map<string, number>();

  constructor(private readonly fileSystem: FileSystem) {
    this.directoryUri = joinUri(fileSystem.cacheDirectoryUri, 'staging');
  }

  getSourceUri(item: SavedStagedItem): string {
    return item.originalUri ?? joinUri(this.directoryUri, getCopyName(item));
  }

  /** Moves each picker's short-lived copy to its item's source URI. */
  async importCopies(copies: { pickedUri: string; item: SavedStagedItem }[]): Promise<void> {
    await this.fileSystem.createDirectory(this.directoryUri);
    for (const { pickedUri, item } of copies) {
      if (isTimeSliceExpired()) await yieldToEventLoop();
      await this.fileSystem.moveFile(pickedUri, this.getSourceUri(item));
    }
  }

  /** Returns the function that releases the references. */
  retainCopies(items: readonly SavedStagedItem[]): () => Promise<void> {
    const copiedItems = items.filter(({ originalUri }) => originalUri === null);
    for (const { id } of copiedItems) this.changeReferenceCount(id, 1);
    return () => {
      const unusedItems = copiedItems.filter(({ id }) => this.changeReferenceCount(id, -1) === 0);
      return this.deleteCopies(unusedItems.map((item) => this.getSourceUri(item)));
    };
  }

  async deleteCopies(uris: string[]): Promise<void> {
    for (const uri of uris) {
      if (isTimeSliceExpired()) await yieldToEventLoop();
      await ignoreFailure(this.fileSystem.deleteFile(uri));
    }
  }

  /** Deletes the copies that an earlier process left without a staged item. */
  async deleteOrphanedCopies(items: readonly SavedStagedItem[]): Promise<void> {
    await this.fileSystem.createDirectory(this.directoryUri);
    const copyNames = new Set(items.map(getCopyName));
    const children = await this.fileSystem.listDirectory(this.directoryUri);
    await this.deleteCopies(
      children.filter(({ name }) => !copyNames.has(name)).map(({ uri }) => uri),
    );
  }

  private changeReferenceCount(itemId: string, delta: number): number {
    const count = (this.referenceCounts.get(itemId) ?? 0) + delta;
    if (count === 0) this.referenceCounts.delete(itemId);
    else this.referenceCounts.set(itemId, count);
    return count;
  }
}

/** Keeps the extension, by which the system chooses a decoder for thumbnails. */
function getCopyName({ id, displayName }: SavedStagedItem): string {
  return `${id}.${getExtension(displayName) || 'bin'}`;
}
