import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { DatabaseAdapterOptions } from '@/platform/PlatformAdapters';

/**
 * A database that cannot be opened reaches `onSetUpError` with its file intact, because of the
 * patch in patches/. Queries then reject on Android and never settle on iOS.
 */
export function createDatabaseAdapter(options: DatabaseAdapterOptions): DatabaseAdapter {
  // JSI mode would run every query on the JavaScript thread.
  return new SQLiteAdapter({ ...options, dbName: 'zip-file-compression', jsi: false });
}
