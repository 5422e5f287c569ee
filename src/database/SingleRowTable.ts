import type { Model } from '@nozbe/watermelondb';

import type { CachedTable } from './CachedTable';
import type { Change, Fields } from './Change';

const ROW_ID = 'current';

/** A table of one row, which reads as `defaultFields` until its first update. */
export class SingleRowTable<M extends Model> {
  constructor(
    private readonly table: CachedTable<M>,
    private readonly defaultFields: Fields<M>,
  ) {}

  getFields(): Fields<M> {
    const row = this.table.findRow(ROW_ID);
    if (!row) return this.defaultFields;
    const { id, ...fields } = row;
    return { ...this.defaultFields, ...fields };
  }

  /** Calls `listener` now and after each committed update. */
  observeFields(listener: (fields: Fields<M>) => void): void {
    this.table.observeRows(() => listener(this.getFields()));
  }

  prepareUpdate(fields: Partial<Fields<M>>): Change {
    return this.table.prepareUpsert(ROW_ID, { ...this.getFields(), ...fields });
  }
}
