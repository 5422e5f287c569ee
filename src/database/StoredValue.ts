import type { Database } from '@nozbe/watermelondb';

import { DatabaseError } from './DatabaseError';

/** One JSON value in WatermelonDB's key-value table. */
export class StoredValue<Value> {
  constructor(
    private readonly database: Database,
    private readonly key: string,
  ) {}

  async readValue(): Promise<Value | undefined> {
    try {
      return await this.database.localStorage.get<Value>(this.key);
    } catch (error) {
      throw new DatabaseError('DATABASE_READ_FAILED', error);
    }
  }

  async writeValue(value: Value): Promise<void> {
    try {
      await this.database.localStorage.set(this.key, value);
    } catch (error) {
      throw new DatabaseError('DATABASE_WRITE_FAILED', error);
    }
  }
}
