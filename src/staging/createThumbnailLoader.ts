import pLimit from 'p-limit';

import type { Images } from '@/platform/Images';

/** Phones have few hardware video decoders. */
const MAX_CONCURRENT_DECODES = 2;

/** Returns `images.getThumbnailUri` with a cache, so that scrolling decodes each source once. */
export function createThumbnailLoader(images: Images): Images['getThumbnailUri'] {
  const runLimited = pLimit(MAX_CONCURRENT_DECODES);
  const thumbnailsBySourceUri = new Map<string, Promise<string | null>>();
  return (sourceUri, mediaType) => {
    const thumbnail =
      thumbnailsBySourceUri.get(sourceUri) ??
      runLimited(() => images.getThumbnailUri(sourceUri, mediaType));
    thumbnailsBySourceUri.set(sourceUri, thumbnail);
    return thumbnail;
  };
}
