import { sumBy } from 'remeda';

import { joinUri } from '@/common/uri';

import type { ArchiveLayout } from '../archive/verifyArchive';
import { describeArchive, writeArchive } from '../archive/writeArchive';
import { EMPTY_PAYLOAD } from '../format/EntryHeader';
import type { WarningReason } from '../manifest/BuildManifest';
import { assertUsableSizeLimit } from '../parts/sizeLimit';
import { splitArchive } from '../parts/splitArchive';
import { JpegPathAllocator } from '../photos/JpegPathAllocator';
import type { Workspace } from '../runtime/Workspace';
import type { BuildOutput, BuildRequest, BuiltArchive } from '../ZipEngine';
import { OversizedFilesError, ZipError } from '../ZipError';
import type { BuildContext } from './BuildContext';
import { BuildLog } from './BuildLog';
import { createBatches } from './createBatches';
import { ProgressReporter } from './ProgressReporter';
import { runPipeline } from './runPipeline';

const UNREADABLE_REASONS = new Set<WarningReason>(['missing', 'unreadable', 'notDownloaded']);

/** Writes every entry to one archive, and splits that by real sizes if it exceeds the limit. */
export async function buildArchives(
  workspace: Workspace,
  request: BuildRequest,
): Promise<BuildOutput> {
  const { manifest, options } = request;
  await assertUsableSizeLimit(manifest, options.sizeLimitBytes);
  const log = new BuildLog();
  const context: BuildContext = {
    workspace,
    options,
    log,
    jpegPaths: new JpegPathAllocator(manifest),
    totalBytes: manifest.totalBytes,
    startedAtMs: Date.now(),
  };
  const createOutputUri = () =>
    joinUri(request.outputDirectoryUri, workspace.createFileName('zip'));
  const batches = await createBatches(manifest.files, options);

  const reporter = new ProgressReporter(workspace, request.onProgress);
  try {
    const archive = await writeArchive(workspace, { uri: createOutputUri() }, async (writer) => {
      await runPipeline(context, batches, writer, reporter);
      assertOversizedFilesAreSkippable(request, log);
      assertHasContent(request, log);
      for (const path of manifest.emptyDirectoryPaths) {
        const modifiedAtMs = context.startedAtMs;
        await writer.appendEntry(
          { path, isDirectory: true, modifiedAtMs, payload: EMPTY_PAYLOAD },
          null,
        );
      }
      reporter.startVerification();
    });
    const parts =
      options.sizeLimitBytes !== null && archive.sizeBytes > options.sizeLimitBytes
        ? await splitArchive(workspace, archive, options.sizeLimitBytes, createOutputUri)
        : [archive];
    return {
      archives: await describeParts(parts, log),
      warnings: log.mergeWarnings(manifest.warnings),
    };
  } finally {
    reporter.stopReporting();
  }
}

function assertOversizedFilesAreSkippable(
  { manifest, skippableUris }: BuildRequest,
  log: BuildLog,
): void {
  const oversizedFiles = manifest.files.filter(
    (file) => log.getWarningReason(file) === 'overSizeLimit',
  );
  const requiredFiles = oversizedFiles.filter((file) => !skippableUris.has(file.source.uri));
  if (requiredFiles.length > 0) throw new OversizedFilesError(requiredFiles);
  if (oversizedFiles.length > 0 && log.writtenFileCount === 0) {
    throw new ZipError('SIZE_LIMIT_TOO_SMALL', 'every readable file exceeds sizeLimitBytes', {
      userMessage: 'None of these files fits the size limit. Choose a larger one.',
    });
  }
}

/** An archive without files is valid only when empty directories are all that there was to add. */
function assertHasContent({ manifest }: BuildRequest, log: BuildLog): void {
  if (log.writtenFileCount > 0) return;
  const hasOnlyEmptyDirectories =
    manifest.files.length === 0 &&
    manifest.emptyDirectoryPaths.length > 0 &&
    !manifest.warnings.some(({ reason }) => UNREADABLE_REASONS.has(reason));
  if (!hasOnlyEmptyDirectories) {
    throw new ZipError('NO_READABLE_FILES', `wrote 0 of ${manifest.files.length} manifest files`);
  }
}

async function describeParts(parts: ArchiveLayout[], log: BuildLog): Promise<BuiltArchive[]> {
  const archives: BuiltArchive[] = [];
  for (const part of parts) {
    const sourceBytes = sumBy(part.entries, ({ header }) => log.getSourceBytes(header.path));
    archives.push({ ...(await describeArchive(part)), sourceBytes });
  }
  return archives;
}
