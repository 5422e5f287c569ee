import { AppError } from '@/common/AppError';

export const ARCHIVE_ERROR_MESSAGES = {
  ARCHIVE_NOT_FOUND: 'This archive has been deleted.',
  ARCHIVE_NOT_READY: "This archive hasn't finished building.",
  ARCHIVE_BUSY: 'This archive is being edited or exported. Try again in a moment.',
  ARCHIVE_FILE_MISSING: "This archive's file is missing or damaged. Build it again.",
  ARCHIVE_FILE_NOT_DELETED:
    "The archive is deleted, but its storage couldn't be freed. That happens when you next open the app.",
  CREDIT_NOT_RESTORED:
    "The export failed, and your credit couldn't be put back. The archive stays unlocked, so trying again is free.",
  RETRY_EXPIRED: 'The app has forgotten the password, to keep it safe. Go back and build again.',
  STAGING_CHANGED: 'Staging no longer holds the files of this build. Go back and build again.',
  NOT_ENOUGH_STORAGE: 'Not enough storage for this archive',
  NOTHING_TO_BUILD: 'No readable files',
};

export class ArchiveError extends AppError<keyof typeof ARCHIVE_ERROR_MESSAGES> {
  constructor(code: keyof typeof ARCHIVE_ERROR_MESSAGES, message: string, cause?: unknown) {
    super({ code, message, userMessage: ARCHIVE_ERROR_MESSAGES[code], cause });
  }
}
