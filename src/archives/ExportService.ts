import type { AppDatabase } from '@/database/openDatabase';
import type { FileExporter } from '@/platform/FileExporter';
import type { FileSystem } from '@/platform/FileSystem';
import type { Pickers } from '@/platform/Pickers';
import { decideExport } from '@/purchases/decideExport';
import type { EntitlementService } from '@/purchases/EntitlementService';
import { PurchaseError } from '@/purchases/PurchaseError';
import { createUniqueName, getNameKey, getPlaceholderTargetName } from '@/zip/manifest/entryNames';

import type { Archive } from './Archive';
import { ArchiveError } from './ArchiveError';
import type { ArchiveService } from './ArchiveService';
import { getArchiveFileName, type ArchiveStorage } from './ArchiveStorage';

export interface ExportConsent {
  /** True when the user answered yes to "Use 1 credit?". No credit is spent without it. */
  isCreditConfirmed: boolean;
}

interface Dependencies {
  archiveService: ArchiveService;
  archiveStorage: ArchiveStorage;
  database: AppDatabase;
  entitlementService: EntitlementService;
  fileExporter: FileExporter;
  fileSystem: FileSystem;
  pickers: Pickers;
}

/** The only way in which an archive leaves the app, and the only place that spends credits. */
export class ExportService {
  constructor(private readonly dependencies: Dependencies) {}

  shareArchive(archiveId: string, consent: ExportConsent): Promise<void> {
    const { archiveService, fileExporter } = this.dependencies;
    return archiveService.runWithArchive(archiveId, (archive) =>
      this.exportFile(archive, consent, (fileUri) => fileExporter.openShareSheet(fileUri)),
    );
  }

  /** Asks for a directory and copies the archive there. Resolves to null when the user cancels. */
  saveArchive(
    archiveId: string,
    consent: ExportConsent,
  ): Promise<{ directoryName: string; fileName: string } | null> {
    const { archiveService, fileExporter, fileSystem, pickers } = this.dependencies;
    return archiveService.runWithArchive(archiveId, async (archive) => {
      const directory = await pickers.pickDirectory();
      if (!directory) return null;
      const children = await fileSystem.listDirectory(directory.uri);
      const usedKeys = new Set(
        children.map(({ name }) => getNameKey(getPlaceholderTargetName(name) ?? name)),
      );
      const fileName = createUniqueName(getArchiveFileName(archive.name), (name) =>
        usedKeys.has(getNameKey(name)),
      );
      await this.exportFile(archive, consent, (fileUri) =>
        fileExporter.saveToDirectory(fileUri, directory.uri, fileName),
      );
      return { directoryName: directory.name, fileName };
    });
  }

  /** Commits the charge first: the share sheet reports no "opened" event, only a failure to open. */
  private async exportFile(
    archive: Archive,
    consent: ExportConsent,
    deliverFile: (fileUri: string) => Promise<void>,
  ): Promise<void> {
    await this.commitExport(archive, consent);
    try {
      await deliverFile(this.dependencies.archiveStorage.getFileUri(archive.filePath));
    } catch (error) {
      await this.revertExport(archive);
      throw error;
    }
  }

  private commitExport(archive: Archive, { isCreditConfirmed }: ExportConsent): Promise<void> {
    const { database, entitlementService } = this.dependencies;
    const prepareUnlock = (unlockedBy: Archive['unlockedBy']) =>
      database.archives.prepareUpdate(archive.id, {
        unlockedBy,
        exportedCount: archive.exportedCount + 1,
      });

    return database.commitChanges(() => {
      const entitlement = entitlementService.getEntitlement();
      const decision = decideExport(archive, entitlement);
      if (decision === 'alreadyUnlocked') return [prepareUnlock(archive.unlockedBy)];
      if (decision === 'allowedByPlan') return [prepareUnlock('unlimited')];
      if (decision === 'creditRequired' && isCreditConfirmed) {
        const credits = entitlement.credits - 1;
        return [prepareUnlock('credit'), database.entitlement.prepareUpdate({ credits })];
      }
      throw new PurchaseError('EXPORT_NOT_AUTHORIZED', `Export decision is ${decision}`);
    });
  }

  /** Undoes only what `commitExport` did to `previousArchive`. */
  private async revertExport(previousArchive: Archive): Promise<void> {
    const { archiveService, database } = this.dependencies;
    const { id, unlockedBy, exportedCount } = previousArchive;
    const isCreditSpent =
      unlockedBy === 'none' && archiveService.getArchive(id).unlockedBy === 'credit';
    try {
      await database.commitChanges(() => {
        const changes = [database.archives.prepareUpdate(id, { unlockedBy, exportedCount })];
        if (isCreditSpent) {
          const credits = database.entitlement.getFields().credits + 1;
          changes.push(database.entitlement.prepareUpdate({ credits }));
        }
        return changes;
      });
    } catch (error) {
      // Without a charge, the export's own error is the one that the user needs.
      if (!isCreditSpent) return;
      throw new ArchiveError('CREDIT_NOT_RESTORED', `Cannot revert the export of ${id}`, error);
    }
  }
}
