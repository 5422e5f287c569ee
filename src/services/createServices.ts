import { ArchiveService } from '@/archives/ArchiveService';
import { ArchiveStorage } from '@/archives/ArchiveStorage';
import { BuildService } from '@/archives/build/BuildService';
import { ExportService } from '@/archives/ExportService';
import { MetadataService } from '@/archives/metadata/MetadataService';
import { recoverAtLaunch } from '@/archives/recoverAtLaunch';
import { joinUri } from '@/common/uri';
import { openDatabase } from '@/database/openDatabase';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { EntitlementService } from '@/purchases/EntitlementService';
import type { PurchaseService } from '@/purchases/PurchaseService';
import { RuleService } from '@/rules/RuleService';
import { SettingsService } from '@/settings/SettingsService';
import { createThumbnailLoader } from '@/staging/createThumbnailLoader';
import { FileHasher } from '@/staging/duplicates/FileHasher';
import { StagingService } from '@/staging/StagingService';
import { createZipEngine } from '@/zip/createZipEngine';

/** What an entry point hands to the app. */
export interface Adapters extends PlatformAdapters {
  purchaseService: PurchaseService;
}

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Launches the app: opens the database, recovers from a killed process and wires the services. */
export async function createServices(adapters: Adapters) {
  const { appLifecycle, cryptography, fileSystem } = adapters;
  const temporaryDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'temporary');
  const database = await openDatabase(adapters);
  const archiveStorage = new ArchiveStorage(fileSystem, cryptography);
  const zipEngine = createZipEngine({ ...adapters, temporaryDirectoryUri });
  const resources = { ...adapters, archiveStorage, database, temporaryDirectoryUri, zipEngine };

  await recoverAtLaunch(resources);
  // Android cannot read a row over 2 MB. An empty Staging is better than an app that cannot start.
  const savedItems = (await database.stagingSnapshot.readValue().catch(() => undefined)) ?? [];

  const entitlementService = new EntitlementService(resources);
  const baseServices = {
    archiveService: new ArchiveService(resources),
    entitlementService,
    ruleService: new RuleService({ ...resources, entitlementService }),
    settingsService: new SettingsService({ ...resources, entitlementService }),
    stagingService: new StagingService(resources),
  };
  const dependencies = { ...resources, ...baseServices };

  appLifecycle.addForegroundListener(() => void entitlementService.refreshEntitlement());

  return {
    ...baseServices,
    buildService: new BuildService(dependencies),
    exportService: new ExportService(dependencies),
    fileHasher: new FileHasher(dependencies),
    getThumbnailUri: createThumbnailLoader(adapters.images),
    metadataService: new MetadataService(dependencies),
    zipEngine,

    appLifecycle,
    DropTarget: adapters.DropTarget,
    notifications: adapters.notifications,
    pickers: adapters.pickers,

    /** The launch work that does not delay the first screen. Never rejects. */
    launchCompletion: Promise.all([
      baseServices.stagingService.restoreItems(savedItems),
      entitlementService.refreshEntitlement(),
    ]),
  };
}
