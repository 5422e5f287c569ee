import type { Collection, Database, Model } from '@nozbe/watermelondb';

import { DatabaseError } from './DatabaseError';

/** The column values of a model. */
export type Fields<M extends Model> = Readonly<Omit<M, keyof Model>>;

/** An immutable copy of a committed record. Nothing outside this directory holds a model. */
export type Row<M extends Model> = Fields<M> & { readonly id: string };

/** A write that touches no record until `commitBatch` runs it. */
export interface Change {
  existingRecord: Model | null;
  prepareRecord: () => Model;
}

export function createInsertChange<M extends Model>(
  collection: Collection<M>,
  row: Row<M>,
): Change {
  const { id, ...fields } = row;
  return {
    existingRecord: null,
    prepareRecord: () =>
      collection.prepareCreate((record) => {
        record._raw.id = id;
        Object.assign(record, fields);
      }),
  };
}

export function createUpdateChange<M extends Model>(record: M, fields: Partial<Fields<M>>): Change {
  return {
    existingRecord: record,
    prepareRecord: () => record.prepareUpdate(() => Object.assign(record, fields)),
  };
}

export function createDeleteChange(record: Model): Change {
  return { existingRecord: record, prepareRecord: () => record.prepareDestroyPermanently() };
}

/** Commits all of `changes` or none. Must run inside `database.write`. */
export async function commitBatch(database: Database, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const backups = changes.flatMap(({ existingRecord }) =>
    existingRecord ? [{ record: existingRecord, raw: { ...existingRecord._raw } }] : [],
  );
  try {
    await database.batch(changes.map((change) => change.prepareRecord()));
  } catch (error) {
    // WatermelonDB leaves the rejected values in its cached records, and the next update of such a
    // record would save them.
    for (const { record, raw } of backups) record._raw = raw;
    throw new DatabaseError('DATABASE_WRITE_FAILED', error);
  }
}
