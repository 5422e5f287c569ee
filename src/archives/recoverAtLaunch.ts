import { ignoreFailure } from '@/common/ignoreFailure';
import type { AppDatabase } from '@/database/openDatabase';
import type { FileSystem } from '@/platform/FileSystem';

import type { ArchiveStorage } from './ArchiveStorage';
import { markUnfinished } from './markUnfinished';

const INTERRUPTED_MESSAGE = 'The app was closed during the build';

interface Dependencies {
  archiveStorage: ArchiveStorage;
  database: AppDatabase;
  fileSystem: FileSystem;
  temporaryDirectoryUri: string;
}

/** Cleans up after a killed process. Must finish before any build, edit or picker starts. */
export async function recoverAtLaunch(dependencies: Dependencies): Promise<void> {
  const { archiveStorage, database, fileSystem, temporaryDirectoryUri } = dependencies;
  const archives = database.archives.getRows();

  // Files go first: on a full disk, the commits below need the space.
  for (const uri of [temporaryDirectoryUri, ...fileSystem.libraryCacheDirectoryUris]) {
    await ignoreFailure(fileSystem.deleteDirectory(uri));
  }
  await ignoreFailure(archiveStorage.deleteOrphanedFiles(archives.map(({ filePath }) => filePath)));

  for (const { id, status } of archives) {
    if (status === 'building') await markUnfinished(database, id, INTERRUPTED_MESSAGE);
  }
}
