import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ImagePickerAsset } from 'expo-image-picker';

import { getExtension } from '@/common/fileCategory';

/** The first extension of each type is the preferred one. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, [string, ...string[]]> = {
  'image/avif': ['avif'],
  'image/gif': ['gif'],
  'image/heic': ['heic', 'heif'],
  'image/heif': ['heif', 'heic'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/tiff': ['tiff', 'tif'],
  'image/webp': ['webp'],
  'image/x-adobe-dng': ['dng'],
  'video/3gpp': ['3gp', '3gpp'],
  'video/mp4': ['mp4', 'm4v'],
  'video/quicktime': ['mov'],
  'video/webm': ['webm'],
  'video/x-matroska': ['mkv'],
};
const MEDIA_EXTENSIONS = new Set(Object.values(EXTENSIONS_BY_MIME_TYPE).flat());

/**
 * Returns a name whose extension matches the content. The copy's own extension comes last,
 * because Android names HEIC copies `.jpeg` and every video copy `.mp4`.
 */
export function getMediaName({ fileName, mimeType, type, uri }: ImagePickerAsset): string {
  const name = fileName ?? `${type === 'video' ? 'Video' : 'Photo'}.${getExtension(uri)}`;
  const extensions = EXTENSIONS_BY_MIME_TYPE[mimeType ?? ''];
  if (!extensions) return name;

  const extension = getExtension(name);
  const stem = MEDIA_EXTENSIONS.has(extension) ? name.slice(0, -extension.length - 1) : name;
  // iOS appends an extension even to a name that has one: `Scan.jpg.jpeg`.
  if (extensions.includes(getExtension(stem))) return stem;
  return extensions.includes(extension) ? name : `${stem}.${extensions[0]}`;
}

/** Returns the EXIF capture time. A time that has no UTC offset is read as local time. */
export function getCaptureTimeMs({ exif }: ImagePickerAsset): number | null {
  const dateTime: unknown = exif?.DateTimeOriginal;
  const utcOffset: unknown = exif?.OffsetTimeOriginal;
  if (typeof dateTime !== 'string') return null;

  const isoDateTime = dateTime.replace(/^(\d{4}):(\d{2}):/, '$1-$2-');
  const capturedAt = parseISO(isoDateTime + (typeof utcOffset === 'string' ? utcOffset : ''));
  return isValid(capturedAt) ? capturedAt.getTime() : null;
}
