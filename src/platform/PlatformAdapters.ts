import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import type { AppLifecycle } from './AppLifecycle';
import type { Cryptography } from './Cryptography';
import type { DropTarget } from './DropTarget';
import type { FileExporter } from './FileExporter';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { Images } from './Images';
import type { Links } from './Links';
import type { NativeZip } from './NativeZip';
import type { Notifications } from './Notifications';
import type { Pickers } from './Pickers';

export interface DatabaseAdapterOptions {
  schema: AppSchema;
  migrations: SchemaMigrations;
  onSetUpError: (error: Error) => void;
}

/** Everything that the app needs from the operating system. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle;
  createDatabaseAdapter: (options: DatabaseAdapterOptions) => DatabaseAdapter;
  cryptography: Cryptography;
  DropTarget: DropTarget;
  fileExporter: FileExporter;
  fileSystem: FileSystem;
  haptics: Haptics;
  images: Images;
  links: Links;
  nativeZip: NativeZip;
  notifications: Notifications;
  pickers: Pickers;
}
