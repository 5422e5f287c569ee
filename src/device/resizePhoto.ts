import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { PlatformError } from '@/platform/PlatformError';

import { fileSystem } from './fileSystem';
import { callNativeWrite } from './storageFull';

const JPEG_QUALITY = 0.8;
const JPEG_END_MARKER = [0xff, 0xd9];

export async function resizePhoto(
  sourceUri: string,
  longEdgePixels: number,
): Promise<string | null> {
  const description = `resizePhoto(${sourceUri}, ${longEdgePixels})`;
  const image = await renderScaledImage(sourceUri, longEdgePixels).catch((error: unknown) => {
    // The message does not identify the cause: iOS reports corrupt data as a permission error.
    throw new PlatformError('IMAGE_UNREADABLE', `${description} failed: ${String(error)}`, error);
  });
  if (!image) return null;
  try {
    return await callNativeWrite('IO_FAILED', description, () => saveJpeg(image));
  } finally {
    image.release();
  }
}

/** Bitmaps are released explicitly, because each holds tens of megabytes of native memory. */
async function renderScaledImage(
  sourceUri: string,
  longEdgePixels: number,
): Promise<ImageRef | null> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // Both platforms apply the EXIF orientation while loading, so these are upright dimensions.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();

    const scale = longEdgePixels / Math.max(width, height);
    if (scale >= 1) return null;
    const scaleEdge = (pixels: number) => Math.max(1, Math.round(pixels * scale));
    context.resize({ width: scaleEdge(width), height: scaleEdge(height) });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveJpeg(image: ImageRef): Promise<string> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Android ignores the result of `Bitmap.compress`, so a full disk truncates the file silently.
  if (await hasJpegEndMarker(uri)) return uri;
  await fileSystem.deleteFile(uri);
  throw new PlatformError('STORAGE_FULL', `JPEG at uri ${uri} has no end-of-image marker`);
}

async function hasJpegEndMarker(uri: string): Promise<boolean> {
  const sizeBytes = (await fileSystem.getFileInfo(uri))?.sizeBytes ?? 0;
  const markerOffset = sizeBytes - JPEG_END_MARKER.length;
  if (markerOffset < 0) return false;
  const reader = await fileSystem.openReader(uri);
  try {
    const lastBytes = await reader.readBytes(markerOffset, JPEG_END_MARKER.length);
    return JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte);
  } finally {
    await reader.close();
  }
}
