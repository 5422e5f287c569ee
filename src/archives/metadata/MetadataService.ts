import { assertValidInput } from '@/common/assertValidInput';
import { ignoreFailure } from '@/common/ignoreFailure';
import { forEachTimeSliced, mapTimeSliced } from '@/common/timeSlicedLoops';
import type { AppDatabase } from '@/database/openDatabase';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { FileSystem } from '@/platform/FileSystem';
import type { EntitlementService } from '@/purchases/EntitlementService';
import { validateComment } from '@/zip/validateComment';
import type { ZipEngine } from '@/zip/ZipEngine';

import type { Archive, ArchiveEntry, ArchiveWarning } from '../Archive';
import { ArchiveError } from '../ArchiveError';
import type { ArchiveService } from '../ArchiveService';
import type { ArchiveStorage } from '../ArchiveStorage';
import { assertFreeSpace } from '../assertFreeSpace';
import { createEntryTree, findNode } from '../entryTree';
import { applyRenames, validateRename, type Renames } from './renames';

export interface MetadataEdit extends Pick<Archive, 'comment' | 'timestampPolicy'> {
  renames: Renames;
}

type ProgressListener = (fraction: number) => void;

interface Dependencies {
  appLifecycle: AppLifecycle;
  archiveService: ArchiveService;
  archiveStorage: ArchiveStorage;
  database: AppDatabase;
  entitlementService: EntitlementService;
  fileSystem: FileSystem;
  zipEngine: ZipEngine;
}

export class MetadataService {
  constructor(private readonly dependencies: Dependencies) {}

  /** A failed edit leaves the archive as it was. */
  async editMetadata(archiveId: string, edit: MetadataEdit, onProgress: ProgressListener) {
    const { appLifecycle, archiveService, entitlementService } = this.dependencies;
    entitlementService.assertActivePlan();
    assertValidInput('comment', validateComment(edit.comment));
    const releaseBackgroundLease = appLifecycle.acquireBackgroundLease();
    await archiveService
      .runWithArchive(archiveId, (archive) => this.replaceFile(archive, edit, onProgress))
      .finally(releaseBackgroundLease);
  }

  /** Writes a new file, commits its path, and only then deletes the old one. */
  private async replaceFile(archive: Archive, edit: MetadataEdit, onProgress: ProgressListener) {
    const { archiveService, archiveStorage, database, fileSystem, zipEngine } = this.dependencies;
    const { comment, timestampPolicy, renames } = edit;
    const entries = await archiveService.readEntries(archive.id);
    const entriesByOldPath = await renameEntries(entries, renames);
    const warnings = await renameWarnings(await archiveService.readWarnings(archive.id), renames);
    await assertFreeSpace(fileSystem, archive.sizeBytes);

    const nowMs = Date.now();
    const getEntryMetadata = (oldPath: string) => {
      const entry = entriesByOldPath.get(oldPath);
      if (!entry) throw new ArchiveError('ARCHIVE_FILE_MISSING', `Unexpected entry ${oldPath}`);
      return timestampPolicy === 'now' ? { path: entry.path, modifiedAtMs: nowMs } : entry;
    };

    const filePath = await archiveStorage.allocateFilePath(archive.name);
    try {
      const { sizeBytes } = await zipEngine.rewriteArchive({
        sourceUri: archiveStorage.getFileUri(archive.filePath),
        outputUri: archiveStorage.getFileUri(filePath),
        comment,
        getEntryMetadata,
        onProgress,
      });
      await database.commitChanges(async () => [
        database.archives.prepareUpdate(archive.id, {
          filePath,
          sizeBytes,
          comment,
          timestampPolicy,
        }),
        ...(await database.archiveEntries.prepareReplace(archive.id, [
          ...entriesByOldPath.values(),
        ])),
        ...(await database.archiveWarnings.prepareReplace(archive.id, warnings)),
      ]);
    } catch (error) {
      await ignoreFailure(archiveStorage.deleteFiles([filePath]));
      throw error;
    }
    await ignoreFailure(archiveStorage.deleteFiles([archive.filePath]));
  }
}

/** Validates `renames`, and returns each entry under its new path, keyed by its old one. */
async function renameEntries(entries: ArchiveEntry[], renames: Renames) {
  const root = await createEntryTree(entries);
  await forEachTimeSliced(renames, ([path, newName]) => {
    const node = findNode(root, path);
    const userMessage = node
      ? validateRename(node, newName, renames)
      : `${path} isn't in this ZIP.`;
    assertValidInput(`rename of ${path}`, userMessage);
  });
  const entriesByOldPath = new Map<string, ArchiveEntry>();
  await forEachTimeSliced(entries, (entry) => {
    entriesByOldPath.set(entry.path, { ...entry, path: applyRenames(entry.path, renames) });
  });
  return entriesByOldPath;
}

/** Keeps each of the build's own renames pointing at its entry. */
function renameWarnings(warnings: ArchiveWarning[], renames: Renames): Promise<ArchiveWarning[]> {
  return mapTimeSliced(warnings, (warning) => ({
    ...warning,
    renamedPath: warning.renamedPath && applyRenames(warning.renamedPath, renames),
  }));
}
