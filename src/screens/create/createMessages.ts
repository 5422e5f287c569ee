import { sumBy } from 'remeda';

import type { BuildPlan } from '@/archives/build/createBuildPlan';
import { getFileCategory } from '@/common/fileCategory';
import { formatByteParts, formatBytes, formatCount, formatInteger } from '@/common/format';
import type { ManifestFile, WarningReason } from '@/zip/manifest/BuildManifest';
import { isResizablePhoto } from '@/zip/photos/isResizablePhoto';
import type { CompressionOptions, SizeEstimate } from '@/zip/ZipEngine';

const SMALL_SAVING_RATIO = 0.95;
const NOTABLE_TOTAL_BYTES = 500_000;
const NOTABLE_SHARE = 0.1;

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

/** Explains an archive that will be barely smaller than its sources. Null for any other. */
export function explainSmallSaving(
  plan: BuildPlan,
  estimate: SizeEstimate,
  options: CompressionOptions,
) {
  const isSavingSmall = estimate.sizeBytes > plan.totalBytes * SMALL_SAVING_RATIO;
  if (!isSavingSmall || options.level === 'store' || plan.totalBytes < NOTABLE_TOTAL_BYTES)
    return null;

  const sources = plan.groups.flatMap(({ manifest }) => manifest.files.map(({ source }) => source));
  const getShare = (isMatch: (name: string) => boolean) =>
    sumBy(sources, ({ name, sizeBytes }) => (isMatch(name) ? sizeBytes : 0)) / plan.totalBytes;
  const isMostlyMedia =
    getShare((name) => ['photo', 'video'].includes(getFileCategory(name))) > 0.5;
  const canShrinkPhotos =
    options.photoSize === 'original' && getShare(isResizablePhoto) > NOTABLE_SHARE;
  const cause = `${isMostlyMedia ? 'Photos and videos' : 'These files'} are already compressed.`;
  return {
    canShrinkPhotos,
    description: canShrinkPhotos ? `${cause} Make the photos smaller to save more.` : cause,
  };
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
