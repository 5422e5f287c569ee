import pLimit from 'p-limit';
import { once } from 'remeda';
import { proxy, ref } from 'valtio/vanilla';

import { ignoreFailure } from '@/common/ignoreFailure';
import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import type { SavedStagedItem } from '@/database/jsonFormats';
import type { AppDatabase } from '@/database/openDatabase';
import type { Cryptography } from '@/platform/Cryptography';
import type { FileSystem } from '@/platform/FileSystem';
import type { PickedDirectory, PickedFile } from '@/platform/Pickers';
import { scanDirectory } from '@/zip/sources/scanDirectory';
import type { SourceNode } from '@/zip/sources/SourceNode';

import { assertWithinStagingLimits } from './assertWithinStagingLimits';
import { CopyStore } from './CopyStore';
import { scanItem } from './scanItem';
import {
  createStagedItem,
  getIdentityKey,
  toSavedItem,
  type SourceReference,
  type StagedItem,
} from './StagedItem';
import { subtractSources } from './subtractSources';

interface StagingState {
  items: readonly StagedItem[];
  /** True until the saved items have been read again after launch. */
  isRestoring: boolean;
  /** A superset of `items` that a removal leaves unchanged, so that it restarts no analysis. */
  itemsAtLastAddition: readonly StagedItem[];
}

/** A removal that can be undone. The removed copies are kept until either function is called. */
export interface PendingRemoval {
  undoRemoval: () => Promise<void>;
  confirmRemoval: () => Promise<void>;
}

/** The staged items at one instant, kept readable for a build whatever happens to Staging. */
export interface SourceLease {
  /** The sources as Staging last scanned them. */
  sources: SourceNode[];
  /** Expands the directories again, to include changes made since they were staged. */
  rescanSources: (signal: AbortSignal) => Promise<SourceNode[]>;
  releaseSources: () => Promise<void>;
}

interface Dependencies {
  cryptography: Cryptography;
  database: Pick<AppDatabase, 'stagingSnapshot'>;
  fileSystem: FileSystem;
}

export class StagingService {
  readonly state = proxy<StagingState>({
    items: ref([]),
    isRestoring: true,
    itemsAtLastAddition: ref([]),
  });

  private readonly copyStore: CopyStore;
  private readonly runExclusively = pLimit(1);
  private releaseStagedCopies = () => Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {
    this.copyStore = new CopyStore(dependencies.fileSystem);
  }

  /** Runs once at launch, with the saved snapshot. Never rejects. */
  restoreItems(savedItems: readonly SavedStagedItem[]): Promise<void> {
    return this.runExclusively(async () => {
      await ignoreFailure(this.copyStore.deleteOrphanedCopies(savedItems));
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
      await this.publishItems(items);
      this.state.itemsAtLastAddition = this.state.items;
      this.state.isRestoring = false;
    });
  }

  /** Stages all of `files` or none. Resolves to the number of new rows. */
  async addFiles(files: PickedFile[], sourceType: 'file' | 'photo' | 'drop'): Promise<number> {
    const items: StagedItem[] = [];
    const copies: { pickedUri: string; item: StagedItem }[] = [];
    for (const file of files) {
      if (isTimeSliceExpired()) await yieldToEventLoop();
      const item = this.createFileItem(file, sourceType);
      items.push(item);
      if (file.isAppCopy) copies.push({ pickedUri: file.uri, item });
    }

    const releaseCopies = this.copyStore.retainCopies(items);
    try {
      await this.copyStore.importCopies(copies);
      return await this.addItems(items);
    } catch (error) {
      await this.copyStore.deleteCopies(copies.map(({ pickedUri }) => pickedUri));
      throw error;
    } finally {
      await releaseCopies();
    }
  }

  /** Resolves to the number of new rows: 0 when the directory was already staged. */
  async addDirectory(directory: PickedDirectory, signal?: AbortSignal): Promise<number> {
    const source = await scanDirectory(this.dependencies.fileSystem, directory, signal);
    const savedItem: SavedStagedItem = {
      id: this.dependencies.cryptography.createUuid(),
      sourceType: 'directory',
      displayName: directory.name,
      originalUri: directory.uri,
      assetId: null,
      modifiedAtMs: null,
      removedUris: [],
    };
    return this.addItems([createStagedItem(savedItem, source)]);
  }

  /** Only the latest removal should be undone: Undo restores the list as it was before it. */
  removeSources(references: readonly SourceReference[]): Promise<PendingRemoval> {
    return this.runExclusively(async () => {
      const previousItems = this.state.items;
      const releaseCopies = once(this.copyStore.retainCopies(previousItems));
      try {
        await this.saveItems(subtractSources(previousItems, references));
      } catch (error) {
        await releaseCopies();
        throw error;
      }
      const restoreItems = () => this.saveMergedItems(previousItems, this.state.items, 'first');
      return {
        undoRemoval: () => this.runExclusively(restoreItems).finally(releaseCopies),
        // Queued, so that it cannot delete the copies of an Undo that is still waiting its turn.
        confirmRemoval: () => this.runExclusively(releaseCopies),
      };
    });
  }

  leaseSources(): SourceLease {
    const { items } = this.state;
    const { fileSystem } = this.dependencies;
    return {
      sources: items.map(({ source }) => source),
      releaseSources: once(this.copyStore.retainCopies(items)),
      rescanSources: async (signal) => {
        const sources: SourceNode[] = [];
        for (const item of items) {
          const isDirectory = item.sourceType === 'directory';
          const { source } = isDirectory
            ? await scanItem(fileSystem, item, item.source.uri, signal)
            : item;
          sources.push(source);
        }
        return sources;
      },
    };
  }

  private createFileItem(file: PickedFile, sourceType: SavedStagedItem['sourceType']): StagedItem {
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

  /** An item that is already staged is replaced, which also makes an unreadable row readable. */
  private addItems(newItems: StagedItem[]): Promise<number> {
    return this.runExclusively(async () => {
      const previousCount = this.state.items.length;
      await this.saveMergedItems(this.state.items, newItems, 'second');
      return this.state.items.length - previousCount;
    });
  }

  private async saveMergedItems(
    firstItems: readonly StagedItem[],
    secondItems: readonly StagedItem[],
    precedence: 'first' | 'second',
  ): Promise<void> {
    const itemsByKey = new Map(firstItems.map((item) => [getIdentityKey(item), item]));
    for (const item of secondItems) {
      const key = getIdentityKey(item);
      if (precedence === 'second' || !itemsByKey.has(key)) itemsByKey.set(key, item);
    }
    const items = [...itemsByKey.values()];
    assertWithinStagingLimits(items);
    await this.saveItems(items);
    this.state.itemsAtLastAddition = this.state.items;
  }

  private async saveItems(items: readonly StagedItem[]): Promise<void> {
    await this.dependencies.database.stagingSnapshot.writeValue(items.map(toSavedItem));
    await this.publishItems(items);
  }

  private async publishItems(items: readonly StagedItem[]): Promise<void> {
    const releasePreviousCopies = this.releaseStagedCopies;
    this.releaseStagedCopies = this.copyStore.retainCopies(items);
    this.state.items = ref(items);
    await releasePreviousCopies();
  }
}
