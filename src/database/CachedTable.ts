import type { Collection, Model } from '@nozbe/watermelondb';
import { toCamelCase } from 'remeda';

import {
  createDeleteChange,
  createInsertChange,
  createUpdateChange,
  type Change,
  type Fields,
  type Row,
} from './Change';

/** A small table whose committed rows stay in memory, so that reads are synchronous. */
export class CachedTable<M extends Model> {
  private readonly cache = new Map<string, { record: M; row: Row<M> }>();
  private readonly listeners = new Set<(rows: Row<M>[]) => void>();
  private readonly propertyNames: (keyof M)[];

  static async load<M extends Model>(collection: Collection<M>): Promise<CachedTable<M>> {
    return new CachedTable(collection, await collection.query().fetch());
  }

  private constructor(
    private readonly collection: Collection<M>,
    records: M[],
  ) {
    // A model's property is its column's name in camel case.
    const columnNames = ['id', ...Object.keys(collection.schema.columns)];
    this.propertyNames = columnNames.map((name) => toCamelCase(name) as keyof M);

    for (const record of records) this.cacheRecord(record);
    collection.changes.subscribe((committedChanges) => {
      for (const { record, type } of committedChanges) {
        if (type === 'destroyed') this.cache.delete(record.id);
        else this.cacheRecord(record);
      }
      this.notifyListeners();
    });
  }

  getRows(): Row<M>[] {
    return Array.from(this.cache.values(), ({ row }) => row);
  }

  findRow(id: string): Row<M> | undefined {
    return this.cache.get(id)?.row;
  }

  /** Calls `listener` now and after each commit that changes this table. */
  observeRows(listener: (rows: Row<M>[]) => void): void {
    this.listeners.add(listener);
    listener(this.getRows());
  }

  /** Changes the row in memory only, until its record's next commit or the next launch. */
  overrideRow(id: string, fields: Partial<Fields<M>>): void {
    const entry = this.getCacheEntry(id);
    entry.row = { ...entry.row, ...fields };
    this.notifyListeners();
  }

  prepareInsert(row: Row<M>): Change {
    return createInsertChange(this.collection, row);
  }

  prepareUpdate(id: string, fields: Partial<Fields<M>>): Change {
    return createUpdateChange(this.getCacheEntry(id).record, fields);
  }

  prepareUpsert(id: string, fields: Fields<M>): Change {
    return this.cache.has(id)
      ? this.prepareUpdate(id, fields)
      : this.prepareInsert({ ...fields, id });
  }

  prepareDelete(id: string): Change {
    return createDeleteChange(this.getCacheEntry(id).record);
  }

  private getCacheEntry(id: string) {
    const cached = this.cache.get(id);
    if (!cached) throw new RangeError(`Table ${this.collection.table} has no row with id ${id}`);
    return cached;
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener(this.getRows());
  }

  private cacheRecord(record: M): void {
    const row = Object.fromEntries(this.propertyNames.map((name) => [name, record[name]]));
    this.cache.set(record.id, { record, row: row as Row<M> });
  }
}
