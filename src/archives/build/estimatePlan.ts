import type { CompressionOptions, SizeEstimate, ZipEngine } from '@/zip/ZipEngine';

import type { BuildPlan } from './createBuildPlan';

export async function estimatePlan(
  zipEngine: ZipEngine,
  plan: BuildPlan,
  options: CompressionOptions,
  signal: AbortSignal,
): Promise<SizeEstimate> {
  const total: SizeEstimate = { sizeBytes: 0, archiveCount: 0, oversizedFiles: [] };
  for (const { manifest } of plan.groups) {
    const estimate = await zipEngine.estimateSize(manifest, options, signal);
    total.sizeBytes += estimate.sizeBytes;
    total.archiveCount += estimate.archiveCount;
    total.oversizedFiles = total.oversizedFiles.concat(estimate.oversizedFiles);
  }
  return total;
}
