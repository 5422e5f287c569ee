import { getParentPath } from '@/common/entryPath';
import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import { forEachTimeSliced, mapTimeSliced } from '@/common/timeSlicedLoops';
import type { FileSystem } from '@/platform/FileSystem';
import type { BuildWarning, WarningReason } from '@/zip/manifest/BuildManifest';
import type { BuildOutput, BuiltArchive } from '@/zip/ZipEngine';

import type { ArchiveGroup } from './createBuildPlan';

export interface ArchiveWithWarnings extends BuiltArchive {
  warnings: BuildWarning[];
}

/** Gives a rename to the first part that holds its path, and any other warning to the first part. */
export async function distributeWarnings(output: BuildOutput): Promise<ArchiveWithWarnings[]> {
  const parts = output.archives.map((part): ArchiveWithWarnings => ({ ...part, warnings: [] }));
  const partsByPath = new Map([['', parts[0]]]);
  for (const part of parts) {
    await forEachTimeSliced(part.entries, (entry) => {
      for (let { path } = entry; !partsByPath.has(path); path = getParentPath(path)) {
        partsByPath.set(path, part);
      }
    });
  }
  // A renamed directory whose files were all left out is in no part, so its rename is dropped.
  await forEachTimeSliced(output.warnings, (warning) => {
    partsByPath.get(warning.renamedPath ?? '')?.warnings.push(warning);
  });
  return parts;
}

/** Explains each file of a group that made no archive. Paths start with the group's directory. */
export async function describeOmittedGroup(
  fileSystem: FileSystem,
  { directoryName, manifest }: ArchiveGroup,
  skippableUris: ReadonlySet<string>,
): Promise<BuildWarning[]> {
  async function findReason(uri: string): Promise<WarningReason> {
    const fileInfo = await fileSystem.getFileInfo(uri).catch(() => undefined);
    if (fileInfo === null) return 'missing';
    return skippableUris.has(uri) ? 'overSizeLimit' : 'unreadable';
  }

  const warnings = manifest.warnings.filter(({ reason }) => reason !== 'renamed');
  for (const { path, originalPath = path, source } of manifest.files) {
    if (isTimeSliceExpired()) await yieldToEventLoop();
    warnings.push({ path: originalPath, reason: await findReason(source.uri), renamedPath: null });
  }
  const pathPrefix = directoryName === null ? '' : `${directoryName}/`;
  return mapTimeSliced(warnings, (warning) => ({ ...warning, path: pathPrefix + warning.path }));
}
