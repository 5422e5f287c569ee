import path from 'node:path';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import SqliteDatabase from 'better-sqlite3';

import { TestDevice } from './TestDevice';

let pragmaSpy;

// WatermelonDB neither closes nor exposes its connections, but it reads each one's version pragma.
beforeEach(() => {
  pragmaSpy = jest.spyOn(SqliteDatabase.prototype, 'pragma');
});

afterEach(() => {
  for (const connection of pragmaSpy.mock.contexts) connection.close();
  jest.restoreAllMocks();
});

export function createSqliteAdapter(options, rootPath) {
  return new SQLiteAdapter({ ...options, dbName: path.join(rootPath, 'database.db') });
}

/** Launches the app's services on a new device with a real SQLite database. */
export async function launchDevice() {
  const device = new TestDevice(createSqliteAdapter);
  await device.launchApp();
  return device;
}
