import { AppError } from '@/common/AppError';
import { formatCount } from '@/common/format';

import type { ManifestFile } from './manifest/BuildManifest';

const USER_MESSAGES = {
  FILE_TOO_LARGE: 'Each file must be under 4 GB.',
  TOTAL_TOO_LARGE: 'A ZIP can hold up to 4 GB in total. Remove some files and try again.',
  TOO_MANY_ENTRIES: 'A ZIP can hold up to 65,534 files. Choose fewer files or a smaller folder.',
  DIRECTORY_TOO_DEEP: 'A folder is more than 64 levels deep, or contains a link to itself.',
  NO_READABLE_FILES: 'No readable files',
  FILES_OVER_SIZE_LIMIT: "Some files don't fit the size limit.",
  SIZE_LIMIT_TOO_SMALL: 'The size limit is too small for a ZIP. Choose a larger one.',
  COMPRESSOR_OUTPUT_INVALID: "The files couldn't be compressed completely. Try again.",
  ARCHIVE_CORRUPT: 'This ZIP is damaged. Create it again.',
  VERIFICATION_FAILED: "The ZIP wasn't saved correctly. Try again.",
  DUPLICATE_PATH: 'Two items in one folder have the same name.',
  COMMENT_INVALID: "This comment can't be saved in a ZIP.",
};

type ZipErrorCode = keyof typeof USER_MESSAGES;

interface ZipErrorOptions {
  /** Replaces the code's general message with one that names the file or value. */
  userMessage?: string;
  cause?: unknown;
}

export class ZipError extends AppError<ZipErrorCode> {
  constructor(code: ZipErrorCode, message: string, { userMessage, cause }: ZipErrorOptions = {}) {
    super({ code, message, userMessage: userMessage ?? USER_MESSAGES[code], cause });
  }
}

/** Lists every file that exceeds the size limit even in an archive of its own. */
export class OversizedFilesError extends ZipError {
  readonly files: ManifestFile[];

  constructor(files: ManifestFile[]) {
    const subject =
      files.length === 1 && files[0]
        ? `"${files[0].source.name}" is`
        : `${formatCount(files.length, 'file')} are`;
    super('FILES_OVER_SIZE_LIMIT', `${files.length} entries each exceed sizeLimitBytes`, {
      userMessage: `${subject} too large for the size limit, even when zipped alone.`,
    });
    this.files = files;
  }
}
