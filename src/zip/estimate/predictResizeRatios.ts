import { createSmallerPhoto, type ReducedPhotoSize } from '../photos/createSmallerPhoto';
import type { Workspace } from '../runtime/Workspace';
import { resolveLocalFile } from '../sources/LocalFile';
import { ignoreSourceError } from '../sources/SourceError';
import type { SourceFile } from '../sources/SourceNode';
import { predictRatios } from './predictRatios';
import type { RatioCache } from './RatioCache';

// Each sample decodes and encodes a whole photo.
const SAMPLE_COUNT = 4;
const MAX_GROUP_COUNT = 4;

interface Sampler {
  workspace: Workspace;
  cache: RatioCache;
  photoSize: ReducedPhotoSize;
}

export function predictResizeRatios(
  sampler: Sampler,
  photos: readonly SourceFile[],
): Promise<Map<SourceFile, number>> {
  return predictRatios(photos, {
    sampleCount: SAMPLE_COUNT,
    maxGroupCount: MAX_GROUP_COUNT,
    async measurePoints(points) {
      for (const { file } of points) await measurePhoto(sampler, file).catch(ignoreSourceError);
    },
    getMeasuredRatio: ({ file }) => sampler.cache.getRatio(file, sampler.photoSize),
  });
}

async function measurePhoto(
  { workspace, cache, photoSize }: Sampler,
  file: SourceFile,
): Promise<void> {
  if (cache.getRatio(file, photoSize) !== undefined) return;
  const photo = await resolveLocalFile(workspace, file);
  const smallerPhoto = await createSmallerPhoto(workspace, photo, photoSize);
  const ratio = smallerPhoto === null ? 1 : smallerPhoto.sizeBytes / photo.sizeBytes;
  cache.setRatio(file, photoSize, ratio);
}
