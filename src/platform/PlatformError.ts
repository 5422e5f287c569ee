import { AppError } from '@/common/AppError';

const USER_MESSAGES = {
  FILE_NOT_FOUND: 'A file is no longer on this device.',
  ACCESS_DENIED: 'The app no longer has access to this file or folder. Choose it again.',
  STORAGE_FULL: 'This device is out of storage. Free up some space and try again.',
  IO_FAILED: "This device's storage couldn't be read or written. Try again.",
  NATIVE_ZIP_FAILED: "The files couldn't be compressed. Try again.",
  PICKER_FAILED: "Your selection couldn't be opened. Try again, or choose fewer items.",
  SHARE_FAILED: "The share sheet couldn't open. Try again.",
  IMAGE_UNREADABLE: "This photo couldn't be read.",
};

export type PlatformErrorCode = keyof typeof USER_MESSAGES;

/** The error with which file, picker, image, share and ZIP adapters reject. */
export class PlatformError extends AppError<PlatformErrorCode> {
  constructor(code: PlatformErrorCode, message: string, cause?: unknown) {
    super({ code, message, userMessage: USER_MESSAGES[code], cause });
  }
}
