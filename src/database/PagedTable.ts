import { Q, type Collection } from '@nozbe/watermelondb';
import { chunk } from 'remeda';

import { forEachTimeSliced, mapTimeSliced } from '@/common/timeSlicedLoops';
import type { Cryptography } from '@/platform/Cryptography';

import { createDeleteChange, createInsertChange, type Change } from './Change';
import { DatabaseError } from './DatabaseError';
import type { PageModel } from './models/PageModel';

const ITEMS_PER_PAGE = 500;

/**
 * A list for each archive, stored as JSON pages. An archive has up to 65,534 entries, which must
 * commit in one batch, and WatermelonDB encodes a batch without yielding: one record for each
 * entry would stall the screen.
 */
export class PagedTable<Item> {
  constructor(
    private readonly collection: Collection<PageModel>,
    private readonly cryptography: Cryptography,
  ) {}

  async readItems(archiveId: string): Promise<Item[]> {
    const items: Item[] = [];
    await forEachTimeSliced(await this.fetchPages([archiveId]), (page) =>
      items.push(...(JSON.parse(page.itemsJson) as Item[])),
    );
    return items;
  }

  prepareInsert(archiveId: string, items: readonly Item[]): Promise<Change[]> {
    return mapTimeSliced(chunk(items, ITEMS_PER_PAGE), (pageItems, pageIndex) => {
      const id = this.cryptography.createUuid();
      const itemsJson = JSON.stringify(pageItems);
      return createInsertChange(this.collection, { id, archiveId, pageIndex, itemsJson });
    });
  }

  async prepareDelete(archiveIds: string[]): Promise<Change[]> {
    return (await this.fetchPages(archiveIds)).map(createDeleteChange);
  }

  async prepareReplace(archiveId: string, items: readonly Item[]): Promise<Change[]> {
    const deletions = await this.prepareDelete([archiveId]);
    return deletions.concat(await this.prepareInsert(archiveId, items));
  }

  private async fetchPages(archiveIds: string[]): Promise<PageModel[]> {
    try {
      return await this.collection
        .query(Q.where('archive_id', Q.oneOf(archiveIds)), Q.sortBy('page_index'))
        .fetch();
    } catch (error) {
      throw new DatabaseError('DATABASE_READ_FAILED', error);
    }
  }
}
