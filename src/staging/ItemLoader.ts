import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import type { SavedStagedItem } from '@/database/jsonFormats';
import type { Cryptography } from '@/platform/Cryptography';
import type { FileSystem } from '@/platform/FileSystem';
import type { PickedDirectory, PickedFile } from '@/platform/Pickers';
import { scanDirectory } from '@/zip/sources/scanDirectory';
import type { SourceNode } from '@/zip/sources/SourceNode';

import type { CopyStore } from './CopyStore';
import { scanItem } from './scanItem';
import { createStagedItem, type StagedItem } from './StagedItem';

interface Dependencies {
  cryptography: Cryptography;
  fileSystem: FileSystem;
}

/** Makes staged items from picker results and from the saved snapshot. */
export class ItemLoader {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly copyStore: CopyStore,
  ) {}

  createFileItem(file: PickedFile, sourceType: SavedStagedItem['sourceType']): StagedItem {
    const { name, sizeBytes, modifiedAtMs } = file;
    const savedItem: SavedStagedItem = {
      id: this.dependencies.cryptography.createUuid(),
      sourceType,
      displayName: name,
      originalUri: file.isAppCopy ? null : file.uri,
      assetId: file.assetId,
      modifiedAtMs,
      removedUris: [],
    };
    const uri = this.copyStore.getSourceUri(savedItem);
    return createStagedItem(savedItem, { kind: 'file', uri, name, sizeBytes, modifiedAtMs });
  }

  async createDirectoryItem(directory: PickedDirectory, signal?: AbortSignal): Promise<StagedItem> {
    const { cryptography, fileSystem } = this.dependencies;
    const savedItem: SavedStagedItem = {
      id: cryptography.createUuid(),
      sourceType: 'directory',
      displayName: directory.name,
      originalUri: directory.uri,
      assetId: null,
      modifiedAtMs: null,
      removedUris: [],
    };
    return createStagedItem(savedItem, await scanDirectory(fileSystem, directory, signal));
  }

  /** Never rejects. */
  async restoreItems(savedItems: readonly SavedStagedItem[]): Promise<StagedItem[]> {
    const items: StagedItem[] = [];
    for (const savedItem of savedItems) {
      if (isTimeSliceExpired()) await yieldToEventLoop();
      const uri = this.copyStore.getSourceUri(savedItem);
      // The scan rejects for a directory that has grown past a limit since it was staged.
      const item = await scanItem(this.dependencies.fileSystem, savedItem, uri).catch(() =>
        createStagedItem(savedItem, { kind: 'unreadable', uri, name: savedItem.displayName }),
      );
      items.push(item);
    }
    return items;
  }

  /** Scans directories only: the engine reads each file's current size as it compresses. */
  async rescanSources(items: readonly StagedItem[], signal: AbortSignal): Promise<SourceNode[]> {
    const sources: SourceNode[] = [];
    for (const item of items) {
      const { source } =
        item.sourceType === 'directory'
          ? await scanItem(this.dependencies.fileSystem, item, item.source.uri, signal)
          : item;
      sources.push(source);
    }
    return sources;
  }
}
