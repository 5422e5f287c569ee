import { sortBy } from 'remeda';
import { proxy, ref } from 'valtio/vanilla';

import type { AppDatabase } from '@/database/openDatabase';

import type { Archive, ArchiveEntry, ArchiveWarning } from './Archive';
import { ArchiveError } from './ArchiveError';
import type { ArchiveStorage } from './ArchiveStorage';

interface Dependencies {
  archiveStorage: ArchiveStorage;
  database: AppDatabase;
}

/** The list of archives, their deletion, and the lock that serialises work on each. */
export class ArchiveService {
  /** `archives` is newest first; the archives of one build keep their own order. */
  readonly state = proxy<{ archives: readonly Archive[] }>({ archives: [] });

  private readonly lockedIds = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {
    dependencies.database.archives.observeRows((rows) => {
      this.state.archives = ref(
        sortBy(rows, [({ createdAtMs }) => createdAtMs, 'desc'], ({ partIndex }) => partIndex),
      );
    });
  }

  getArchive(archiveId: string): Archive {
    const archive = this.dependencies.database.archives.findRow(archiveId);
    if (!archive) throw new ArchiveError('ARCHIVE_NOT_FOUND', `No archive has id ${archiveId}`);
    return archive;
  }

  getJobArchives(jobId: string): Archive[] {
    return this.state.archives.filter((archive) => archive.jobId === jobId);
  }

  readEntries(archiveId: string): Promise<ArchiveEntry[]> {
    return this.dependencies.database.archiveEntries.readItems(archiveId);
  }

  readWarnings(archiveId: string): Promise<ArchiveWarning[]> {
    return this.dependencies.database.archiveWarnings.readItems(archiveId);
  }

  /** Throws unless the archive is ready and its file is intact. */
  async assertUsable(archiveId: string): Promise<void> {
    const archive = this.getArchive(archiveId);
    if (archive.status !== 'ready') {
      throw new ArchiveError('ARCHIVE_NOT_READY', `Expected status ready, got ${archive.status}`);
    }
    if (!(await this.dependencies.archiveStorage.hasIntactFile(archive))) {
      const message = `Expected a file of ${archive.sizeBytes} bytes at ${archive.filePath}`;
      throw new ArchiveError('ARCHIVE_FILE_MISSING', message);
    }
  }

  /** Runs `operation` on a usable archive that nothing else edits, exports or deletes meanwhile. */
  runWithArchive<Result>(
    archiveId: string,
    operation: (archive: Archive) => Promise<Result>,
  ): Promise<Result> {
    return this.runWithLocks([archiveId], async () => {
      await this.assertUsable(archiveId);
      return operation(this.getArchive(archiveId));
    });
  }

  /** Deletes the records before the files, so that no record outlives its file. */
  deleteArchives(archiveIds: string[]): Promise<void> {
    const { archiveStorage, database } = this.dependencies;
    return this.runWithLocks(archiveIds, async () => {
      const archives = archiveIds.map((id) => this.getArchive(id));
      if (archives.some(({ status }) => status === 'building')) {
        throw new ArchiveError(
          'ARCHIVE_NOT_READY',
          'Cannot delete an archive with status building',
        );
      }
      await database.commitChanges(async () => [
        ...archiveIds.map((id) => database.archives.prepareDelete(id)),
        ...(await database.archiveEntries.prepareDelete(archiveIds)),
        ...(await database.archiveWarnings.prepareDelete(archiveIds)),
      ]);
      const filePaths = archives.map(({ filePath }) => filePath);
      try {
        await archiveStorage.deleteFiles(filePaths);
      } catch (error) {
        const message = `Cannot delete ${filePaths.join(', ')}`;
        throw new ArchiveError('ARCHIVE_FILE_NOT_DELETED', message, error);
      }
    });
  }

  private async runWithLocks<Result>(
    archiveIds: string[],
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const lockedId = archiveIds.find((id) => this.lockedIds.has(id));
    if (lockedId) throw new ArchiveError('ARCHIVE_BUSY', `Archive ${lockedId} is locked`);
    for (const id of archiveIds) this.lockedIds.add(id);
    try {
      return await operation();
    } finally {
      for (const id of archiveIds) this.lockedIds.delete(id);
    }
  }
}
