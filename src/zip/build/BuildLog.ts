import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';

import type { BuildWarning, ManifestFile, WarningReason } from '../manifest/BuildManifest';
import { SourceError } from '../sources/SourceError';

/** Records what became of each file of a manifest. */
export class BuildLog {
  private readonly warningsByFile = new Map<ManifestFile, BuildWarning>();
  private readonly sourceBytesByPath = new Map<string, number>();

  get writtenFileCount(): number {
    return this.sourceBytesByPath.size;
  }

  recordEntry(file: ManifestFile, entryPath: string, sourceBytes: number): void {
    this.sourceBytesByPath.set(entryPath, sourceBytes);
    if (entryPath !== file.path) this.recordWarning(file, 'renamed', entryPath);
  }

  recordWarning(
    file: ManifestFile,
    reason: WarningReason,
    renamedPath: string | null = null,
  ): void {
    this.warningsByFile.set(file, { path: file.originalPath ?? file.path, reason, renamedPath });
  }

  /** Runs `step` on each item in turn. An item whose source fails gets a warning and no result. */
  async mapSources<Item extends { file: ManifestFile }, Result>(
    items: readonly Item[],
    step: (item: Item) => Promise<Result>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      if (isTimeSliceExpired()) await yieldToEventLoop();
      try {
        results.push(await step(item));
      } catch (error) {
        if (!(error instanceof SourceError)) throw error;
        this.recordWarning(item.file, error.reason);
      }
    }
    return results;
  }

  /** Returns 0 for a directory. */
  getSourceBytes(entryPath: string): number {
    return this.sourceBytesByPath.get(entryPath) ?? 0;
  }

  getWarningReason(file: ManifestFile): WarningReason | null {
    return this.warningsByFile.get(file)?.reason ?? null;
  }

  /** Appends the build's warnings, and drops each earlier rename that one of them supersedes. */
  mergeWarnings(manifestWarnings: readonly BuildWarning[]): BuildWarning[] {
    const unusedPaths = new Set(Array.from(this.warningsByFile.keys(), (file) => file.path));
    return manifestWarnings
      .filter(({ renamedPath }) => renamedPath === null || !unusedPaths.has(renamedPath))
      .concat(Array.from(this.warningsByFile.values()));
  }
}
