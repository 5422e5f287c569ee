import { throwIfCancelled } from '@/common/cancellation';
import { ignoreFailure } from '@/common/ignoreFailure';
import type { Change } from '@/database/Change';
import type { AppDatabase } from '@/database/openDatabase';
import type { Cryptography } from '@/platform/Cryptography';
import type { FileSystem } from '@/platform/FileSystem';

import type { Archive } from '../Archive';
import { createNameAllocator, sanitizeBaseName } from '../archiveName';
import type { ArchiveStorage } from '../ArchiveStorage';
import type { BuildSettings } from './BuildJob';
import type { BuildPlan } from './createBuildPlan';
import type { UnpublishedArchive } from './writeArchives';

export interface BuildRecordsDependencies {
  archiveStorage: ArchiveStorage;
  cryptography: Cryptography;
  database: AppDatabase;
  fileSystem: FileSystem;
}

/** The stored side of a build: one record while it runs, and one for each archive afterwards. */
export class BuildRecords {
  constructor(private readonly dependencies: BuildRecordsDependencies) {}

  async insertJobRecord(jobId: string, settings: BuildSettings, plan: BuildPlan): Promise<void> {
    const { archives, commitChanges } = this.dependencies.database;
    await commitChanges(() => [
      archives.prepareInsert({
        id: jobId,
        jobId,
        partIndex: 0,
        name: createNameAllocator(archives.getRows())(sanitizeBaseName(settings.name)),
        filePath: '',
        sizeBytes: 0,
        originalBytes: plan.totalBytes,
        entryCount: plan.fileCount,
        compressionLevel: settings.compression.level,
        comment: '',
        timestampPolicy: 'original',
        isEncrypted: settings.compression.password !== null,
        ruleId: settings.ruleId,
        status: 'building',
        exportedCount: 0,
        unlockedBy: 'none',
        createdAtMs: Date.now(),
        error: null,
      }),
    ]);
  }

  /** Moves the files into storage, then commits all archives and their entries in one batch. */
  async publishArchives(
    jobRecord: Archive,
    typedName: string,
    archives: UnpublishedArchive[],
    signal: AbortSignal,
  ): Promise<void> {
    const { archiveStorage, database, fileSystem } = this.dependencies;
    const filePaths: string[] = [];
    try {
      await database.commitChanges(async () => {
        const otherRecords = database.archives.getRows().filter(({ id }) => id !== jobRecord.id);
        const allocateName = createNameAllocator(otherRecords);
        const changes: Change[] = [];
        for (const [partIndex, archive] of archives.entries()) {
          const name = allocateName(sanitizeBaseName(typedName) + archive.nameSuffix);
          const filePath = await archiveStorage.allocateFilePath(name);
          filePaths.push(filePath);
          await fileSystem.moveFile(archive.uri, archiveStorage.getFileUri(filePath));
          const record = { ...jobRecord, name, filePath, partIndex };
          changes.push(...(await this.prepareReadyRecord(record, archive)));
        }
        throwIfCancelled(signal);
        return changes;
      });
    } catch (error) {
      await ignoreFailure(archiveStorage.deleteFiles(filePaths));
      throw error;
    }
  }

  private async prepareReadyRecord(record: Archive, archive: UnpublishedArchive) {
    const { cryptography, database } = this.dependencies;
    const { id: jobId, ...fields } = record;
    const id = record.partIndex === 0 ? jobId : cryptography.createUuid();
    return [
      database.archives.prepareUpsert(id, {
        ...fields,
        status: 'ready',
        sizeBytes: archive.sizeBytes,
        originalBytes: archive.sourceBytes,
        entryCount: archive.entries.filter(({ isDirectory }) => !isDirectory).length,
      }),
      ...(await database.archiveEntries.prepareInsert(id, archive.entries)),
      ...(await database.archiveWarnings.prepareInsert(id, archive.warnings)),
    ];
  }
}
