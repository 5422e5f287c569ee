import { hasErrorCode } from '@/common/AppError';
import type { FileSystem } from '@/platform/FileSystem';
import type { EngineProgress, ZipEngine } from '@/zip/ZipEngine';
import { OversizedFilesError } from '@/zip/ZipError';

import { fitBaseName } from '../archiveName';
import type { BuildSettings } from './BuildJob';
import type { ArchiveGroup, BuildPlan } from './createBuildPlan';
import { describeOmittedGroup, distributeWarnings, type ArchiveWithWarnings } from './warnings';

/** Errors that concern one group's own files, so that the other groups still run. */
const GROUP_ERROR_CODES = ['FILES_OVER_SIZE_LIMIT', 'NO_READABLE_FILES', 'SIZE_LIMIT_TOO_SMALL'];

/** A verified archive that has no record yet. */
export interface UnpublishedArchive extends ArchiveWithWarnings {
  /** What follows the user's name: "", " - Photos", " (1 of 3)" or both. */
  nameSuffix: string;
}

interface Dependencies {
  fileSystem: FileSystem;
  zipEngine: ZipEngine;
}

interface WriteRequest {
  plan: BuildPlan;
  settings: BuildSettings;
  outputDirectoryUri: string;
  signal: AbortSignal;
  /** Reports progress through the whole plan. */
  onProgress: (progress: EngineProgress) => void;
}

/** Writes a plan's archives. The first one reports the files of each group that made none. */
export async function writeArchives(
  dependencies: Dependencies,
  request: WriteRequest,
): Promise<UnpublishedArchive[]> {
  const skippableUris = new Set(request.settings.skippableUris);
  const { archives, failures } = await writeGroups(dependencies, request, skippableUris);

  // The user decides about the oversized files of all groups at once.
  const oversizedFiles = failures.flatMap(({ error }) =>
    error instanceof OversizedFilesError ? error.files : [],
  );
  if (oversizedFiles.length > 0) throw new OversizedFilesError(oversizedFiles);
  const [firstArchive] = archives;
  if (!firstArchive) throw failures[0]?.error;

  const warningLists = [firstArchive.warnings, request.plan.ungroupedWarnings];
  for (const { group } of failures) {
    warningLists.push(await describeOmittedGroup(dependencies.fileSystem, group, skippableUris));
  }
  firstArchive.warnings = warningLists.flat();
  return archives;
}

async function writeGroups(
  { fileSystem, zipEngine }: Dependencies,
  { plan, settings, outputDirectoryUri, signal, onProgress }: WriteRequest,
  skippableUris: ReadonlySet<string>,
) {
  const archives: UnpublishedArchive[] = [];
  const failures: { group: ArchiveGroup; error: unknown }[] = [];
  const completed = { bytes: 0, fileCount: 0 };
  await fileSystem.createDirectory(outputDirectoryUri);

  for (const group of plan.groups) {
    const { directoryName, manifest } = group;
    try {
      const output = await zipEngine.buildArchives({
        manifest,
        options: settings.compression,
        skippableUris,
        outputDirectoryUri,
        signal,
        onProgress: (progress) =>
          onProgress({
            ...progress,
            processedBytes: completed.bytes + progress.processedBytes,
            processedFileCount: completed.fileCount + progress.processedFileCount,
          }),
      });
      const parts = await distributeWarnings(output);
      for (const [index, part] of parts.entries()) {
        archives.push({ ...part, nameSuffix: getNameSuffix(directoryName, index, parts.length) });
      }
    } catch (error) {
      if (!GROUP_ERROR_CODES.some((code) => hasErrorCode(error, code))) throw error;
      failures.push({ group, error });
    }
    completed.bytes += manifest.totalBytes;
    completed.fileCount += manifest.files.length;
  }
  return { archives, failures };
}

function getNameSuffix(directoryName: string | null, partIndex: number, partCount: number): string {
  const directorySuffix = directoryName === null ? '' : ` - ${fitBaseName(directoryName)}`;
  return partCount > 1 ? `${directorySuffix} (${partIndex + 1} of ${partCount})` : directorySuffix;
}
