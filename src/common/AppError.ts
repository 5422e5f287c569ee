interface AppErrorOptions<Code> {
  code: Code;
  /** Technical description that names the parameters and their values. */
  message: string;
  /** What the screen shows: the cause and, where there is one, the remedy. */
  userMessage: string;
  cause?: unknown;
}

/** Base class of every error that the app throws. */
export class AppError<Code extends string = string> extends Error {
  readonly code: Code;
  readonly userMessage: string;

  constructor({ code, message, userMessage, cause }: AppErrorOptions<Code>) {
    super(message, { cause });
    this.code = code;
    this.userMessage = userMessage;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof AppError && error.code === code;
}

export function getUserMessage(error: unknown): string {
  return error instanceof AppError ? error.userMessage : 'Something went wrong. Try again.';
}
