import path from 'node:path';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { TestDevice } from './TestDevice';

export function createSqliteAdapter(options, rootPath) {
  return new SQLiteAdapter({ ...options, dbName: path.join(rootPath, 'database.db') });
}

/** Launches the app's services on a new device with a real SQLite database. */
export async function launchDevice() {
  const device = new TestDevice(createSqliteAdapter);
  await device.launchApp();
  return device;
}
