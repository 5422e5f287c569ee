import { chunk, clamp, sumBy, unique, zip } from 'remeda';

import { isContentUri } from '@/common/uri';
import type { DeflateLevel } from '@/platform/NativeZip';

import { measureSampleRatios, writeSampleFile } from '../compression/samples';
import type { Workspace } from '../runtime/Workspace';
import { releaseLocalFile, resolveLocalFile } from '../sources/LocalFile';
import { ignoreSourceError } from '../sources/SourceError';
import type { SourceFile } from '../sources/SourceNode';
import { predictRatios, type SamplePoint } from './predictRatios';
import type { RatioCache } from './RatioCache';

/** Four deflate windows. A shorter block compresses noticeably worse than its file does. */
const BLOCK_BYTES = 128 * 1024;
const SAMPLE_BUDGET_BYTES = 6_000_000;
const SAMPLE_COUNT_RANGE = { min: 48, max: 160 };
const MAX_GROUP_COUNT = 32;
/** Keeps each native job so short that a build which queues behind it is not delayed. */
const SAMPLES_PER_JOB = 8;
/** A content:// file must be copied whole before a block of it can be read. */
const COPY_BUDGET_BYTES = 200_000_000;

interface Sampler {
  workspace: Workspace;
  cache: RatioCache;
  deflateLevel: DeflateLevel;
}

interface BlockSample {
  file: SourceFile;
  variant: string;
  uri: string;
}

export function predictDeflateRatios(
  sampler: Sampler,
  files: readonly SourceFile[],
): Promise<Map<SourceFile, number>> {
  return predictRatios(files, {
    sampleCount: getSampleCount(files),
    maxGroupCount: MAX_GROUP_COUNT,
    measurePoints: (points) => measureBlocks(sampler, points),
    getMeasuredRatio: (point) => getCachedRatio(sampler, point),
  });
}

/** Small files give short samples, so the budget pays for more of them. */
function getSampleCount(files: readonly SourceFile[]): number {
  const totalBytes = sumBy(files, ({ sizeBytes }) => sizeBytes);
  const weightedBytes = sumBy(
    files,
    ({ sizeBytes }) => sizeBytes * Math.min(sizeBytes, BLOCK_BYTES),
  );
  const meanSampleBytes = weightedBytes / Math.max(1, totalBytes);
  return clamp(SAMPLE_BUDGET_BYTES / meanSampleBytes, SAMPLE_COUNT_RANGE);
}

async function measureBlocks(sampler: Sampler, points: SamplePoint[]): Promise<void> {
  const { workspace, cache, deflateLevel } = sampler;
  const newPoints = points.filter((point) => getCachedRatio(sampler, point) === undefined);
  const samples: BlockSample[] = [];
  let copyBudgetBytes = COPY_BUDGET_BYTES;
  for (const file of unique(newPoints.map((point) => point.file))) {
    if (isContentUri(file.uri)) {
      if (file.sizeBytes > copyBudgetBytes) continue;
      copyBudgetBytes -= file.sizeBytes;
    }
    const offsets = unique(newPoints.filter((point) => point.file === file).map(getBlockOffset));
    const fileSamples = await writeBlockSamples(sampler, file, offsets).catch(ignoreSourceError);
    samples.push(...(fileSamples ?? []));
  }

  for (const jobSamples of chunk(samples, SAMPLES_PER_JOB)) {
    const sampleUris = jobSamples.map(({ uri }) => uri);
    const ratios = await measureSampleRatios(workspace, sampleUris, deflateLevel);
    for (const [{ file, variant }, ratio] of zip(jobSamples, ratios)) {
      cache.setRatio(file, variant, ratio);
    }
  }
}

async function writeBlockSamples(
  { workspace, deflateLevel }: Sampler,
  file: SourceFile,
  blockOffsets: number[],
): Promise<BlockSample[]> {
  const localFile = await resolveLocalFile(workspace, file);
  const samples: BlockSample[] = [];
  for (const offset of blockOffsets) {
    const slices = { offsets: [offset], sliceBytes: BLOCK_BYTES };
    const uri = await writeSampleFile(workspace, localFile.uri, slices);
    samples.push({ file, variant: getVariant(deflateLevel, offset), uri });
  }
  await releaseLocalFile(workspace.fileSystem, localFile);
  return samples;
}

/** Aligns blocks so that nearby points share one. The last block of a file is a whole one too. */
function getBlockOffset({ file, offset }: SamplePoint): number {
  return Math.min(offset - (offset % BLOCK_BYTES), Math.max(0, file.sizeBytes - BLOCK_BYTES));
}

function getCachedRatio({ cache, deflateLevel }: Sampler, point: SamplePoint): number | undefined {
  return cache.getRatio(point.file, getVariant(deflateLevel, getBlockOffset(point)));
}

function getVariant(deflateLevel: DeflateLevel, blockOffset: number): string {
  return `level ${deflateLevel} at ${blockOffset}`;
}
