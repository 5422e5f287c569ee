import { sumBy } from 'remeda';

import type { BuildPlan } from '@/archives/build/createBuildPlan';
import { formatByteParts, formatBytes, formatCount, formatInteger } from '@/common/format';
import type { ManifestFile, WarningReason } from '@/zip/manifest/BuildManifest';
import type { SizeEstimate } from '@/zip/ZipEngine';

/** An estimate shows no more digits than it can promise: "About 131 MB zipped". */
export function describeEstimate({ sizeBytes }: SizeEstimate): string {
  const { value, unit } = formatByteParts(sizeBytes);
  return `About ${Number(value) >= 10 ? Math.round(Number(value)) : value} ${unit} zipped`;
}

export function describeEmptyPlan({ warnings }: BuildPlan): { title: string; description: string } {
  const hasReason = (reason: WarningReason) =>
    warnings.some((warning) => warning.reason === reason);
  if (hasReason('excludedByRule')) {
    return {
      title: 'This rule leaves nothing to zip',
      description: 'Choose another rule, or none.',
    };
  }
  if (hasReason('hidden')) {
    return {
      title: 'Every file is hidden',
      description: 'Turn off Skip hidden files to zip them.',
    };
  }
  return { title: 'No readable files', description: 'Go back and add the files again.' };
}

export function describePrice(archiveCount: number, isUnlimited: boolean): string {
  if (archiveCount > 1) {
    const price = isUnlimited
      ? 'Your plan covers them all.'
      : `Exporting them uses ${archiveCount} credits.`;
    return `Makes about ${archiveCount} ZIPs. ${price}`;
  }
  if (isUnlimited) return 'Exporting is included in your plan.';
  return 'Building and previewing are free. Exporting uses 1 credit.';
}

/** Counts what the estimate counts, so that the two can be compared. */
export function describeTotals(plan: BuildPlan, oversizedFiles: ManifestFile[]): string {
  const sizeBytes = plan.totalBytes - sumBy(oversizedFiles, ({ source }) => source.sizeBytes);
  const prefix =
    oversizedFiles.length > 0 ? `${formatInteger(plan.fileCount - oversizedFiles.length)} of ` : '';
  return `${prefix}${formatCount(plan.fileCount, 'file')} · ${formatBytes(sizeBytes)}`;
}
