import { AppError } from '@/common/AppError';

const USER_MESSAGES = {
  DATABASE_OPEN_FAILED:
    "The app's database couldn't be opened. Check that this device has free storage.",
  DATABASE_READ_FAILED: "The app's database couldn't be read. Try again.",
  DATABASE_WRITE_FAILED:
    "The change couldn't be saved. Check that this device has free storage, then try again.",
};

export class DatabaseError extends AppError<keyof typeof USER_MESSAGES> {
  constructor(code: keyof typeof USER_MESSAGES, cause: unknown) {
    super({ code, message: `${code}: ${String(cause)}`, userMessage: USER_MESSAGES[code], cause });
  }
}
