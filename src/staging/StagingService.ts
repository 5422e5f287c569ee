import pLimit from 'p-limit';
import { once } from 'remeda';
import { proxy, ref } from 'valtio/vanilla';

import { ignoreFailure } from '@/common/ignoreFailure';
import { forEachTimeSliced } from '@/common/timeSlicedLoops';
import type { SavedStagedItem } from '@/database/jsonFormats';
import type { AppDatabase } from '@/database/openDatabase';
import type { Cryptography } from '@/platform/Cryptography';
import type { FileSystem } from '@/platform/FileSystem';
import type { PickedDirectory, PickedFile } from '@/platform/Pickers';
import type { SourceNode } from '@/zip/sources/SourceNode';

import { assertWithinStagingLimits } from './assertWithinStagingLimits';
import { CopyStore } from './CopyStore';
import { ItemLoader } from './ItemLoader';
import { mergeItems } from './mergeItems';
import { toSavedItem, type SourceReference, type StagedItem } from './StagedItem';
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
  private readonly itemLoader: ItemLoader;
  private readonly runExclusively = pLimit(1);
  private releaseStagedCopies = () => Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {
    this.copyStore = new CopyStore(dependencies.fileSystem);
    this.itemLoader = new ItemLoader(dependencies, this.copyStore);
  }

  /** Runs once at launch, with the saved snapshot. Never rejects. */
  restoreItems(savedItems: readonly SavedStagedItem[]): Promise<void> {
    return this.runExclusively(async () => {
      await ignoreFailure(this.copyStore.deleteOrphanedCopies(savedItems));
      await this.publishItems(await this.itemLoader.restoreItems(savedItems));
      this.state.itemsAtLastAddition = this.state.items;
      this.state.isRestoring = false;
    });
  }

  /** Stages all of `files` or none. Resolves to the number of new rows. */
  async addFiles(files: PickedFile[], sourceType: 'file' | 'photo' | 'drop'): Promise<number> {
    const items: StagedItem[] = [];
    const copies: { pickedUri: string; item: StagedItem }[] = [];
    await forEachTimeSliced(files, (file) => {
      const item = this.itemLoader.createFileItem(file, sourceType);
      items.push(item);
      if (file.isAppCopy) copies.push({ pickedUri: file.uri, item });
    });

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
    return this.addItems([await this.itemLoader.createDirectoryItem(directory, signal)]);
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
      const restoreItems = () =>
        this.saveAddition(mergeItems(previousItems, this.state.items, previousItems));
      return {
        undoRemoval: () => this.runExclusively(restoreItems).finally(releaseCopies),
        // Queued, so that it cannot delete the copies of an Undo that is still waiting its turn.
        confirmRemoval: () => this.runExclusively(releaseCopies),
      };
    });
  }

  leaseSources(): SourceLease {
    const { items } = this.state;
    return {
      sources: items.map(({ source }) => source),
      releaseSources: once(this.copyStore.retainCopies(items)),
      rescanSources: (signal) => this.itemLoader.rescanSources(items, signal),
    };
  }

  /** An item that is already staged is replaced, which also makes an unreadable row readable. */
  private addItems(newItems: StagedItem[]): Promise<number> {
    return this.runExclusively(async () => {
      const previousCount = this.state.items.length;
      await this.saveAddition(mergeItems(this.state.items, newItems));
      return this.state.items.length - previousCount;
    });
  }

  private async saveAddition(items: readonly StagedItem[]): Promise<void> {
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
