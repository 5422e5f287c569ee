import type { BuildPlan } from '@/archives/build/createBuildPlan';
import { getFileCategory } from '@/common/fileCategory';
import { forEachTimeSliced } from '@/common/timeSlicedLoops';
import { isResizablePhoto } from '@/zip/photos/isResizablePhoto';
import type { CompressionOptions, SizeEstimate } from '@/zip/ZipEngine';

const SMALL_SAVING_RATIO = 0.95;
const NOTABLE_TOTAL_BYTES = 500_000;
const NOTABLE_SHARE = 0.1;

/** Explains an archive that will be barely smaller than its sources. Null for any other. */
export async function explainSmallSaving(
  plan: BuildPlan,
  estimate: SizeEstimate,
  options: CompressionOptions,
) {
  const isSavingSmall = estimate.sizeBytes > plan.totalBytes * SMALL_SAVING_RATIO;
  if (!isSavingSmall || options.level === 'store' || plan.totalBytes < NOTABLE_TOTAL_BYTES)
    return null;

  let mediaBytes = 0;
  let resizableBytes = 0;
  for (const { manifest } of plan.groups) {
    await forEachTimeSliced(manifest.files, ({ source: { name, sizeBytes } }) => {
      if (['photo', 'video'].includes(getFileCategory(name))) mediaBytes += sizeBytes;
      if (isResizablePhoto(name)) resizableBytes += sizeBytes;
    });
  }
  const isMostlyMedia = mediaBytes > plan.totalBytes / 2;
  const canShrinkPhotos =
    options.photoSize === 'original' && resizableBytes > plan.totalBytes * NOTABLE_SHARE;
  const cause = `${isMostlyMedia ? 'Photos and videos' : 'These files'} are already compressed.`;
  return {
    canShrinkPhotos,
    description: canShrinkPhotos ? `${cause} Make the photos smaller to save more.` : cause,
  };
}
