import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { del, get, set } from 'idb-keyval';

import type { DatabaseAdapterOptions } from '@/platform/PlatformAdapters';

type Callback = (result?: unknown) => void;

// LokiJS's own IndexedDB adapter blocks on its open connection when it creates a database.
const lokiOptions = {
  autosaveInterval: 50,
  adapter: {
    loadDatabase: (name: string, callback: Callback) => get(name).then(callback, callback),
    saveDatabase: (name: string, json: string, callback: Callback) =>
      set(name, json).then(callback, callback),
    deleteDatabase: (name: string, callback: Callback) => del(name).then(callback, callback),
  },
};

export function createDatabaseAdapter(options: DatabaseAdapterOptions) {
  return new LokiJSAdapter({
    ...options,
    dbName: 'database',
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: lokiOptions,
  });
}
