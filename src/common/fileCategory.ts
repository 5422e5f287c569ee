export type FileCategory = 'video' | 'photo' | 'document' | 'audio' | 'directory' | 'other';

const EXTENSIONS_BY_CATEGORY: [FileCategory, string][] = [
  ['video', '3gp avi m4v mkv mov mp4 mpeg mpg mts ogv webm wmv'],
  ['photo', 'arw avif bmp cr2 cr3 dng gif heic heif jpeg jpg nef png svg tif tiff webp'],
  ['audio', 'aac aif aiff amr caf flac m4a mp3 ogg opus wav wma'],
  [
    'document',
    'csv doc docx epub htm html json key log md numbers odp ods odt pages pdf ppt pptx rtf tsv txt xls xlsx xml',
  ],
];

const CATEGORY_BY_EXTENSION = new Map(
  EXTENSIONS_BY_CATEGORY.flatMap(([category, extensions]) =>
    extensions.split(' ').map((extension) => [extension, category] as const),
  ),
);

/** Returns the last extension in lower case and without its dot, or "" when there is none. */
export function getExtension(fileName: string): string {
  return /.\.([a-z0-9]{1,8})$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function getFileCategory(fileName: string): FileCategory {
  return CATEGORY_BY_EXTENSION.get(getExtension(fileName)) ?? 'other';
}
