import { getThumbnailAsync } from 'expo-video-thumbnails';
import pLimit from 'p-limit';

import type { Images } from '@/platform/Images';

import { resizePhoto } from './resizePhoto';

// Each call decodes a full-size frame, and Android would run dozens at once.
const limitFrameDecoding = pLimit(2);

async function extractVideoFrame(sourceUri: string): Promise<string | null> {
  try {
    return (await getThumbnailAsync(sourceUri, { quality: 0.5 })).uri;
  } catch {
    // The system has no decoder for this video, or the file is gone.
    return null;
  }
}

export const images: Images = {
  resizePhoto,
  // expo-image reads `file://` and `content://` photos, and downscales them to the view's size.
  getThumbnailUri: async (sourceUri, mediaType) =>
    mediaType === 'photo' ? sourceUri : limitFrameDecoding(extractVideoFrame, sourceUri),
};
