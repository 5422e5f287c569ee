import { Database, type Model } from '@nozbe/watermelondb';
import pLimit from 'p-limit';

import type { Cryptography } from '@/platform/Cryptography';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import { CachedTable } from './CachedTable';
import { commitBatch, type Change } from './Change';
import { DatabaseError } from './DatabaseError';
import type { ArchiveEntry, ArchiveWarning, SavedStagedItem } from './jsonFormats';
import { migrations } from './migrations';
import { ArchiveModel } from './models/ArchiveModel';
import { EntitlementModel } from './models/EntitlementModel';
import { NamePresetModel } from './models/NamePresetModel';
import { ArchiveEntryPageModel, ArchiveWarningPageModel, type PageModel } from './models/PageModel';
import { PurchaseRecordModel } from './models/PurchaseRecordModel';
import { SettingsModel } from './models/SettingsModel';
import { ShortcutModel } from './models/ShortcutModel';
import { ZipRuleModel } from './models/ZipRuleModel';
import { PagedTable } from './PagedTable';
import { schema } from './schema';
import { SingleRowTable } from './SingleRowTable';
import { StoredValue } from './StoredValue';

export const MODEL_CLASSES = [
  ArchiveModel,
  ArchiveEntryPageModel,
  ArchiveWarningPageModel,
  EntitlementModel,
  NamePresetModel,
  PurchaseRecordModel,
  SettingsModel,
  ShortcutModel,
  ZipRuleModel,
];

export type AppDatabase = Awaited<ReturnType<typeof loadTables>>;

export async function openDatabase({
  createDatabaseAdapter,
  cryptography,
}: Pick<PlatformAdapters, 'createDatabaseAdapter' | 'cryptography'>): Promise<AppDatabase> {
  try {
    return await new Promise((resolve, reject) => {
      const adapter = createDatabaseAdapter({ schema, migrations, onSetUpError: reject });
      const database = new Database({ adapter, modelClasses: MODEL_CLASSES });
      loadTables(database, cryptography).then(resolve, reject);
    });
  } catch (error) {
    throw new DatabaseError('DATABASE_OPEN_FAILED', error);
  }
}

async function loadTables(database: Database, cryptography: Cryptography) {
  const loadTable = <M extends Model>(name: string) => CachedTable.load(database.get<M>(name));
  const getPagedTable = <Item>(name: string) =>
    new PagedTable<Item>(database.get<PageModel>(name), cryptography);
  // WatermelonDB's own queue advances on a timer, and Android pauses timers in the background.
  const runExclusively = pLimit(1);

  return {
    archives: await loadTable<ArchiveModel>(ArchiveModel.table),
    archiveEntries: getPagedTable<ArchiveEntry>(ArchiveEntryPageModel.table),
    archiveWarnings: getPagedTable<ArchiveWarning>(ArchiveWarningPageModel.table),
    namePresets: await loadTable<NamePresetModel>(NamePresetModel.table),
    rules: await loadTable<ZipRuleModel>(ZipRuleModel.table),
    shortcuts: await loadTable<ShortcutModel>(ShortcutModel.table),
    purchaseRecords: await loadTable<PurchaseRecordModel>(PurchaseRecordModel.table),
    entitlement: new SingleRowTable(await loadTable<EntitlementModel>(EntitlementModel.table), {
      credits: 0,
      plan: 'none',
      planExpiresAtMs: null,
      lastVerifiedAtMs: 0,
    }),
    settings: new SingleRowTable(await loadTable<SettingsModel>(SettingsModel.table), {
      theme: 'system',
      accent: 'blue',
      animations: true,
      haptics: true,
      boldText: false,
      backgroundAlerts: false,
    }),
    stagingSnapshot: new StoredValue<SavedStagedItem[]>(database, 'staging_snapshot'),

    /**
     * Commits the result of `prepareChanges` atomically. No other commit runs in between, so the
     * rows that `prepareChanges` reads are the rows that its changes replace.
     */
    commitChanges: (prepareChanges: () => Change[] | Promise<Change[]>): Promise<void> =>
      runExclusively(() =>
        database.write(async () => commitBatch(database, await prepareChanges())),
      ),
  };
}
