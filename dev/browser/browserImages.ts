import type { Images } from '@/platform/Images';
import { PlatformError } from '@/platform/PlatformError';

import { readBlob, writeBlob } from './browserFileSystem';

const THUMBNAIL_WIDTH_PIXELS = 240;

function encodeJpeg(source: CanvasImageSource, width: number, height: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(Math.round(width), Math.round(height));
  canvas.getContext('2d')?.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

async function captureVideoFrame(videoUrl: string): Promise<Blob | null> {
  const video = Object.assign(document.createElement('video'), { src: videoUrl, currentTime: 0.1 });
  await new Promise((resolve) => Object.assign(video, { onseeked: resolve, onerror: resolve }));
  if (video.videoWidth === 0) return null;
  const height = (THUMBNAIL_WIDTH_PIXELS * video.videoHeight) / video.videoWidth;
  return encodeJpeg(video, THUMBNAIL_WIDTH_PIXELS, height);
}

export const browserImages: Images = {
  async resizePhoto(sourceUri, longEdgePixels) {
    const bitmap = await createImageBitmap(await readBlob(sourceUri)).catch((error: unknown) => {
      throw new PlatformError('IMAGE_UNREADABLE', `Cannot decode ${sourceUri}`, error);
    });
    try {
      const scale = longEdgePixels / Math.max(bitmap.width, bitmap.height);
      if (scale >= 1) return null;
      const uri = `file:///cache/temporary/${crypto.randomUUID()}.jpg`;
      await writeBlob(uri, await encodeJpeg(bitmap, bitmap.width * scale, bitmap.height * scale));
      return uri;
    } finally {
      bitmap.close();
    }
  },

  async getThumbnailUri(sourceUri, mediaType) {
    const sourceUrl = URL.createObjectURL(await readBlob(sourceUri));
    if (mediaType === 'photo') return sourceUrl;
    const frame = await captureVideoFrame(sourceUrl);
    return frame && URL.createObjectURL(frame);
  },
};
