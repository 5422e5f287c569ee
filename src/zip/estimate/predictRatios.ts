import { meanBy, sumBy } from 'remeda';

import { getExtension } from '@/common/fileCategory';
import { forEachTimeSliced } from '@/common/timeSlicedLoops';

import type { SourceFile } from '../sources/SourceNode';

/** One byte of one file, which stands for an equal share of its group's bytes. */
export interface SamplePoint {
  file: SourceFile;
  offset: number;
}

interface SamplingPlan {
  /** Shared among the groups by size, rounding up. */
  sampleCount: number;
  maxGroupCount: number;
  measurePoints: (points: SamplePoint[]) => Promise<void>;
  /** Returns output size over input size, unless the point could not be measured. */
  getMeasuredRatio: (point: SamplePoint) => number | undefined;
}

interface FileGroup {
  files: SourceFile[];
  totalBytes: number;
}

/**
 * Predicts each file's size ratio by stratified sampling: files of one extension and magnitude
 * form a group, and samples are spaced evenly through each group's bytes. A sampled file gets its
 * own ratio. The result omits a file whose group could not be measured at all.
 */
export async function predictRatios(
  files: readonly SourceFile[],
  { sampleCount, maxGroupCount, measurePoints, getMeasuredRatio }: SamplingPlan,
): Promise<Map<SourceFile, number>> {
  const groups = await groupSimilarFiles(files, maxGroupCount);
  const totalBytes = sumBy(groups, (group) => group.totalBytes);
  const sampledGroups = groups.map((group) => {
    const pointCount = Math.ceil((sampleCount * group.totalBytes) / totalBytes);
    return { group, points: selectPoints(group, pointCount) };
  });
  await measurePoints(sampledGroups.flatMap(({ points }) => points));

  const ratios = new Map<SourceFile, number>();
  for (const { group, points } of sampledGroups) {
    const samples = points.flatMap((point) => {
      const ratio = getMeasuredRatio(point);
      return ratio === undefined ? [] : [{ file: point.file, ratio }];
    });
    if (samples.length === 0) continue;
    const groupRatio = meanBy(samples, ({ ratio }) => ratio);
    await forEachTimeSliced(group.files, (file) => ratios.set(file, groupRatio));
    for (const { file } of samples) {
      const ownSamples = samples.filter((sample) => sample.file === file);
      const ownRatio = meanBy(ownSamples, ({ ratio }) => ratio);
      ratios.set(file, ownRatio);
    }
  }
  return ratios;
}

/** Returns the largest groups first. The last one takes the files of all smaller groups. */
async function groupSimilarFiles(
  files: readonly SourceFile[],
  maxGroupCount: number,
): Promise<FileGroup[]> {
  const groupsByKey = new Map<string, FileGroup>();
  await forEachTimeSliced(files, (file) => {
    if (file.sizeBytes === 0) return;
    const key = `${getExtension(file.name)}/${Math.floor(Math.log10(file.sizeBytes))}`;
    const group = groupsByKey.get(key) ?? { files: [], totalBytes: 0 };
    group.files.push(file);
    group.totalBytes += file.sizeBytes;
    groupsByKey.set(key, group);
  });
  const groups = Array.from(groupsByKey.values());
  groups.sort((left, right) => right.totalBytes - left.totalBytes);
  if (groups.length <= maxGroupCount) return groups;

  const smallGroups = groups.splice(maxGroupCount - 1);
  const mergedGroup = {
    files: smallGroups.flatMap((group) => group.files),
    totalBytes: sumBy(smallGroups, (group) => group.totalBytes),
  };
  return [...groups, mergedGroup];
}

function selectPoints({ files, totalBytes }: FileGroup, pointCount: number): SamplePoint[] {
  const intervalBytes = totalBytes / pointCount;
  const points: SamplePoint[] = [];
  let offset = intervalBytes / 2;
  for (const file of files) {
    for (; offset < file.sizeBytes; offset += intervalBytes) {
      points.push({ file, offset: Math.floor(offset) });
    }
    offset -= file.sizeBytes;
  }
  return points;
}
