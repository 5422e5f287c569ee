import { sumBy } from 'remeda';

import { CancellationError } from '@/common/cancellation';
import { forEachTimeSliced, sortTimeSliced } from '@/common/timeSlicedLoops';
import { PlatformError } from '@/platform/PlatformError';
import { isHiddenName } from '@/zip/manifest/entryNames';
import { listSourceFiles } from '@/zip/sources/listSourceFiles';

import type { SourceReference, StagedItem } from '../StagedItem';
import type { FileHasher } from './FileHasher';

/** Files of one size nearly always differ within this many leading bytes. */
const PREFIX_BYTES = 16 * 1024;

export interface StagedFile extends SourceReference {
  readonly name: string;
  /** Starts with the staged item's name. */
  readonly path: string;
  readonly sizeBytes: number;
}

/**
 * Two or more files with equal content, in staging order. Hidden files come last, so that keeping
 * the first never keeps only a copy that the build then skips.
 */
export interface DuplicateGroup {
  readonly sizeBytes: number;
  readonly files: readonly StagedFile[];
}

export interface DuplicateReport {
  groups: DuplicateGroup[];
  /** True when the search was cancelled, so that more duplicates may exist. */
  isPartial: boolean;
  unreadableCount: number;
}

interface SearchOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export function getWastedBytes({ sizeBytes, files }: DuplicateGroup): number {
  return sizeBytes * (files.length - 1);
}

/** Compares sizes, then leading bytes, then whole contents. Cancelling keeps what was found. */
export async function findDuplicates(
  items: readonly StagedItem[],
  fileHasher: FileHasher,
  { signal, onProgress }: SearchOptions,
): Promise<DuplicateReport> {
  const sizeGroups = await sortByWaste(await groupBySize(await listStagedFiles(items)));
  const totalBytes = sumBy(sizeGroups, ({ sizeBytes, files }) => sizeBytes * files.length);
  const report: DuplicateReport = { groups: [], isPartial: false, unreadableCount: 0 };
  let comparedBytes = 0;

  function onBytesHashed(byteCount: number) {
    comparedBytes += byteCount;
    onProgress(Math.min(1, comparedBytes / totalBytes));
  }

  async function groupByHash(files: readonly StagedFile[], maxBytes: number) {
    const filesByHash = new Map<string, StagedFile[]>();
    for (const file of files) {
      try {
        const options = { sizeBytes: file.sizeBytes, maxBytes, signal, onBytesHashed };
        appendToGroup(filesByHash, await fileHasher.hashFile(file.uri, options), file);
      } catch (error) {
        if (!(error instanceof PlatformError)) throw error;
        report.unreadableCount += 1;
      }
    }
    return [...filesByHash.values()].filter((group) => group.length > 1);
  }

  async function searchSizeGroup({ sizeBytes, files }: DuplicateGroup) {
    const prefixBytes = Math.min(sizeBytes, PREFIX_BYTES);
    const prefixGroups = await groupByHash(files, prefixBytes);
    const distinctCount = files.length - sumBy(prefixGroups, (group) => group.length);
    onBytesHashed(distinctCount * (sizeBytes - prefixBytes));
    for (const prefixGroup of prefixGroups) {
      const isWholeFile = prefixBytes === sizeBytes;
      const contentGroups = isWholeFile ? [prefixGroup] : await groupByHash(prefixGroup, sizeBytes);
      for (const group of contentGroups) report.groups.push({ sizeBytes, files: group });
    }
  }

  try {
    for (const sizeGroup of sizeGroups) await searchSizeGroup(sizeGroup);
  } catch (error) {
    if (!(error instanceof CancellationError)) throw error;
    report.isPartial = true;
  }
  return { ...report, groups: await sortByWaste(report.groups) };
}

function sortByWaste(groups: DuplicateGroup[]): Promise<DuplicateGroup[]> {
  return sortTimeSliced(groups, (group) => -getWastedBytes(group));
}

async function listStagedFiles(items: readonly StagedItem[]): Promise<StagedFile[]> {
  const visibleFiles: StagedFile[] = [];
  const hiddenFiles: StagedFile[] = [];
  for (const item of items) {
    await forEachTimeSliced(listSourceFiles(item.source), ({ path, file }) => {
      const { uri, name, sizeBytes } = file;
      const files = path.split('/').some(isHiddenName) ? hiddenFiles : visibleFiles;
      files.push({ itemId: item.id, uri, name, path, sizeBytes });
    });
  }
  return visibleFiles.concat(hiddenFiles);
}

/** Leaves out empty files, which waste no space. */
async function groupBySize(stagedFiles: StagedFile[]): Promise<DuplicateGroup[]> {
  const filesBySize = new Map<number, StagedFile[]>();
  await forEachTimeSliced(stagedFiles, (file) => appendToGroup(filesBySize, file.sizeBytes, file));
  const groups: DuplicateGroup[] = [];
  await forEachTimeSliced(filesBySize, ([sizeBytes, files]) => {
    if (sizeBytes > 0 && files.length > 1) groups.push({ sizeBytes, files });
  });
  return groups;
}

function appendToGroup<Key>(groups: Map<Key, StagedFile[]>, key: Key, file: StagedFile): void {
  const group = groups.get(key);
  if (group) group.push(file);
  else groups.set(key, [file]);
}
