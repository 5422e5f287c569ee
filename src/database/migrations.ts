import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** One step for each schema version after 1. WatermelonDB erases a database that it cannot migrate. */
export const migrations = schemaMigrations({ migrations: [] });
