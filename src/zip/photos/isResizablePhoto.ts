import { getExtension } from '@/common/fileCategory';

// GIF and WebP are often animated or transparent, and a RAW file is kept for its sensor data.
const PHOTO_EXTENSIONS = new Set(['jpg', 'jpeg', 'heic', 'heif', 'png']);

/** Decides by name. The build still keeps a photo that is transparent, animated or small. */
export function isResizablePhoto(name: string): boolean {
  return PHOTO_EXTENSIONS.has(getExtension(name));
}
