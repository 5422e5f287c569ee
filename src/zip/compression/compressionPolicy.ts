import { getExtension } from '@/common/fileCategory';
import type { DeflateLevel } from '@/platform/NativeZip';

import type { CompressionLevel } from '../ZipEngine';

export const DEFLATE_LEVELS: Record<CompressionLevel, DeflateLevel> = {
  store: 0,
  fast: 1,
  normal: 6,
  best: 9,
};

const COMPRESSED_EXTENSIONS = new Set(
  [
    'jpg jpeg heic heif avif webp png gif jxl',
    'mp4 m4v mov 3gp mkv webm',
    'mp3 m4a aac ogg opus flac',
    'zip gz tgz bz2 xz zst 7z rar',
    'docx xlsx pptx odt ods odp epub',
  ].flatMap((line) => line.split(' ')),
);

// A sample costs a few milliseconds: little beside deflating 1 MB, or beside storing 8 MB.
const MIN_SAMPLED_BYTES = 1_000_000;
const MIN_SAMPLED_BYTES_IF_COMPRESSED = 8_000_000;

/** `sample`: the file is large enough that a sample of its content decides, and not its name. */
export type CompressionPolicy = 'store' | 'deflate' | 'sample';

export function getCompressionPolicy(
  file: { name: string; sizeBytes: number },
  level: CompressionLevel,
): CompressionPolicy {
  if (level === 'store') return 'store';
  if (level === 'best') return 'deflate';
  if (hasCompressedExtension(file.name)) {
    return file.sizeBytes >= MIN_SAMPLED_BYTES_IF_COMPRESSED ? 'sample' : 'store';
  }
  return file.sizeBytes >= MIN_SAMPLED_BYTES ? 'sample' : 'deflate';
}

export function hasCompressedExtension(name: string): boolean {
  return COMPRESSED_EXTENSIONS.has(getExtension(name));
}
