import { AppError } from '@/common/AppError';
import { PlatformError, type PlatformErrorCode } from '@/platform/PlatformError';

// Native libraries forward the operating system's message without its error number. Foundation
// words its messages in the app's language, which is English only.
const MESSAGE_PATTERNS: [PlatformErrorCode, RegExp][] = [
  ['STORAGE_FULL', /No space left on device|isn.t enough space|is out of space/],
  ['ACCESS_DENIED', /Permission [Dd]eni(ed|al)|don.t have permission|Missing '\w+' permission/],
  ['ACCESS_DENIED', /isn.t readable|is not readable/],
  ['FILE_NOT_FOUND', /[Nn]o such file|doesn.t exist|does not exist|NoSuchFile|FileNotFound/],
];
/** A file name or path in a message is the user's text, which must not decide the code. */
const QUOTED_NAMES = /“.*?”|'\/.*?'/g;

/** Runs `nativeCall` and maps its failure to a `PlatformError` that starts with `description`. */
export async function callNative<Result>(
  defaultCode: PlatformErrorCode,
  description: string,
  nativeCall: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await nativeCall();
  } catch (error) {
    if (error instanceof AppError) throw error;
    const nativeMessage = String(error);
    const systemText = nativeMessage.replace(QUOTED_NAMES, '');
    const code = MESSAGE_PATTERNS.find(([, pattern]) => pattern.test(systemText))?.[0];
    throw new PlatformError(code ?? defaultCode, `${description} failed: ${nativeMessage}`, error);
  }
}

export function hasNativeErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
