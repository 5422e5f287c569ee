import { joinUri } from '@/common/uri';
import type { FileSystem } from '@/platform/FileSystem';
import type { BuildWarning, ManifestFile } from '@/zip/manifest/BuildManifest';
import type { BuildOutput, BuiltArchive, EngineProgress, ZipEngine } from '@/zip/ZipEngine';
import { OversizedFilesError } from '@/zip/ZipError';

import { fitBaseName } from '../archiveName';
import type { BuildSettings } from './BuildJob';
import type { BuildPlan } from './createBuildPlan';

/** A verified archive that has no record yet. */
export interface UnpublishedArchive extends BuiltArchive {
  /** What follows the user's name: "", " - Photos", " (1 of 3)" or both. */
  nameSuffix: string;
  warnings: BuildWarning[];
}

interface WriteRequest {
  plan: BuildPlan;
  settings: BuildSettings;
  outputDirectoryUri: string;
  signal: AbortSignal;
  /** Reports progress through the whole plan. */
  onProgress: (progress: EngineProgress) => void;
}

/** Runs the engine on each group of a plan. */
export async function writeArchives(
  { fileSystem, zipEngine }: { fileSystem: FileSystem; zipEngine: ZipEngine },
  { plan, settings, outputDirectoryUri, signal, onProgress }: WriteRequest,
): Promise<UnpublishedArchive[]> {
  const archives: UnpublishedArchive[] = [];
  const oversizedFiles: ManifestFile[] = [];
  const completed = { bytes: 0, fileCount: 0 };

  for (const [groupIndex, { directoryName, manifest }] of plan.groups.entries()) {
    const groupDirectoryUri = joinUri(outputDirectoryUri, String(groupIndex));
    await fileSystem.createDirectory(groupDirectoryUri);
    try {
      const output = await zipEngine.buildArchives({
        manifest,
        options: settings.compression,
        skippableUris: new Set(settings.skippableUris),
        outputDirectoryUri: groupDirectoryUri,
        signal,
        onProgress: (progress) =>
          onProgress({
            ...progress,
            processedBytes: completed.bytes + progress.processedBytes,
            processedFileCount: completed.fileCount + progress.processedFileCount,
          }),
      });
      archives.push(...labelArchives(output, directoryName));
    } catch (error) {
      // The remaining groups still run, so that the user decides about all such files at once.
      if (!(error instanceof OversizedFilesError)) throw error;
      oversizedFiles.push(...error.files);
    }
    completed.bytes += manifest.totalBytes;
    completed.fileCount += manifest.files.length;
  }

  if (oversizedFiles.length > 0) throw new OversizedFilesError(oversizedFiles);
  return archives;
}

/** The first part carries the warnings of the whole series. */
function labelArchives(
  { archives, warnings }: BuildOutput,
  directoryName: string | null,
): UnpublishedArchive[] {
  const directorySuffix = directoryName === null ? '' : ` - ${fitBaseName(directoryName)}`;
  return archives.map((archive, index) => {
    const partSuffix = archives.length > 1 ? ` (${index + 1} of ${archives.length})` : '';
    return {
      ...archive,
      nameSuffix: directorySuffix + partSuffix,
      warnings: index === 0 ? warnings : [],
    };
  });
}
